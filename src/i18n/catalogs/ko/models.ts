import type { Translation } from '../../Catalog';
import type * as en from '../en/models';

export const models: Translation<typeof en.models, 'ko'> = {
  welcome: {
    title: '듣고, 읽고, 남기기',
    privacy: '모든 내용은 이 기기에만 저장됩니다. 계정도, 클라우드 백업도 없습니다.',
    record: {
      title: '녹음하고 텍스트로 변환',
      message: '강의와 회의를 재생, 수정, 인용할 수 있는 텍스트로 바꿉니다.',
    },
    ask: { title: '내 자료에 질문', message: '답변의 근거가 된 페이지나 재생 위치를 알려 줍니다.' },
    translate: { title: '마주 보고 번역', message: '텍스트나 음성으로, 오프라인에서도 가능합니다.' },
    backup: { title: '직접 백업 보관', message: '설정에서 언제든지 백업 파일을 저장할 수 있습니다.' },
    later: '나중에',
  },
  setUp: '모델 설정',
  introduction: '한 번만 다운로드하세요. 이후 녹취록, 답변, 번역은 오프라인에서도 이 기기에서 만들어집니다.',
  sets: {
    speech: {
      name: '음성',
      purpose: '녹취록',
      needed: '오디오를 텍스트로 변환하려면 음성 모델을 다운로드하세요.',
      deleteMessage: '다시 다운로드할 때까지 텍스트로 변환할 수 없습니다. 녹취록은 유지됩니다.',
    },
    language: {
      name: '언어',
      purpose: '채팅, 하이라이트, 번역',
      needed: '답변, 하이라이트, 번역을 사용하려면 언어 모델을 다운로드하세요.',
      deleteMessage:
        '다시 다운로드할 때까지 채팅, 하이라이트, 번역, 이미지 속 텍스트를 사용할 수 없습니다. 콘텐츠는 유지됩니다.',
    },
    imageText: {
      name: '이미지 속 텍스트',
      purpose: '사진 및 슬라이드',
      needed: '사진과 슬라이드의 텍스트를 읽으려면 모델을 하나 더 다운로드하세요.',
      deleteMessage: '다시 다운로드할 때까지 새 이미지를 읽지 않습니다. 이미 읽은 텍스트는 유지됩니다.',
    },
  },
  purposeAndSize: '{{purpose}} · {{size}}',
  optional: '선택 사항',
  needsLanguage: '언어 모델도 필요',
  unsupported: '메모리 6\u00a0GB 이상인 기기 필요',
  ready: '준비됨',
  readyAnnouncement: '{{name}} 모델이 준비되었습니다',
  progress: '{{stored}} / {{total}}',
  progressLabel: '{{name}} 모델 다운로드',
  status: {
    paused: '일시 정지됨',
    queued: '대기 중',
    transferring: '다운로드 중',
    verifying: '파일 확인 중',
    stalled: '중지됨',
    storageFull: '중지됨',
    offline: '오프라인',
    waitingForWifi: 'Wi-Fi 대기 중',
  },
  actions: {
    download: '{{name}} 모델 다운로드',
    pause: '{{name}} 모델 일시 정지',
    resume: '{{name}} 모델 이어받기',
    delete: '{{name}} 모델 삭제',
    downloadAll: '{{size}} 다운로드',
    downloadAgain: '다시 다운로드',
    continueWhileDownloading: '다운로드하면서 계속',
  },
  notices: {
    offline: '다시 온라인 상태가 되면 다운로드가 계속됩니다.',
    waitingForWifi: 'Wi-Fi에 연결되면 다운로드가 계속됩니다.',
    stalled: '서버가 응답하지 않습니다. 받은 부분은 유지됩니다.',
    corrupt: '파일이 손상되어 삭제했습니다.',
    storageTitle: '저장 공간 부족',
    storage: '기기에서 {{size}}의 공간을 확보한 뒤 다시 시도하세요.',
  },
  cellular: {
    title: '모바일 데이터로 다운로드할까요?',
    message: '다운로드 크기는 {{size}}입니다. 통신 요금이 부과될 수 있습니다.',
    allow: '모바일 데이터 사용',
    wait: 'Wi-Fi 연결 기다리기',
  },
  deletion: { title: '{{name}} 모델을 삭제할까요?', confirm: '삭제하고 {{size}} 확보' },
  storage: { title: '저장 공간', models: '모델 {{size}}', free: '{{size}} 사용 가능' },
  prompt: { downloadingTitle: '모델 다운로드 중', downloadingMessage: '{{name}} · {{percent}}' },
};

export const modelsFailures: Translation<typeof en.modelsFailures, 'ko'> = {};
