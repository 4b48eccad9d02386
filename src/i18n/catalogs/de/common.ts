import type { Translation } from '../../Catalog';
import type * as en from '../en/common';

export const common: Translation<typeof en.common, 'de'> = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  clear: 'Leeren',
  clearSearch: 'Suche leeren',
  close: 'Schließen',
  continue: 'Weiter',
  copied: 'Kopiert',
  copy: 'Kopieren',
  delete: 'Löschen',
  discard: 'Verwerfen',
  done: 'Fertig',
  edit: 'Bearbeiten',
  loading: 'Wird geladen',
  moreOptions: 'Weitere Optionen',
  noLanguageFound: 'Keine passende Sprache.',
  openPhoneSettings: 'Einstellungen öffnen',
  playFrom: 'Ab {{time}} abspielen',
  rename: 'Umbenennen',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  searchLanguages: 'Sprache suchen',
  settings: 'Einstellungen',
  share: 'Teilen',
  title: 'Titel',
  stop: 'Stopp',
  tabs: { knowledge: 'Wissen', chat: 'Chat', recordings: 'Aufnahmen', translate: 'Übersetzen' },
  time: {
    today: 'Heute',
    yesterday: 'Gestern',
    minutes: '{{minutes}} Min.',
    hoursAndMinutes: '{{hours}} Std. {{minutes}} Min.',
    left: 'Noch etwa {{duration}}',
    underMinuteLeft: 'Weniger als eine Minute',
  },
  size: { kilobytes: '{{size}}\u00a0KB', megabytes: '{{size}}\u00a0MB', gigabytes: '{{size}}\u00a0GB' },
  unsavedChanges: {
    title: 'Änderungen speichern?',
    message: 'Ohne Speichern gehen deine Änderungen verloren.',
    discard: 'Änderungen verwerfen',
    keepEditing: 'Weiter bearbeiten',
  },
  loadError: {
    title: 'Laden fehlgeschlagen',
    message: 'Deine Inhalte sind noch auf diesem Gerät. Bitte versuch es erneut.',
  },
  startupError: {
    title: 'Bibliothek lässt sich nicht öffnen',
    newerTitle: 'Aktualisiere die App',
    newerMessage:
      'Deine Bibliothek wurde mit einer neueren App-Version gespeichert und ist unverändert. Aktualisiere die App, um sie zu öffnen.',
  },
};

export const commonFailures: Translation<typeof en.commonFailures, 'de'> = {
  unexpected: 'Etwas ist schiefgelaufen. Bitte versuch es erneut.',
  model_missing: 'Richte dafür zuerst die Modelle ein.',
  quota_exceeded: 'Du hast das Gratislimit für heute erreicht.',
  insufficient_storage: 'Nicht genug Speicher. Gib Platz frei und versuch es erneut.',
  needs_internet: 'Internetverbindung nötig.',
  unsupported_file: 'Diese Datei lässt sich nicht öffnen.',
  microphone_denied: 'Der Mikrofonzugriff ist aus. Erlaube ihn in den Einstellungen.',
};
