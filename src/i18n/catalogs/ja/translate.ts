import type { Translation } from '../../Catalog';
import type * as en from '../en/translate';

export const translate: Translation<typeof en.translate, 'ja'> = {
  title: '翻訳',
  modes: { text: 'テキスト', voice: '音声' },
  accuracyNotice: '誤訳の可能性があります。',
  picker: {
    from: '翻訳元の言語',
    to: '翻訳先の言語',
    fromLabel: '翻訳元：{{language}}',
    toLabel: '翻訳先：{{language}}',
    swap: '言語を入れ替える',
  },
  text: {
    label: '翻訳するテキスト',
    placeholder: 'テキストを入力',
    clear: 'テキストを消去',
    length: '{{length}} / {{limit}}',
    submit: '翻訳',
    startNew: '新しい翻訳',
  },
  result: { translating: '翻訳中…', speak: '読み上げ', stopSpeaking: '読み上げを停止', copy: '翻訳をコピー' },
  voice: {
    emptyTitle: '対面で会話',
    emptyMessage: 'ボタンを押したまま話し、指を離すと翻訳を読み上げます。',
    screenReaderHint: 'ダブルタップで話し始め、もう一度ダブルタップで終了します。',
    toggle: '発話を開始または終了',
    listening: '聞き取り中…',
    release: '離すと翻訳します',
    secondsLeft_other: '残り{{count, number}}秒',
    recognizing: '文字起こし中…',
    voiceMissingTitle: '{{language}}のオフライン音声がありません',
    voicesMissingTitle: '{{from}}と{{to}}のオフライン音声がありません',
    voiceMissingMessage:
      '端末のアクセシビリティ（ユーザー補助）の読み上げ設定で音声をダウンロードしてください。テキストモードは音声なしでも使えます。',
    checkAgain: '再確認',
  },
  history: {
    title: '履歴',
    pair: '{{from}} → {{to}}',
    details: '{{day}} {{time}}',
    emptyTitle: '翻訳はまだありません',
    emptyMessage: 'テキストや音声で翻訳した内容は、この端末にのみ保存され、ここに表示されます。',
    emptyAction: '翻訳する',
    showAll: 'すべて表示',
    showLess: '折りたたむ',
    delete: '翻訳を削除',
    deleteTitle: 'この翻訳を削除しますか？',
    deleteMessage: 'この操作は取り消せません。',
    clear: '履歴を消去',
    clearTitle: '履歴を消去しますか？',
    clearMessage: 'すべての翻訳がこの端末から削除されます。この操作は取り消せません。',
  },
};

export const translateFailures: Translation<typeof en.translateFailures, 'ja'> = {
  translation_input_empty: '翻訳するテキストを入力してください。',
  translation_input_too_long: 'テキストが長すぎて一度に翻訳できません。短くするか、分けて翻訳してください。',
  translation_in_progress: '現在の翻訳が終わるまで待つか、停止してください。',
  translation_stopped: '途中で停止しました。',
  translation_rejected: '翻訳できませんでした。言語の設定を確認するか、言い換えてください。',
  translation_failed: '翻訳を完了できませんでした。もう一度お試しください。',
  utterance_too_short: '話している間はボタンを押し続けてください。',
  nothing_heard: '聞き取れませんでした。端末に近づいて、もう一度お試しください。',
  recording_in_progress: '録音でマイクを使用中です。音声で翻訳するには録音を停止してください。',
  voice_missing: 'この言語のオフライン音声がありません。端末の読み上げ設定でダウンロードしてください。',
  speech_failed: '読み上げできませんでした。端末の読み上げ設定で音声がダウンロード済みか確認してください。',
};
