import type { Translation } from '../../Catalog';
import type * as en from '../en/recordings';

export const recordings: Translation<typeof en.recordings, 'ja'> = {
  title: '録音',
  record: '録音',
  showRecorder: '録音画面',
  returnToRecorder: '録音画面を開く',
  importAudio: '音声を追加',
  importVideo: '動画を追加',
  open: '録音を開く',
  freeLimit: '無料の文字起こし：1件{{minutes}}分まで',
  empty: {
    title: '講義や会議を録音しましょう',
    message: '音声や動画の読み込みもできます。文字起こしも保存も、この端末だけで行います。',
  },
  videoSource: {
    photoLibrary: '写真ライブラリ',
    files: 'ファイル',
    message: '音声のみ保存します。元の動画は変更されません。',
  },
  status: {
    preparing: '音声を準備中',
    none: '文字起こし前',
    queued: '文字起こし待ち',
    running: '文字起こし中',
    runningPercent: '文字起こし中 · {{percent}}',
    done: '文字起こし済み',
    noSpeech: '発話が見つかりません',
    failed: '文字起こしに失敗',
    tooLong: 'Proが必要',
    added: 'ナレッジに追加済み',
  },
  origin: {
    imported_audio: '{{time}} · 読み込み',
    imported_video: '{{time}} · 動画から',
    shared: '{{time}} · 共有',
  },
  search: {
    placeholder: '話した内容を検索',
    resultCount_other: '{{count, number}}件の録音',
    limitedResults: '最初の{{count, number}}件の録音',
    matchCount_other: '{{day}} · {{count, number}}件一致',
    noResultsTitle: '一致なし',
    noResultsMessage: '検索対象はタイトルと文字起こしです。別の言葉を試すか、先に文字起こしをしてください。',
  },
  imports: {
    title: '読み込み',
    waiting: '待機中',
    copying: 'コピー中 · {{percent}}',
    checking: '音声を確認中',
    progress: '{{fileName}}を読み込み中',
    cancel: '{{fileName}}の読み込みをキャンセル',
    dismiss: '{{fileName}}を閉じる',
    imported_other: '{{count, number}}件の録音を読み込みました',
  },
  recovered: {
    title: '録音を復元しました',
    message: '「{{title}}」の録音中にアプリが終了しました。それまでの内容は保存されています。',
  },
  autoStop: {
    title: '録音を停止して保存しました',
    storage: '端末の空き容量がわずかです。録音を続けるには容量を空けてください。',
    duration_limit: '上限の{{hours}}時間に達しました。新しい録音を開始できます。',
    system: 'アプリの外から停止されました。それまでの録音は保存されています。',
  },
  rename: { title: '録音名を変更' },
  delete: {
    title: '「{{title}}」を削除しますか？',
    message: '音声、文字起こし、ハイライトが削除されます。この操作は取り消せません。',
    messageWithSource:
      '音声、文字起こし、ハイライトが削除されます。テキストはナレッジベースに残せますが、再生はできません。',
    confirm: '録音を削除',
    keepSource: '削除してテキストは残す',
    deleteSource: 'テキストも削除',
    deleted: '録音を削除しました',
  },
  recorder: {
    defaultTitle: '{{date}} {{time}}',
    minimize: '最小化',
    phase: { recording: '録音中', paused: '一時停止中', interrupted: '中断中' },
    renameLabel: '{{title}}の名前を変更',
    bookmark: 'マーク',
    bookmarkAdded: 'マークを追加しました',
    bookmarkCount_other: 'マーク{{count, number}}件',
    stop: '停止',
    pause: '一時停止',
    resume: '再開',
    backgroundHint: '画面をロックしても録音は続きます',
    pausedHint: '現在は録音していません',
    interrupted: {
      title: '通話やほかのアプリがマイクを使用しました',
      message: 'ここまでの内容は保存されています。準備ができたら「再開」をタップしてください。',
    },
    silent: {
      title: '音が入っていません',
      message: '通話やほかのアプリがマイクを使用中か、ミュートされている可能性があります。',
    },
    backgroundDenied: {
      title: 'アプリを開いたままにしてください',
      message:
        'アプリを離れたり画面をロックしたりすると録音が一時停止します。通知を許可すると、次回から録音を続けられます。',
    },
    lowStorage: {
      title: '空き容量がわずかです',
      message_other: '約{{count, number}}分後に録音を停止して保存します。',
    },
    pastFreeLimit: {
      title: '{{minutes}}分を超えました',
      message: '録音はこのまま続けられます。この録音の文字起こしにはProが必要です。',
    },
    discard: {
      title: 'この録音を破棄しますか？',
      message: 'ここまでの録音はすべて削除されます。この操作は取り消せません。',
      confirm: '録音を破棄',
      cancel: '録音を続ける',
    },
    denied: {
      title: 'マイクを許可してください',
      message:
        '録音するには、設定でマイクへのアクセスをオンにしてください。録音がこの端末の外に出ることはありません。',
    },
    startFailedTitle: '録音を開始できませんでした',
  },
};

export const recordingsFailures: Translation<typeof en.recordingsFailures, 'ja'> = {
  no_audio_track: 'この動画には音声がありません。',
  duration_limit_exceeded: 'このファイルは10時間を超えています。分割してから読み込んでください。',
  microphone_unavailable: 'マイクを使用できません。通話中の場合は終了してから、もう一度お試しください。',
  nothing_recorded: '何も録音されませんでした。',
  preparation_failed: 'この音声を準備できませんでした。保存済みのため再生はできます。',
  recording_not_found: 'この録音は削除されました。',
  recording_title_empty: 'タイトルを入力してください。',
};
