import type { Translation } from '../../Catalog';
import type * as en from '../en/paywall';

export const paywall: Translation<typeof en.paywall, 'ja'> = {
  quotaLeft: '本日あと{{remaining}}/{{limit}}回',
  restore: '復元',
  restored: '購入を復元しました。',
  title: 'Proで制限なく',
  reasons: {
    chatQuestions: '本日の無料質問{{limit}}回を使い切りました。午前0時にリセットされます。',
    translations: '本日の無料翻訳{{limit}}回を使い切りました。午前0時にリセットされます。',
    transcriptionLength: '無料の文字起こしは{{limit}}分までです。Proなら録音全体を文字起こしできます。',
    none: '質問、翻訳、文字起こしが無制限に。データは変わらずこの端末だけに保存されます。',
  },
  comparison: {
    free: '無料',
    pro: 'Pro',
    questions: '質問',
    translations: '翻訳',
    transcriptLength: '文字起こし',
    perDay: '1日{{limit}}回',
    noLimit: '無制限',
    row: '{{feature}}。無料：{{limit}}。Pro：無制限。',
  },
  passes: { month: '1か月パス', year: '1年パス' },
  buy: { month: '1か月パスを購入', year: '1年パスを購入' },
  until: '〜{{date}}',
  noRenewal: 'お支払いは1回のみ。自動課金はありません。',
  noRenewalWithPrice: '{{price}}の1回払い。自動課金はありません。',
  pending: {
    title: 'お支払いの確認待ち',
    message: 'ストアで購入が確認され次第、Proが有効になります。この画面は閉じてもかまいません。',
  },
  active: {
    title: 'Proを利用中',
    message: '{{date}}まで無制限で使えます。自動更新はされません。',
    extend: '期間を延長',
  },
  expired: 'パスは{{date}}に終了しました。保存したデータはそのまま使えます。',
  permanent: {
    title: 'Proをずっと使えます',
    message: '制限も追加のお支払いもありません。初期からのご支援ありがとうございます。',
    familyMessage: 'ファミリーのメンバーがProを共有しています。制限なく使えます。',
  },
};

export const paywallFailures: Translation<typeof en.paywallFailures, 'ja'> = {
  store_unreachable: 'ストアに接続できません。通信状況を確認して、もう一度お試しください。',
  purchase_refused: 'ストアで購入が完了しませんでした。変更はありません。',
  nothing_to_restore: 'このストアアカウントに有効な購入はありません。',
};
