export const settings = {
  pro: {
    title: 'Pro',
    free: 'Free plan. See what Pro adds.',
    timed: 'Active until {{date}}',
    expired: 'Ended on {{date}}',
    permanent: 'Yours for good',
    familyShared: 'Shared by your family',
    restore: 'Restore purchases',
  },
  sections: { app: 'App', data: 'Your data', about: 'About' },
  language: { title: 'Language', system: 'Same as phone' },
  appearance: { title: 'Appearance', system: 'Same as phone', light: 'Light', dark: 'Dark' },
  models: { title: 'Models', ready: 'Ready', notReady: 'Not set up' },
  version: 'Version {{version}}',
  lock: {
    title: 'Lock the app',
    subtitle: 'Ask for your face, fingerprint or passcode',
    prompt: 'Unlock your library',
    lockedTitle: 'Your library is locked',
    lockedMessage: 'Unlock with your face, fingerprint or passcode.',
    unlock: 'Unlock',
  },
  erase: {
    title: 'Erase everything',
    question: 'Erase everything?',
    message:
      "All sources, recordings, chats and translations on this phone will be deleted. This can't be undone. Pro, your settings and the models stay.",
    backUpFirst: 'Back up first',
    done: 'Everything was erased.',
  },
  storage: {
    title: 'Storage',
    used: 'Used by this app',
    free: '{{size}} free on this phone',
    recordings: 'Recordings',
    documents: 'PDFs and images',
    database: 'Text and search index',
    models: 'Models',
  },
  backup: {
    title: 'Backup and restore',
    intro:
      'Your library exists only on this phone, and is left out of its cloud backup. A backup is one file with everything in it. Keep it somewhere other than this phone.',
    never: 'No backup yet',
    last: 'Last backup: {{date}}',
    contents: 'Sources, recordings, chats and translations',
    create: 'Back up now',
    restore: 'Restore from a backup',
    notEncrypted: 'The file is not encrypted. Anyone who has it can read your sources and transcripts.',
    progress: { backup: 'Making your backup', restore: 'Checking the backup' },
    keepOpen: 'Keep the app open until this finishes.',
    saved: 'Saved as {{fileName}}',
    confirmTitle: 'Replace your library?',
    confirmMessage: 'This backup from {{date}} will replace everything that is on this phone now.',
    sourceCount: 'Sources',
    recordingCount: 'Recordings',
    confirm: 'Replace with this backup',
    restored: 'Your library is restored.',
    reminder: 'Much of your library is only on this phone.',
  },
  privacy: {
    title: 'Privacy',
    intro: 'We collect nothing about you. There is no account, no tracking and no advertising.',
    device: {
      title: 'Everything stays on this phone',
      text: 'Recordings, transcripts, sources, questions and translations are made and stored here. They leave only when you share or back them up.',
    },
    network: {
      title: 'When the internet is used',
      text: 'Models download once from our server, which keeps no logs. Links and “Search web” open in your browser.',
    },
    purchases: {
      title: 'Purchases',
      text: 'Your app store handles payment, and tells the app which passes you own. We never see your payment details.',
    },
    backups: {
      title: 'No cloud copy',
      text: "Your library is left out of the phone's cloud backup. If you lose the phone or delete the app, only your own backup file brings it back.",
    },
  },
  licences: 'Licences',
};

export const settingsFailures = {
  backup_busy: 'Wait for the backup or restore to finish.',
  backup_while_recording: 'Stop the recording first.',
  backup_library_changed: 'Your library changed during the backup. Please try again.',
  backup_unrecognized: 'This file is not a backup from this app. Nothing was changed.',
  backup_damaged: 'This backup is damaged or incomplete. Nothing was changed.',
  backup_newer:
    'This backup is from a newer version of the app. Update the app to restore it. Nothing was changed.',
  screen_lock_missing: 'Set a passcode on this phone first.',
};
