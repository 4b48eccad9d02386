import type { Translation } from '../../Catalog';
import type * as en from '../en/models';

export const models: Translation<typeof en.models, 'ja'> = {
  welcome: {
    title: '聞く、読む、残す',
    privacy: 'データはすべてこの端末に保存。アカウントは不要で、クラウドにも送りません。',
    record: {
      title: '録音して文字起こし',
      message: '講義や会議を、再生・修正・引用できるテキストにします。',
    },
    ask: { title: '自分の資料に質問', message: '根拠のページや再生位置も表示。' },
    translate: { title: '対面で翻訳', message: '文字も音声も、オフラインで。' },
    backup: { title: '自分でバックアップ', message: '設定からいつでも保存できます。' },
    later: 'あとで',
  },
  setUp: 'モデルを設定',
  introduction:
    'ダウンロードは一度だけ。文字起こし、回答、翻訳をこの端末で処理するので、オフラインでも使えます。',
  sets: {
    speech: {
      name: '音声',
      purpose: '文字起こし',
      needed: '音声をテキストにするには、音声モデルをダウンロードしてください。',
      deleteMessage: '再度ダウンロードするまで文字起こしはできません。作成済みの文字起こしは残ります。',
    },
    language: {
      name: '言語',
      purpose: 'チャット、ハイライト、翻訳',
      needed: '回答、ハイライト、翻訳には、言語モデルをダウンロードしてください。',
      deleteMessage:
        '再度ダウンロードするまで、チャット、ハイライト、翻訳、画像内テキストは使えません。データは残ります。',
    },
    imageText: {
      name: '画像内テキスト',
      purpose: '写真とスライド',
      needed: '写真やスライドのテキストを読み取るには、追加のモデルをダウンロードしてください。',
      deleteMessage: '再度ダウンロードするまで新しい画像は読み取れません。読み取り済みのテキストは残ります。',
    },
  },
  purposeAndSize: '{{purpose}} · {{size}}',
  optional: '任意',
  needsLanguage: '言語モデルも必要です',
  unsupported: 'メモリ6\u00a0GB以上の端末が必要です',
  ready: '準備完了',
  readyAnnouncement: '{{name}}モデルの準備ができました',
  progress: '{{stored}} / {{total}}',
  progressLabel: '{{name}}モデルのダウンロード',
  status: {
    paused: '一時停止中',
    queued: '待機中',
    transferring: 'ダウンロード中',
    verifying: 'ファイルを確認中',
    stalled: '停止中',
    storageFull: '停止中',
    offline: 'オフライン',
    waitingForWifi: 'Wi-Fi接続待ち',
  },
  actions: {
    download: '{{name}}モデルをダウンロード',
    pause: '{{name}}モデルを一時停止',
    resume: '{{name}}モデルを再開',
    delete: '{{name}}モデルを削除',
    downloadAll: 'ダウンロード（{{size}}）',
    downloadAgain: '再ダウンロード',
    continueWhileDownloading: 'ダウンロード中に先へ進む',
  },
  notices: {
    offline: 'オンラインに戻るとダウンロードを再開します。',
    waitingForWifi: 'Wi-Fiに接続するとダウンロードを再開します。',
    stalled: 'サーバーが応答しません。受信済みのデータは残っています。',
    corrupt: 'ファイルが破損していたため削除しました。',
    storageTitle: '空き容量が足りません',
    storage: 'この端末の空き容量を{{size}}増やしてから、もう一度お試しください。',
  },
  cellular: {
    title: 'モバイルデータ通信を使いますか？',
    message: 'ダウンロードサイズは{{size}}です。通信料がかかる場合があります。',
    allow: 'モバイルデータ通信を使う',
    wait: 'Wi-Fi接続を待つ',
  },
  deletion: { title: '{{name}}モデルを削除しますか？', confirm: '削除して{{size}}を空ける' },
  storage: { title: 'ストレージ', models: 'モデル {{size}}', free: '空き {{size}}' },
  prompt: { downloadingTitle: 'モデルをダウンロード中', downloadingMessage: '{{name}} · {{percent}}' },
};

export const modelsFailures: Translation<typeof en.modelsFailures, 'ja'> = {};
