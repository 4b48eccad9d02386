import type { Translation } from '../../Catalog';
import type * as en from '../en/recordings';

export const recordings: Translation<typeof en.recordings, 'ko'> = {
  title: '녹음',
  record: '녹음',
  showRecorder: '녹음기',
  returnToRecorder: '녹음기 열기',
  importAudio: '오디오 추가',
  importVideo: '동영상 추가',
  open: '녹음 열기',
  freeLimit: '무료 텍스트 변환: 녹음당 최대 {{minutes}}분',
  empty: {
    title: '첫 강의나 회의를 녹음해 보세요',
    message: '오디오나 동영상을 가져올 수도 있습니다. 변환과 저장 모두 이 기기에서만 이루어집니다.',
  },
  videoSource: {
    photoLibrary: '사진 보관함',
    files: '파일',
    message: '소리만 저장되며 원본 동영상은 바뀌지 않습니다.',
  },
  status: {
    preparing: '오디오 준비 중',
    none: '변환 전',
    queued: '변환 대기 중',
    running: '변환 중',
    runningPercent: '변환 중 · {{percent}}',
    done: '변환 완료',
    noSpeech: '말소리 없음',
    failed: '변환 실패',
    tooLong: 'Pro 필요',
    added: '지식 베이스에 있음',
  },
  origin: {
    imported_audio: '{{time}} · 가져옴',
    imported_video: '{{time}} · 동영상',
    shared: '{{time}} · 공유됨',
  },
  search: {
    placeholder: '말한 내용 검색',
    resultCount_other: '녹음 {{count, number}}개',
    limitedResults: '처음 {{count, number}}개 녹음',
    matchCount_other: '{{day}} · {{count, number}}개 일치',
    noResultsTitle: '결과 없음',
    noResultsMessage: '제목과 녹취록을 검색합니다. 다른 단어로 검색하거나 먼저 텍스트로 변환해 보세요.',
  },
  imports: {
    title: '가져오기',
    waiting: '대기 중',
    copying: '복사 중 · {{percent}}',
    checking: '오디오 확인 중',
    progress: '{{fileName}} 가져오는 중',
    cancel: '{{fileName}} 가져오기 취소',
    dismiss: '{{fileName}} 닫기',
    imported_other: '녹음 {{count, number}}개를 가져왔습니다',
  },
  recovered: {
    title: '녹음을 복구했습니다',
    message: '‘{{title}}’ 녹음 중에 앱이 종료되었습니다. 그때까지의 내용은 저장되었습니다.',
  },
  autoStop: {
    title: '녹음을 중지하고 저장했습니다',
    storage: '저장 공간이 거의 없습니다. 더 녹음하려면 공간을 확보하세요.',
    duration_limit: '최대 {{hours}}시간에 도달했습니다. 새 녹음을 시작할 수 있습니다.',
    system: '앱 외부에서 중지되었습니다. 그때까지의 녹음은 저장되었습니다.',
  },
  rename: { title: '녹음 이름 변경' },
  delete: {
    title: '‘{{title}}’ 녹음을 삭제할까요?',
    message: '오디오, 녹취록, 하이라이트가 삭제됩니다. 되돌릴 수 없습니다.',
    messageWithSource:
      '오디오, 녹취록, 하이라이트가 삭제됩니다. 텍스트는 지식 베이스에 남길 수 있지만 재생은 할 수 없습니다.',
    confirm: '녹음 삭제',
    keepSource: '삭제하고 텍스트는 유지',
    deleteSource: '텍스트도 삭제',
    deleted: '녹음을 삭제했습니다',
  },
  recorder: {
    defaultTitle: '{{date}} {{time}}',
    minimize: '최소화',
    phase: { recording: '녹음 중', paused: '일시 정지됨', interrupted: '중단됨' },
    renameLabel: '{{title}} 이름 변경',
    bookmark: '북마크',
    bookmarkAdded: '북마크 추가됨',
    bookmarkCount_other: '북마크 {{count, number}}개',
    stop: '중지',
    pause: '일시 정지',
    resume: '재개',
    backgroundHint: '화면을 잠가도 계속 녹음됩니다',
    pausedHint: '지금은 녹음되지 않습니다',
    interrupted: {
      title: '통화나 다른 앱이 마이크를 사용했습니다',
      message: '지금까지의 내용은 저장되었습니다. 준비되면 ‘재개’를 누르세요.',
    },
    silent: {
      title: '소리가 들어오지 않습니다',
      message: '통화나 다른 앱이 마이크를 사용 중이거나 음소거 상태일 수 있습니다.',
    },
    backgroundDenied: {
      title: '앱을 열어 두세요',
      message:
        '앱을 나가거나 화면을 잠그면 녹음이 일시 정지됩니다. 알림을 허용하면 다음 녹음부터 계속됩니다.',
    },
    lowStorage: {
      title: '저장 공간이 거의 없습니다',
      message_other: '약 {{count, number}}분 후 녹음이 중지되고 저장됩니다.',
    },
    pastFreeLimit: {
      title: '{{minutes}}분 초과',
      message: '녹음은 원하는 만큼 계속할 수 있습니다. 이 녹음을 텍스트로 변환하려면 Pro가 필요합니다.',
    },
    discard: {
      title: '이 녹음을 버릴까요?',
      message: '지금까지 녹음한 내용이 모두 삭제됩니다. 되돌릴 수 없습니다.',
      confirm: '녹음 버리기',
      cancel: '계속 녹음',
    },
    denied: {
      title: '마이크를 허용해 주세요',
      message: '녹음하려면 설정에서 마이크 접근을 켜세요. 녹음은 기기 밖으로 나가지 않습니다.',
    },
    startFailedTitle: '녹음을 시작하지 못했습니다',
  },
};

export const recordingsFailures: Translation<typeof en.recordingsFailures, 'ko'> = {
  no_audio_track: '이 동영상에는 소리가 없습니다.',
  duration_limit_exceeded: '10시간이 넘는 파일입니다. 나누어서 가져오세요.',
  microphone_unavailable: '마이크를 사용할 수 없습니다. 통화 중이라면 종료한 뒤 다시 시도하세요.',
  nothing_recorded: '녹음된 내용이 없습니다.',
  preparation_failed: '오디오를 준비하지 못했습니다. 저장되어 있어 재생은 할 수 있습니다.',
  recording_not_found: '삭제된 녹음입니다.',
  recording_title_empty: '제목을 입력하세요.',
};
