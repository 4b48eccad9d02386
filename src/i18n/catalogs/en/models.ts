export const models = {
  welcome: {
    title: 'Keep what you hear and read',
    privacy: 'Everything stays on this phone. There is no account, and cloud backup is off.',
    record: {
      title: 'Record and transcribe',
      message: 'Turn lectures and meetings into text you can play, correct and quote.',
    },
    ask: {
      title: 'Ask your own material',
      message: 'Answers point to the page or the second they came from.',
    },
    translate: { title: 'Translate face to face', message: 'By text or by voice, even offline.' },
    backup: { title: 'Keep your own copy', message: 'Save a backup file from Settings whenever you like.' },
    later: 'Later',
  },
  setUp: 'Set up models',
  introduction:
    'Download once. After that, transcripts, answers and translations are made on this phone, even offline.',
  sets: {
    speech: {
      name: 'Speech',
      purpose: 'Transcripts',
      needed: 'Download the speech model to turn audio into text.',
      deleteMessage: "You can't transcribe until you download it again. Your transcripts are kept.",
    },
    language: {
      name: 'Language',
      purpose: 'Chat, highlights, translation',
      needed: 'Download the language model for answers, highlights and translations.',
      deleteMessage:
        'Chat, highlights, translation and text in images stop until you download it again. Your content is kept.',
    },
    imageText: {
      name: 'Text in images',
      purpose: 'Photos and slides',
      needed: 'Download one more model to read the text in photos and slides.',
      deleteMessage: 'New images are not read until you download it again. Text already read is kept.',
    },
  },
  purposeAndSize: '{{purpose}} · {{size}}',
  optional: 'Optional',
  needsLanguage: 'Also needs Language',
  unsupported: 'Needs a phone with 6 GB of memory or more',
  ready: 'Ready',
  readyAnnouncement: '{{name}} is ready',
  progress: '{{stored}} of {{total}}',
  progressLabel: '{{name}} download',
  status: {
    paused: 'Paused',
    queued: 'Waiting',
    transferring: 'Downloading',
    verifying: 'Checking the file',
    stalled: 'Stopped',
    storageFull: 'Stopped',
    offline: 'Offline',
    waitingForWifi: 'Waiting for Wi-Fi',
  },
  actions: {
    download: 'Download {{name}}',
    pause: 'Pause {{name}}',
    resume: 'Resume {{name}}',
    delete: 'Delete {{name}}',
    downloadAll: 'Download {{size}}',
    downloadAgain: 'Download again',
    continueWhileDownloading: 'Continue while it downloads',
  },
  notices: {
    offline: 'The download continues when you are back online.',
    waitingForWifi: 'The download continues when you are on Wi-Fi.',
    stalled: 'The server stopped responding. What has arrived is kept.',
    corrupt: 'The file arrived damaged and was removed.',
    storageTitle: 'Not enough storage',
    storage: 'Free up {{size}} on this phone, then try again.',
  },
  cellular: {
    title: 'Download with mobile data?',
    message: 'This download is {{size}}. Your carrier may charge for it.',
    allow: 'Use mobile data',
    wait: 'Wait for Wi-Fi',
  },
  deletion: { title: 'Delete {{name}}?', confirm: 'Delete and free {{size}}' },
  storage: { title: 'Storage', models: 'Models {{size}}', free: '{{size}} free' },
  prompt: { downloadingTitle: 'Downloading models', downloadingMessage: '{{name}} · {{percent}}' },
};

export const modelsFailures = {};
