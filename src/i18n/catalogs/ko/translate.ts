import type { Translation } from '../../Catalog';
import type * as en from '../en/translate';

export const translate: Translation<typeof en.translate, 'ko'> = {
  title: '번역',
  modes: { text: '텍스트', voice: '음성' },
  accuracyNotice: '번역에 오류가 있을 수 있습니다.',
  picker: {
    from: '출발 언어',
    to: '도착 언어',
    fromLabel: '출발 언어: {{language}}',
    toLabel: '도착 언어: {{language}}',
    swap: '언어 바꾸기',
  },
  text: {
    label: '번역할 텍스트',
    placeholder: '텍스트 입력',
    clear: '텍스트 지우기',
    length: '{{length}} / {{limit}}',
    submit: '번역',
    startNew: '새 번역',
  },
  result: { translating: '번역 중…', speak: '소리 내어 읽기', stopSpeaking: '읽기 중지', copy: '번역 복사' },
  voice: {
    emptyTitle: '마주 보고 대화하세요',
    emptyMessage: '내 버튼을 누른 채 말하고 손을 떼세요. 번역을 소리 내어 읽어 줍니다.',
    screenReaderHint: '두 번 탭하여 말하기를 시작하고, 다시 두 번 탭하여 끝냅니다.',
    toggle: '말하기 시작 또는 끝내기',
    listening: '듣는 중…',
    release: '손을 떼면 번역',
    secondsLeft_other: '{{count, number}}초 남음',
    recognizing: '텍스트로 변환 중…',
    voiceMissingTitle: '{{language}} 오프라인 음성 없음',
    voicesMissingTitle: '{{from}} 및 {{to}} 오프라인 음성 없음',
    voiceMissingMessage:
      '기기의 손쉬운 사용(접근성)에 있는 음성 설정에서 음성을 다운로드하세요. 텍스트 모드는 음성 없이도 사용할 수 있습니다.',
    checkAgain: '다시 확인',
  },
  history: {
    title: '기록',
    pair: '{{from}} → {{to}}',
    details: '{{day}} {{time}}',
    emptyTitle: '아직 번역이 없습니다',
    emptyMessage: '텍스트나 음성으로 번역한 내용은 이 기기에만 저장되어 여기에 표시됩니다.',
    emptyAction: '번역하기',
    showAll: '모두 보기',
    showLess: '간략히 보기',
    delete: '번역 삭제',
    deleteTitle: '이 번역을 삭제할까요?',
    deleteMessage: '되돌릴 수 없습니다.',
    clear: '기록 지우기',
    clearTitle: '기록을 지울까요?',
    clearMessage: '이 기기에서 모든 번역이 삭제됩니다. 되돌릴 수 없습니다.',
  },
};

export const translateFailures: Translation<typeof en.translateFailures, 'ko'> = {
  translation_input_empty: '번역할 텍스트를 입력하세요.',
  translation_input_too_long: '텍스트가 너무 길어 한 번에 번역할 수 없습니다. 줄이거나 나누어 번역하세요.',
  translation_in_progress: '현재 번역을 기다리거나 중지하세요.',
  translation_stopped: '도중에 중지되었습니다.',
  translation_rejected: '번역하지 못했습니다. 두 언어를 확인하거나 다르게 표현해 보세요.',
  translation_failed: '번역을 완료하지 못했습니다. 다시 시도해 주세요.',
  utterance_too_short: '말하는 동안 버튼을 계속 누르고 계세요.',
  nothing_heard: '소리가 들리지 않았습니다. 기기에 더 가까이 대고 다시 말해 보세요.',
  recording_in_progress: '녹음에서 마이크를 사용 중입니다. 음성으로 번역하려면 녹음을 중지하세요.',
  voice_missing: '이 언어의 오프라인 음성이 없습니다. 기기의 음성 설정에서 다운로드하세요.',
  speech_failed: '소리 내어 읽지 못했습니다. 기기의 음성 설정에서 음성이 다운로드되어 있는지 확인하세요.',
};
