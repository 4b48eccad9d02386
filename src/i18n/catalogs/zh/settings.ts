import type { Translation } from '../../Catalog';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings, 'zh'> = {
  pro: {
    title: 'Pro',
    free: '免费版。了解 Pro',
    timed: '有效期至 {{date}}',
    expired: '已于 {{date}}到期',
    permanent: '永久有效',
    familyShared: '家人共享',
    restore: '恢复购买',
  },
  sections: { app: '应用', data: '你的数据', about: '关于' },
  language: { title: '语言', system: '跟随系统' },
  appearance: { title: '外观', system: '跟随系统', light: '浅色', dark: '深色' },
  models: { title: '模型', ready: '已就绪', notReady: '未设置' },
  version: '版本 {{version}}',
  lock: {
    title: '应用锁',
    subtitle: '需要面容、指纹或密码',
    prompt: '解锁资料库',
    lockedTitle: '资料库已锁定',
    lockedMessage: '请使用面容、指纹或密码解锁。',
    unlock: '解锁',
  },
  erase: {
    title: '清除所有内容',
    question: '清除所有内容？',
    message: '这部手机上的所有资料、录音、对话和翻译都将被删除。此操作无法撤销。Pro、设置和模型会保留。',
    backUpFirst: '先备份',
    done: '已清除所有内容。',
  },
  storage: {
    title: '存储空间',
    used: '本应用已使用',
    free: '手机可用空间 {{size}}',
    recordings: '录音',
    documents: 'PDF 和图片',
    database: '文本和搜索索引',
    models: '模型',
  },
  backup: {
    title: '备份与恢复',
    intro:
      '资料库只存在于这部手机上，不包含在云备份中。备份是一个包含全部内容的文件，请将它保存在这部手机以外的地方。',
    never: '尚未备份',
    last: '上次备份：{{date}}',
    contents: '资料、录音、对话和翻译',
    create: '立即备份',
    restore: '从备份恢复',
    notEncrypted: '该文件未加密，任何拿到它的人都能查看你的资料和转写稿。',
    progress: { backup: '正在创建备份', restore: '正在检查备份' },
    keepOpen: '完成前请保持应用打开。',
    saved: '已保存为 {{fileName}}',
    confirmTitle: '替换资料库？',
    confirmMessage: '这份 {{date}}的备份将替换手机上现有的全部内容。',
    sourceCount: '资料',
    recordingCount: '录音',
    confirm: '用此备份替换',
    restored: '资料库已恢复。',
    reminder: '资料库中的许多内容只存在于这部手机上。',
  },
  privacy: {
    title: '隐私',
    intro: '我们不收集你的任何信息。没有账号，没有跟踪，也没有广告。',
    device: {
      title: '一切只留在这部手机上',
      text: '录音、转写稿、资料、提问和翻译都在本机生成和保存，只有在你分享或备份时才会离开手机。',
    },
    network: {
      title: '何时使用网络',
      text: '模型只需从我们的服务器下载一次，服务器不保留日志。链接和“搜索网页”会在浏览器中打开。',
    },
    purchases: {
      title: '购买',
      text: '付款由应用商店处理，商店会告知应用你购买了哪些月卡或年卡。我们不会看到你的付款信息。',
    },
    backups: {
      title: '没有云端副本',
      text: '资料库不包含在手机的云备份中。如果手机丢失或应用被删除，只能用你自己的备份文件恢复。',
    },
  },
  licences: '许可证',
};

export const settingsFailures: Translation<typeof en.settingsFailures, 'zh'> = {
  backup_busy: '请等待备份或恢复完成。',
  backup_while_recording: '请先停止录音。',
  backup_library_changed: '备份期间资料库发生了变化，请重试。',
  backup_unrecognized: '此文件不是本应用的备份。未做任何更改。',
  backup_damaged: '此备份已损坏或不完整。未做任何更改。',
  backup_newer: '此备份来自更新版本的应用，请更新应用后再恢复。未做任何更改。',
  screen_lock_missing: '请先为这部手机设置锁屏密码。',
};
