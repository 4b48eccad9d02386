import type { Translation } from '../../Catalog';
import type * as en from '../en/paywall';

export const paywall: Translation<typeof en.paywall, 'zh'> = {
  quotaLeft: '今日剩余 {{remaining}}/{{limit}} 次',
  restore: '恢复购买',
  restored: '已恢复购买。',
  title: '升级 Pro，继续使用',
  reasons: {
    chatQuestions: '今天的 {{limit}} 次免费提问已用完，零点恢复。',
    translations: '今天的 {{limit}} 次免费翻译已用完，零点恢复。',
    transcriptionLength: '免费转写最长 {{limit}} 分钟，Pro 可转写完整录音。',
    none: '提问、翻译和转写均不受限制。所有内容依然只保存在这部手机上。',
  },
  comparison: {
    free: '免费',
    pro: 'Pro',
    questions: '提问',
    translations: '翻译',
    transcriptLength: '转写时长',
    perDay: '每天 {{limit}} 次',
    noLimit: '不限',
    row: '{{feature}}。免费：{{limit}}。Pro：不限。',
  },
  passes: { month: '月卡', year: '年卡' },
  buy: { month: '购买月卡', year: '购买年卡' },
  until: '有效期至 {{date}}',
  noRenewal: '一次性付款，不会自动扣费。',
  noRenewalWithPrice: '一次性支付 {{price}}，不会自动扣费。',
  pending: { title: '等待付款', message: '商店确认购买后，Pro 会立即生效。你可以离开此页面。' },
  active: { title: 'Pro 已生效', message: '{{date}}前不受限制，到期不会自动续费。', extend: '延长有效期' },
  expired: '你的 Pro 已于 {{date}}到期，已保存的内容仍归你所有。',
  permanent: {
    title: '你已永久拥有 Pro',
    message: '不受任何限制，也无需再付费。感谢你的早期支持。',
    familyMessage: '你的家人与你共享了 Pro，使用不受限制。',
  },
};

export const paywallFailures: Translation<typeof en.paywallFailures, 'zh'> = {
  store_unreachable: '无法连接商店，请检查网络后重试。',
  purchase_refused: '商店未完成此次购买，没有任何变动。',
  nothing_to_restore: '此商店账号下没有有效的购买项目。',
};
