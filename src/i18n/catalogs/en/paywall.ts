export const paywall = {
  quotaLeft: '{{remaining}} of {{limit}} left today',
  restore: 'Restore',
  restored: 'Your purchases are restored.',
  title: 'Keep going with Pro',
  reasons: {
    chatQuestions: "You have used today's {{limit}} free questions. They come back at midnight.",
    translations: "You have used today's {{limit}} free translations. They come back at midnight.",
    transcriptionLength: 'Free transcripts go up to {{limit}} minutes. Pro transcribes the whole recording.',
    none: 'Ask, translate and transcribe without limits. Everything still stays on this phone.',
  },
  comparison: {
    free: 'Free',
    pro: 'Pro',
    questions: 'Questions',
    translations: 'Translations',
    transcriptLength: 'Transcript length',
    perDay: '{{limit}} a day',
    noLimit: 'No limit',
    row: '{{feature}}. Free: {{limit}}. Pro: no limit.',
  },
  passes: { month: 'Month pass', year: 'Year pass' },
  buy: { month: 'Buy month pass', year: 'Buy year pass' },
  until: 'Until {{date}}',
  noRenewal: 'One payment. No automatic charges.',
  noRenewalWithPrice: 'One payment of {{price}}. No automatic charges.',
  pending: {
    title: 'Waiting for payment',
    message: 'Pro starts as soon as the store confirms your purchase. You can leave this page.',
  },
  active: {
    title: 'Pro is active',
    message: 'You have no limits until {{date}}. It does not renew by itself.',
    extend: 'Add more time',
  },
  expired: 'Your pass ended on {{date}}. Everything you saved is still yours.',
  permanent: {
    title: 'Pro is yours for good',
    message: 'You have no limits, and nothing more to pay. Thank you for your early support.',
    familyMessage: 'Someone in your family shares Pro with you. You have no limits.',
  },
};

export const paywallFailures = {
  store_unreachable: "Can't reach the store. Check your connection and try again.",
  purchase_refused: 'The store did not complete the purchase. Nothing has changed.',
  nothing_to_restore: 'There is no active purchase on this store account.',
};
