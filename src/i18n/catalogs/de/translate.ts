import type { Translation } from '../../Catalog';
import type * as en from '../en/translate';

export const translate: Translation<typeof en.translate, 'de'> = {
  title: 'Übersetzen',
  modes: { text: 'Text', voice: 'Sprechen' },
  accuracyNotice: 'Fehler sind möglich.',
  picker: {
    from: 'Übersetzen aus',
    to: 'Übersetzen in',
    fromLabel: 'Ausgangssprache: {{language}}',
    toLabel: 'Zielsprache: {{language}}',
    swap: 'Sprachen tauschen',
  },
  text: {
    label: 'Zu übersetzender Text',
    placeholder: 'Text eingeben',
    clear: 'Text leeren',
    length: '{{length}} / {{limit}}',
    submit: 'Übersetzen',
    startNew: 'Neue Übersetzung',
  },
  result: {
    translating: 'Wird übersetzt\u00a0…',
    speak: 'Vorlesen',
    stopSpeaking: 'Vorlesen beenden',
    copy: 'Übersetzung kopieren',
  },
  voice: {
    emptyTitle: 'Miteinander reden',
    emptyMessage: 'Halte deine Taste, sprich und lass los. Die Übersetzung wird vorgelesen.',
    screenReaderHint: 'Zum Sprechen doppeltippen, zum Beenden erneut doppeltippen.',
    toggle: 'Sprechen starten oder beenden',
    listening: 'Hört zu\u00a0…',
    release: 'Zum Übersetzen loslassen',
    secondsLeft_one: 'Noch {{count, number}} Sekunde',
    secondsLeft_other: 'Noch {{count, number}} Sekunden',
    recognizing: 'Wird transkribiert\u00a0…',
    voiceMissingTitle: 'Keine Offline-Stimme für {{language}}',
    voicesMissingTitle: 'Keine Offline-Stimmen für {{from}} und {{to}}',
    voiceMissingMessage:
      'Lade die Stimme in den Bedienungshilfen deines Geräts unter Sprachausgabe. Der Textmodus geht auch ohne.',
    checkAgain: 'Erneut prüfen',
  },
  history: {
    title: 'Verlauf',
    pair: '{{from}} → {{to}}',
    details: '{{day}}, {{time}}',
    emptyTitle: 'Noch keine Übersetzungen',
    emptyMessage: 'Was du per Text oder Sprache übersetzt, wird hier gespeichert, nur auf diesem Gerät.',
    emptyAction: 'Etwas übersetzen',
    showAll: 'Alles zeigen',
    showLess: 'Weniger zeigen',
    delete: 'Übersetzung löschen',
    deleteTitle: 'Diese Übersetzung löschen?',
    deleteMessage: 'Das lässt sich nicht rückgängig machen.',
    clear: 'Verlauf leeren',
    clearTitle: 'Verlauf leeren?',
    clearMessage:
      'Alle Übersetzungen werden von diesem Gerät gelöscht. Das lässt sich nicht rückgängig machen.',
  },
};

export const translateFailures: Translation<typeof en.translateFailures, 'de'> = {
  translation_input_empty: 'Gib einen Text zum Übersetzen ein.',
  translation_input_too_long:
    'Dieser Text ist zu lang für eine Übersetzung am Stück. Kürze ihn oder übersetze ihn in Teilen.',
  translation_in_progress: 'Warte auf die laufende Übersetzung oder stoppe sie.',
  translation_stopped: 'Vor dem Ende gestoppt.',
  translation_rejected: 'Das ließ sich nicht übersetzen. Prüfe die beiden Sprachen oder formuliere es um.',
  translation_failed: 'Die Übersetzung konnte nicht abgeschlossen werden. Bitte versuch es erneut.',
  utterance_too_short: 'Halte die Taste gedrückt, während du sprichst.',
  nothing_heard: 'Nichts gehört. Geh näher ans Gerät und versuch es erneut.',
  recording_in_progress: 'Eine Aufnahme nutzt gerade das Mikrofon. Beende sie, um per Sprache zu übersetzen.',
  voice_missing: 'Keine Offline-Stimme für diese Sprache. Lade eine in den Einstellungen zur Sprachausgabe.',
  speech_failed:
    'Vorlesen fehlgeschlagen. Prüfe in den Einstellungen zur Sprachausgabe, ob die Stimme geladen ist.',
};
