import type { Translation } from '../../Catalog';
import type * as en from '../en/recordings';

export const recordings: Translation<typeof en.recordings, 'de'> = {
  title: 'Aufnahmen',
  record: 'Aufnehmen',
  showRecorder: 'Rekorder',
  returnToRecorder: 'Rekorder öffnen',
  importAudio: 'Audio-Import',
  importVideo: 'Video-Import',
  open: 'Aufnahme öffnen',
  freeLimit: 'Gratis: Transkripte bis {{minutes}} Minuten',
  empty: {
    title: 'Nimm eine Vorlesung oder ein Meeting auf',
    message: 'Oder importiere Audio oder Video. Alles wird auf diesem Gerät transkribiert und bleibt hier.',
  },
  videoSource: {
    photoLibrary: 'Fotomediathek',
    files: 'Dateien',
    message: 'Nur der Ton wird übernommen. Dein Video bleibt unverändert.',
  },
  status: {
    preparing: 'Wird vorbereitet',
    none: 'Nicht transkribiert',
    queued: 'Wartet auf Transkription',
    running: 'Transkription läuft',
    runningPercent: 'Transkription · {{percent}}',
    done: 'Transkribiert',
    noSpeech: 'Keine Sprache erkannt',
    failed: 'Transkription fehlgeschlagen',
    tooLong: 'Nur mit Pro',
    added: 'In Wissensbasis',
  },
  origin: {
    imported_audio: '{{time}} · Importiert',
    imported_video: '{{time}} · Aus Video',
    shared: '{{time}} · Geteilt',
  },
  search: {
    placeholder: 'Gesagtes durchsuchen',
    resultCount_one: '{{count, number}} Aufnahme',
    resultCount_other: '{{count, number}} Aufnahmen',
    limitedResults: 'Die ersten {{count, number}} Aufnahmen',
    matchCount_one: '{{day}} · {{count, number}} Treffer',
    matchCount_other: '{{day}} · {{count, number}} Treffer',
    noResultsTitle: 'Keine Treffer',
    noResultsMessage:
      'Durchsucht werden Titel und Transkripte. Versuch ein anderes Wort oder transkribiere die Aufnahme zuerst.',
  },
  imports: {
    title: 'Importe',
    waiting: 'Wartet',
    copying: 'Wird kopiert · {{percent}}',
    checking: 'Audio wird geprüft',
    progress: '{{fileName}} wird importiert',
    cancel: 'Import von {{fileName}} abbrechen',
    dismiss: '{{fileName}} ausblenden',
    imported_one: '{{count, number}} Aufnahme importiert',
    imported_other: '{{count, number}} Aufnahmen importiert',
  },
  recovered: {
    title: 'Aufnahme wiederhergestellt',
    message: 'Die App wurde während der Aufnahme „{{title}}“ geschlossen. Alles bis dahin ist gespeichert.',
  },
  autoStop: {
    title: 'Aufnahme beendet und gespeichert',
    storage: 'Der Speicher deines Geräts ist fast voll. Gib Platz frei, um mehr aufzunehmen.',
    duration_limit: 'Sie hat das Limit von {{hours}} Stunden erreicht. Du kannst eine neue starten.',
    system: 'Sie wurde außerhalb der App beendet. Alles bis dahin ist gespeichert.',
  },
  rename: { title: 'Aufnahme umbenennen' },
  delete: {
    title: '„{{title}}“ löschen?',
    message: 'Audio, Transkript und Highlights werden gelöscht. Das lässt sich nicht rückgängig machen.',
    messageWithSource:
      'Audio, Transkript und Highlights werden gelöscht. Den Text kannst du ohne Wiedergabe in deiner Wissensbasis behalten.',
    confirm: 'Aufnahme löschen',
    keepSource: 'Löschen, Text behalten',
    deleteSource: 'Auch den Text löschen',
    deleted: 'Aufnahme gelöscht',
  },
  recorder: {
    defaultTitle: '{{date}}, {{time}}',
    minimize: 'Minimieren',
    phase: { recording: 'Aufnahme läuft', paused: 'Pausiert', interrupted: 'Unterbrochen' },
    renameLabel: '{{title}} umbenennen',
    bookmark: 'Markieren',
    bookmarkAdded: 'Markierung gesetzt',
    bookmarkCount_one: '{{count, number}} Markierung',
    bookmarkCount_other: '{{count, number}} Markierungen',
    stop: 'Stopp',
    pause: 'Pause',
    resume: 'Fortsetzen',
    backgroundHint: 'Läuft auch im Sperrbildschirm',
    pausedHint: 'Es wird nichts aufgenommen',
    interrupted: {
      title: 'Ein Anruf oder eine andere App nutzt das Mikrofon',
      message: 'Alles bisher ist gespeichert. Tippe auf „Fortsetzen“, wenn du so weit bist.',
    },
    silent: {
      title: 'Es kommt kein Ton an',
      message: 'Vielleicht ist das Mikrofon stumm oder von einem Anruf oder einer anderen App belegt.',
    },
    backgroundDenied: {
      title: 'Lass die App geöffnet',
      message:
        'Die Aufnahme pausiert, wenn du die App verlässt oder den Bildschirm sperrst. Erlaube Benachrichtigungen, damit die nächste weiterläuft.',
    },
    lowStorage: {
      title: 'Speicher fast voll',
      message_one: 'Die Aufnahme wird in etwa {{count, number}} Minute beendet und gespeichert.',
      message_other: 'Die Aufnahme wird in etwa {{count, number}} Minuten beendet und gespeichert.',
    },
    pastFreeLimit: {
      title: 'Über {{minutes}} Minuten',
      message: 'Nimm auf, so lange du willst. Zum Transkribieren dieser Aufnahme brauchst du Pro.',
    },
    discard: {
      title: 'Diese Aufnahme verwerfen?',
      message: 'Alles bisher Aufgenommene wird gelöscht. Das lässt sich nicht rückgängig machen.',
      confirm: 'Aufnahme verwerfen',
      cancel: 'Weiter aufnehmen',
    },
    denied: {
      title: 'Mikrofon erlauben',
      message:
        'Erlaube zum Aufnehmen den Mikrofonzugriff in den Einstellungen. Deine Aufnahmen verlassen dieses Gerät nie.',
    },
    startFailedTitle: 'Aufnahme lässt sich nicht starten',
  },
};

export const recordingsFailures: Translation<typeof en.recordingsFailures, 'de'> = {
  no_audio_track: 'Dieses Video hat keinen Ton.',
  duration_limit_exceeded: 'Diese Datei ist länger als 10 Stunden. Teile sie auf und importiere die Teile.',
  microphone_unavailable: 'Das Mikrofon ist nicht verfügbar. Beende laufende Anrufe und versuch es erneut.',
  nothing_recorded: 'Es wurde nichts aufgenommen.',
  preparation_failed:
    'Das Audio konnte nicht vorbereitet werden. Es ist gespeichert und lässt sich abspielen.',
  recording_not_found: 'Diese Aufnahme wurde gelöscht.',
  recording_title_empty: 'Gib einen Titel ein.',
};
