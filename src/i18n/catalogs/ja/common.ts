import type { Translation } from '../../Catalog';
import type * as en from '../en/common';

export const common: Translation<typeof en.common, 'ja'> = {
  back: '戻る',
  cancel: 'キャンセル',
  clear: '消去',
  clearSearch: '検索を消去',
  close: '閉じる',
  continue: '続ける',
  copied: 'コピーしました',
  copy: 'コピー',
  delete: '削除',
  discard: '破棄',
  done: '完了',
  edit: '編集',
  loading: '読み込み中',
  moreOptions: 'その他のオプション',
  noLanguageFound: '一致する言語はありません。',
  openPhoneSettings: '設定を開く',
  playFrom: '{{time}}から再生',
  rename: '名前を変更',
  retry: '再試行',
  save: '保存',
  searchLanguages: '言語を検索',
  settings: '設定',
  share: '共有',
  title: 'タイトル',
  stop: '停止',
  tabs: { knowledge: 'ナレッジ', chat: 'チャット', recordings: '録音', translate: '翻訳' },
  time: {
    today: '今日',
    yesterday: '昨日',
    minutes: '{{minutes}}分',
    hoursAndMinutes: '{{hours}}時間{{minutes}}分',
    left: '残り約{{duration}}',
    underMinuteLeft: '残り1分未満',
  },
  size: { kilobytes: '{{size}}\u00a0KB', megabytes: '{{size}}\u00a0MB', gigabytes: '{{size}}\u00a0GB' },
  unsavedChanges: {
    title: '変更を保存しますか？',
    message: '保存せずに移動すると、変更は失われます。',
    discard: '変更を破棄',
    keepEditing: '編集を続ける',
  },
  loadError: {
    title: '読み込めませんでした',
    message: 'データはこの端末に残っています。もう一度お試しください。',
  },
  startupError: {
    title: 'ライブラリを開けませんでした',
    newerTitle: 'アプリの更新が必要です',
    newerMessage:
      'ライブラリは新しいバージョンのアプリで保存されています。データは無事です。開くにはアプリを更新してください。',
  },
};

export const commonFailures: Translation<typeof en.commonFailures, 'ja'> = {
  unexpected: '問題が発生しました。もう一度お試しください。',
  model_missing: 'この機能を使うにはモデルを設定してください。',
  quota_exceeded: '本日の無料利用の上限に達しました。',
  insufficient_storage: '空き容量が足りません。容量を空けてからもう一度お試しください。',
  needs_internet: 'インターネット接続が必要です。',
  unsupported_file: 'このファイルは開けません。',
  microphone_denied: 'マイクへのアクセスがオフです。設定で許可してください。',
};
