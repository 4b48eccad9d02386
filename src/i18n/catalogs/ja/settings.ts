import type { Translation } from '../../Catalog';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings, 'ja'> = {
  pro: {
    title: 'Pro',
    free: '無料プラン。Proを見る',
    timed: '{{date}}まで有効',
    expired: '{{date}}に終了',
    permanent: '無期限',
    familyShared: 'ファミリー共有',
    restore: '購入を復元',
  },
  sections: { app: 'アプリ', data: 'データ', about: 'このアプリについて' },
  language: { title: '言語', system: '端末に合わせる' },
  appearance: { title: '外観', system: '端末に合わせる', light: 'ライト', dark: 'ダーク' },
  models: { title: 'モデル', ready: '準備完了', notReady: '未設定' },
  version: 'バージョン {{version}}',
  lock: {
    title: 'アプリをロック',
    subtitle: '顔、指紋、パスコードで認証',
    prompt: 'ライブラリのロックを解除',
    lockedTitle: 'ライブラリはロック中です',
    lockedMessage: '顔、指紋、またはパスコードで解除してください。',
    unlock: 'ロック解除',
  },
  erase: {
    title: 'すべて消去',
    question: 'すべて消去しますか？',
    message:
      'この端末の資料、録音、チャット、翻訳がすべて削除されます。この操作は取り消せません。Pro、設定、モデルは残ります。',
    backUpFirst: '先にバックアップ',
    done: 'すべて消去しました。',
  },
  storage: {
    title: 'ストレージ',
    used: 'このアプリの使用量',
    free: 'この端末の空き容量：{{size}}',
    recordings: '録音',
    documents: 'PDFと画像',
    database: 'テキストと検索インデックス',
    models: 'モデル',
  },
  backup: {
    title: 'バックアップと復元',
    intro:
      'ライブラリはこの端末にのみ保存され、クラウドバックアップの対象外です。バックアップは、すべてを1つにまとめたファイルです。この端末以外の場所に保管してください。',
    never: 'まだありません',
    last: '前回のバックアップ：{{date}}',
    contents: '資料、録音、チャット、翻訳',
    create: '今すぐバックアップ',
    restore: 'バックアップから復元',
    notEncrypted: 'ファイルは暗号化されません。入手した人は誰でも資料や文字起こしを読めます。',
    progress: { backup: 'バックアップを作成中', restore: 'バックアップを確認中' },
    keepOpen: '完了するまでアプリを開いたままにしてください。',
    saved: '{{fileName}}として保存しました',
    confirmTitle: 'ライブラリを置き換えますか？',
    confirmMessage: 'この端末の現在のデータはすべて、{{date}}のバックアップに置き換えられます。',
    sourceCount: '資料',
    recordingCount: '録音',
    confirm: 'このバックアップに置き換える',
    restored: 'ライブラリを復元しました。',
    reminder: 'ライブラリの多くがこの端末にしかありません。',
  },
  privacy: {
    title: 'プライバシー',
    intro: 'お客様の情報は一切収集しません。アカウント、トラッキング、広告はありません。',
    device: {
      title: 'すべてこの端末に保存',
      text: '録音、文字起こし、資料、質問、翻訳は、この端末で作成・保存されます。外に出るのは、共有やバックアップをしたときだけです。',
    },
    network: {
      title: 'インターネットを使う場面',
      text: 'モデルは当社のサーバーから一度だけダウンロードされ、ログは残りません。リンクと「ウェブ検索」はブラウザで開きます。',
    },
    purchases: {
      title: '購入',
      text: 'お支払いはアプリストアが処理し、購入済みのパスをアプリに伝えます。当社がお支払い情報を見ることはありません。',
    },
    backups: {
      title: 'クラウドには保存しません',
      text: 'ライブラリは端末のクラウドバックアップの対象外です。端末の紛失やアプリの削除の際は、ご自身のバックアップファイルからのみ復元できます。',
    },
  },
  licences: 'ライセンス',
};

export const settingsFailures: Translation<typeof en.settingsFailures, 'ja'> = {
  backup_busy: 'バックアップまたは復元が終わるまでお待ちください。',
  backup_while_recording: '先に録音を停止してください。',
  backup_library_changed: 'バックアップ中にライブラリが変更されました。もう一度お試しください。',
  backup_unrecognized: 'このファイルはこのアプリのバックアップではありません。データは変更されていません。',
  backup_damaged: 'このバックアップは破損しているか不完全です。データは変更されていません。',
  backup_newer:
    'このバックアップは新しいバージョンのアプリで作成されています。復元するにはアプリを更新してください。データは変更されていません。',
  screen_lock_missing: '先にこの端末のパスコードを設定してください。',
};
