import type { Translation } from '../../Catalog';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings, 'ko'> = {
  pro: {
    title: 'Pro',
    free: '무료 플랜. Pro 알아보기',
    timed: '{{date}}까지 이용 가능',
    expired: '{{date}}에 종료됨',
    permanent: '평생 이용',
    familyShared: '가족 공유',
    restore: '구매 복원',
  },
  sections: { app: '앱', data: '내 데이터', about: '정보' },
  language: { title: '언어', system: '시스템 설정' },
  appearance: { title: '화면 모드', system: '시스템 설정', light: '라이트', dark: '다크' },
  models: { title: '모델', ready: '준비됨', notReady: '설정 안 됨' },
  version: '버전 {{version}}',
  lock: {
    title: '앱 잠금',
    subtitle: '얼굴, 지문 또는 암호로 인증',
    prompt: '라이브러리 잠금 해제',
    lockedTitle: '라이브러리가 잠겨 있습니다',
    lockedMessage: '얼굴, 지문 또는 암호로 잠금을 해제하세요.',
    unlock: '잠금 해제',
  },
  erase: {
    title: '모두 지우기',
    question: '모두 지울까요?',
    message:
      '이 기기의 모든 자료, 녹음, 채팅, 번역이 삭제됩니다. 되돌릴 수 없습니다. Pro, 설정, 모델은 유지됩니다.',
    backUpFirst: '먼저 백업',
    done: '모두 지웠습니다.',
  },
  storage: {
    title: '저장 공간',
    used: '이 앱의 사용량',
    free: '이 기기에서 {{size}} 사용 가능',
    recordings: '녹음',
    documents: 'PDF 및 이미지',
    database: '텍스트 및 검색 색인',
    models: '모델',
  },
  backup: {
    title: '백업 및 복원',
    intro:
      '라이브러리는 이 기기에만 있으며 클라우드 백업에서 제외됩니다. 백업은 모든 내용을 담은 파일 하나입니다. 이 기기가 아닌 곳에 보관하세요.',
    never: '아직 백업이 없습니다',
    last: '마지막 백업: {{date}}',
    contents: '자료, 녹음, 채팅, 번역',
    create: '지금 백업',
    restore: '백업에서 복원',
    notEncrypted: '파일은 암호화되지 않습니다. 파일을 가진 사람은 누구나 자료와 녹취록을 읽을 수 있습니다.',
    progress: { backup: '백업 만드는 중', restore: '백업 확인 중' },
    keepOpen: '완료될 때까지 앱을 열어 두세요.',
    saved: '저장됨: {{fileName}}',
    confirmTitle: '라이브러리를 바꿀까요?',
    confirmMessage: '현재 이 기기의 모든 내용이 {{date}} 백업으로 바뀝니다.',
    sourceCount: '자료',
    recordingCount: '녹음',
    confirm: '이 백업으로 바꾸기',
    restored: '라이브러리를 복원했습니다.',
    reminder: '라이브러리의 상당 부분이 이 기기에만 있습니다.',
  },
  privacy: {
    title: '개인정보 보호',
    intro: '어떤 개인정보도 수집하지 않습니다. 계정, 추적, 광고가 없습니다.',
    device: {
      title: '모든 내용은 이 기기에만',
      text: '녹음, 녹취록, 자료, 질문, 번역은 이 기기에서 만들어지고 저장됩니다. 직접 공유하거나 백업할 때만 밖으로 나갑니다.',
    },
    network: {
      title: '인터넷을 사용하는 경우',
      text: '모델은 로그를 남기지 않는 당사 서버에서 한 번만 다운로드됩니다. 링크와 ‘웹 검색’은 브라우저에서 열립니다.',
    },
    purchases: {
      title: '구매',
      text: '결제는 앱 스토어가 처리하며, 보유한 이용권을 앱에 알려 줍니다. 당사는 결제 정보를 볼 수 없습니다.',
    },
    backups: {
      title: '클라우드 사본 없음',
      text: '라이브러리는 기기의 클라우드 백업에서 제외됩니다. 기기를 잃어버리거나 앱을 삭제하면 직접 만든 백업 파일로만 복원할 수 있습니다.',
    },
  },
  licences: '라이선스',
};

export const settingsFailures: Translation<typeof en.settingsFailures, 'ko'> = {
  backup_busy: '백업 또는 복원이 끝날 때까지 기다려 주세요.',
  backup_while_recording: '먼저 녹음을 중지하세요.',
  backup_library_changed: '백업 중에 라이브러리가 변경되었습니다. 다시 시도해 주세요.',
  backup_unrecognized: '이 앱의 백업 파일이 아닙니다. 변경된 내용은 없습니다.',
  backup_damaged: '백업이 손상되었거나 불완전합니다. 변경된 내용은 없습니다.',
  backup_newer:
    '더 최신 버전의 앱에서 만든 백업입니다. 복원하려면 앱을 업데이트하세요. 변경된 내용은 없습니다.',
  screen_lock_missing: '먼저 이 기기에 암호를 설정하세요.',
};
