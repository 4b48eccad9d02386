import type { Translation } from '../../Catalog';
import type * as en from '../en/common';

export const common: Translation<typeof en.common, 'ko'> = {
  back: '뒤로',
  cancel: '취소',
  clear: '지우기',
  clearSearch: '검색어 지우기',
  close: '닫기',
  continue: '계속',
  copied: '복사됨',
  copy: '복사',
  delete: '삭제',
  discard: '버리기',
  done: '완료',
  edit: '편집',
  loading: '불러오는 중',
  moreOptions: '옵션 더 보기',
  noLanguageFound: '일치하는 언어가 없습니다.',
  openPhoneSettings: '설정 열기',
  playFrom: '{{time}}부터 재생',
  rename: '이름 변경',
  retry: '다시 시도',
  save: '저장',
  searchLanguages: '언어 검색',
  settings: '설정',
  share: '공유',
  title: '제목',
  stop: '중지',
  tabs: { knowledge: '지식', chat: '채팅', recordings: '녹음', translate: '번역' },
  time: {
    today: '오늘',
    yesterday: '어제',
    minutes: '{{minutes}}분',
    hoursAndMinutes: '{{hours}}시간 {{minutes}}분',
    left: '약 {{duration}} 남음',
    underMinuteLeft: '1분 미만 남음',
  },
  size: { kilobytes: '{{size}}\u00a0KB', megabytes: '{{size}}\u00a0MB', gigabytes: '{{size}}\u00a0GB' },
  unsavedChanges: {
    title: '변경 사항을 저장할까요?',
    message: '저장하지 않고 나가면 변경 사항이 사라집니다.',
    discard: '저장 안 함',
    keepEditing: '계속 편집',
  },
  loadError: {
    title: '불러오지 못했습니다',
    message: '콘텐츠는 기기에 그대로 있습니다. 다시 시도해 주세요.',
  },
  startupError: {
    title: '라이브러리를 열지 못했습니다',
    newerTitle: '앱을 업데이트하세요',
    newerMessage:
      '라이브러리가 더 최신 버전의 앱에서 저장되었습니다. 내용은 그대로이며, 앱을 업데이트하면 열 수 있습니다.',
  },
};

export const commonFailures: Translation<typeof en.commonFailures, 'ko'> = {
  unexpected: '문제가 발생했습니다. 다시 시도해 주세요.',
  model_missing: '이 기능을 사용하려면 모델을 설정하세요.',
  quota_exceeded: '오늘의 무료 한도에 도달했습니다.',
  insufficient_storage: '저장 공간이 부족합니다. 공간을 확보한 뒤 다시 시도하세요.',
  needs_internet: '인터넷 연결이 필요합니다.',
  unsupported_file: '이 파일을 열 수 없습니다.',
  microphone_denied: '마이크 접근이 꺼져 있습니다. 설정에서 허용하세요.',
};
