import type { Translation } from '../../Catalog';
import type * as en from '../en/paywall';

export const paywall: Translation<typeof en.paywall, 'ko'> = {
  quotaLeft: '오늘 {{remaining}}/{{limit}}회 남음',
  restore: '복원',
  restored: '구매 항목을 복원했습니다.',
  title: 'Pro로 계속하세요',
  reasons: {
    chatQuestions: '오늘의 무료 질문 {{limit}}회를 모두 사용했습니다. 자정에 초기화됩니다.',
    translations: '오늘의 무료 번역 {{limit}}회를 모두 사용했습니다. 자정에 초기화됩니다.',
    transcriptionLength: '무료 텍스트 변환은 {{limit}}분까지입니다. Pro는 녹음 전체를 변환합니다.',
    none: '질문, 번역, 텍스트 변환을 제한 없이 사용하세요. 모든 내용은 여전히 이 기기에만 저장됩니다.',
  },
  comparison: {
    free: '무료',
    pro: 'Pro',
    questions: '질문',
    translations: '번역',
    transcriptLength: '녹취록 길이',
    perDay: '하루 {{limit}}회',
    noLimit: '무제한',
    row: '{{feature}}. 무료: {{limit}}. Pro: 무제한.',
  },
  passes: { month: '1개월권', year: '1년권' },
  buy: { month: '1개월권 구매', year: '1년권 구매' },
  until: '{{date}}까지',
  noRenewal: '한 번만 결제합니다. 자동 결제는 없습니다.',
  noRenewalWithPrice: '{{price}} 1회 결제. 자동 결제는 없습니다.',
  pending: {
    title: '결제 대기 중',
    message: '스토어에서 구매가 확인되는 즉시 Pro가 시작됩니다. 이 화면을 나가도 됩니다.',
  },
  active: {
    title: 'Pro 이용 중',
    message: '{{date}}까지 제한 없이 사용할 수 있습니다. 자동으로 갱신되지 않습니다.',
    extend: '기간 연장',
  },
  expired: '이용권이 {{date}}에 종료되었습니다. 저장한 내용은 그대로 유지됩니다.',
  permanent: {
    title: 'Pro 평생 이용 중',
    message: '제한도 추가 결제도 없습니다. 처음부터 응원해 주셔서 감사합니다.',
    familyMessage: '가족 구성원이 Pro를 공유하고 있습니다. 제한 없이 사용할 수 있습니다.',
  },
};

export const paywallFailures: Translation<typeof en.paywallFailures, 'ko'> = {
  store_unreachable: '스토어에 연결할 수 없습니다. 연결을 확인한 뒤 다시 시도하세요.',
  purchase_refused: '스토어에서 구매가 완료되지 않았습니다. 변경된 내용은 없습니다.',
  nothing_to_restore: '이 스토어 계정에 유효한 구매 항목이 없습니다.',
};
