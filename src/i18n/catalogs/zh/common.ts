import type { Translation } from '../../Catalog';
import type * as en from '../en/common';

export const common: Translation<typeof en.common, 'zh'> = {
  back: '返回',
  cancel: '取消',
  clear: '清除',
  close: '关闭',
  continue: '继续',
  copied: '已复制',
  copy: '复制',
  delete: '删除',
  discard: '放弃',
  done: '完成',
  edit: '编辑',
  loading: '正在加载',
  moreOptions: '更多选项',
  noLanguageFound: '没有匹配的语言。',
  openPhoneSettings: '打开设置',
  rename: '重命名',
  retry: '重试',
  save: '保存',
  searchLanguages: '搜索语言',
  settings: '设置',
  share: '分享',
  title: '标题',
  tabs: { knowledge: '知识库', chat: '对话', recordings: '录音', translate: '翻译' },
  time: {
    today: '今天',
    yesterday: '昨天',
    minutes: '{{minutes}} 分钟',
    hoursAndMinutes: '{{hours}} 小时 {{minutes}} 分钟',
    left: '还剩约 {{duration}}',
    underMinuteLeft: '还剩不到 1 分钟',
  },
  size: { kilobytes: '{{size}}\u00a0KB', megabytes: '{{size}}\u00a0MB', gigabytes: '{{size}}\u00a0GB' },
  unsavedChanges: {
    title: '保存更改？',
    message: '如果不保存就离开，更改将会丢失。',
    discard: '放弃更改',
    keepEditing: '继续编辑',
  },
  loadError: { title: '无法加载', message: '你的内容仍在这部手机上，请重试。' },
  startupError: {
    title: '无法打开资料库',
    newerTitle: '请更新应用',
    newerMessage: '资料库由更新版本的应用保存，内容完好无损。请更新应用后再打开。',
  },
};

export const commonFailures: Translation<typeof en.commonFailures, 'zh'> = {
  unexpected: '出了点问题，请重试。',
  model_missing: '请先设置模型再使用此功能。',
  quota_exceeded: '今日免费次数已用完。',
  insufficient_storage: '存储空间不足，请清理后重试。',
  needs_internet: '需要联网。',
  unsupported_file: '无法打开此文件。',
  microphone_denied: '麦克风权限已关闭，请在设置中开启。',
};
