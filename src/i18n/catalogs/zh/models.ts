import type { Translation } from '../../Catalog';
import type * as en from '../en/models';

export const models: Translation<typeof en.models, 'zh'> = {
  welcome: {
    title: '留住你的所听所读',
    privacy: '所有内容只保存在这部手机上。无需账号，也不会备份到云端。',
    record: { title: '录音并转写', message: '把课程和会议变成可回听、修改和引用的文字。' },
    ask: { title: '向自己的资料提问', message: '回答会标明出自哪一页、哪一秒。' },
    translate: { title: '面对面翻译', message: '文字或语音均可，离线也能用。' },
    backup: { title: '自己保管备份', message: '可随时在“设置”中保存备份文件。' },
    later: '以后再说',
  },
  setUp: '设置模型',
  introduction: '只需下载一次，之后转写、回答和翻译都在这部手机上完成，离线也能用。',
  sets: {
    speech: {
      name: '语音',
      purpose: '转写',
      needed: '下载语音模型，即可将音频转成文字。',
      deleteMessage: '重新下载前将无法转写。已有的转写稿会保留。',
    },
    language: {
      name: '语言',
      purpose: '对话、重点、翻译',
      needed: '下载语言模型，即可使用回答、重点和翻译。',
      deleteMessage: '重新下载前，对话、重点、翻译和图片文字识别将无法使用。你的内容会保留。',
    },
    imageText: {
      name: '图片文字识别',
      purpose: '照片和幻灯片',
      needed: '再下载一个模型，即可识别照片和幻灯片中的文字。',
      deleteMessage: '重新下载前将无法识别新图片。已识别的文字会保留。',
    },
  },
  purposeAndSize: '{{purpose}} · {{size}}',
  optional: '可选',
  needsLanguage: '还需要语言模型',
  unsupported: '需要运行内存 6\u00a0GB 及以上的手机',
  ready: '已就绪',
  readyAnnouncement: '{{name}}模型已就绪',
  progress: '{{stored}} / {{total}}',
  progressLabel: '{{name}}模型下载',
  status: {
    paused: '已暂停',
    queued: '等待中',
    transferring: '正在下载',
    verifying: '正在校验文件',
    stalled: '已停止',
    storageFull: '已停止',
    offline: '离线',
    waitingForWifi: '等待 Wi-Fi',
  },
  actions: {
    download: '下载{{name}}模型',
    pause: '暂停下载{{name}}模型',
    resume: '继续下载{{name}}模型',
    delete: '删除{{name}}模型',
    downloadAll: '下载 {{size}}',
    downloadAgain: '重新下载',
    continueWhileDownloading: '边下载边使用',
  },
  notices: {
    offline: '恢复联网后将继续下载。',
    waitingForWifi: '连接 Wi-Fi 后将继续下载。',
    stalled: '服务器停止响应，已下载的部分会保留。',
    corrupt: '下载的文件已损坏，已将其移除。',
    storageTitle: '存储空间不足',
    storage: '请在手机上腾出 {{size}} 空间后重试。',
  },
  cellular: {
    title: '使用移动数据下载？',
    message: '本次下载大小为 {{size}}，可能产生流量费用。',
    allow: '使用移动数据',
    wait: '等待 Wi-Fi',
  },
  deletion: { title: '删除{{name}}模型？', confirm: '删除并释放 {{size}}' },
  storage: { title: '存储空间', models: '模型 {{size}}', free: '可用 {{size}}' },
  prompt: { downloadingTitle: '正在下载模型', downloadingMessage: '{{name}} · {{percent}}' },
};

export const modelsFailures: Translation<typeof en.modelsFailures, 'zh'> = {};
