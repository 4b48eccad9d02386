import type { Translation } from '../../Catalog';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings, 'de'> = {
  pro: {
    title: 'Pro',
    free: 'Gratis. Entdecke Pro.',
    timed: 'Aktiv bis {{date}}',
    expired: 'Abgelaufen am {{date}}',
    permanent: 'Für immer deins',
    familyShared: 'Von deiner Familie geteilt',
    restore: 'Käufe wiederherstellen',
  },
  sections: { app: 'App', data: 'Deine Daten', about: 'Info' },
  language: { title: 'Sprache', system: 'Wie System' },
  appearance: { title: 'Darstellung', system: 'Wie System', light: 'Hell', dark: 'Dunkel' },
  models: { title: 'Modelle', ready: 'Bereit', notReady: 'Nicht eingerichtet' },
  version: 'Version {{version}}',
  lock: {
    title: 'App sperren',
    subtitle: 'Mit Gesicht, Fingerabdruck oder Code',
    prompt: 'Entsperre deine Bibliothek',
    lockedTitle: 'Deine Bibliothek ist gesperrt',
    lockedMessage: 'Entsperre sie mit Gesicht, Fingerabdruck oder Code.',
    unlock: 'Entsperren',
  },
  erase: {
    title: 'Alles löschen',
    question: 'Alles löschen?',
    message:
      'Alle Quellen, Aufnahmen, Chats und Übersetzungen auf diesem Gerät werden gelöscht. Das lässt sich nicht rückgängig machen. Pro, deine Einstellungen und die Modelle bleiben.',
    backUpFirst: 'Erst Backup erstellen',
    done: 'Alles wurde gelöscht.',
  },
  storage: {
    title: 'Speicher',
    used: 'Von dieser App belegt',
    free: '{{size}} frei auf diesem Gerät',
    recordings: 'Aufnahmen',
    documents: 'PDFs und Bilder',
    database: 'Text und Suchindex',
    models: 'Modelle',
  },
  backup: {
    title: 'Backup',
    intro:
      'Deine Bibliothek gibt es nur auf diesem Gerät, und sie ist nicht in dessen Cloud-Backup. Ein Backup ist eine einzige Datei mit allem darin. Bewahre sie außerhalb dieses Geräts auf.',
    never: 'Noch kein Backup',
    last: 'Letztes Backup: {{date}}',
    contents: 'Quellen, Aufnahmen, Chats und Übersetzungen',
    create: 'Backup erstellen',
    restore: 'Backup wiederherstellen',
    notEncrypted: 'Die Datei ist nicht verschlüsselt. Wer sie hat, kann deine Quellen und Transkripte lesen.',
    progress: { backup: 'Backup wird erstellt', restore: 'Backup wird geprüft' },
    keepOpen: 'Lass die App bis zum Ende geöffnet.',
    saved: 'Gespeichert als {{fileName}}',
    confirmTitle: 'Bibliothek ersetzen?',
    confirmMessage: 'Dieses Backup vom {{date}} ersetzt alles, was jetzt auf diesem Gerät ist.',
    sourceCount: 'Quellen',
    recordingCount: 'Aufnahmen',
    confirm: 'Durch Backup ersetzen',
    restored: 'Deine Bibliothek wurde wiederhergestellt.',
    reminder: 'Ein großer Teil deiner Bibliothek ist nur auf diesem Gerät.',
  },
  privacy: {
    title: 'Datenschutz',
    intro: 'Wir sammeln nichts über dich. Kein Konto, kein Tracking, keine Werbung.',
    device: {
      title: 'Alles bleibt auf diesem Gerät',
      text: 'Aufnahmen, Transkripte, Quellen, Fragen und Übersetzungen entstehen und bleiben hier. Sie verlassen das Gerät nur, wenn du sie teilst oder ein Backup erstellst.',
    },
    network: {
      title: 'Wann das Internet genutzt wird',
      text: 'Modelle werden einmal von unserem Server geladen, der nichts protokolliert. Links und die „Websuche“ öffnen sich in deinem Browser.',
    },
    purchases: {
      title: 'Käufe',
      text: 'Dein App-Store wickelt die Zahlung ab und meldet der App, welche Pässe du hast. Deine Zahlungsdaten sehen wir nie.',
    },
    backups: {
      title: 'Keine Cloud-Kopie',
      text: 'Deine Bibliothek ist nicht im Cloud-Backup des Geräts. Wenn du das Gerät verlierst oder die App löschst, bringt sie nur deine eigene Backup-Datei zurück.',
    },
  },
  licences: 'Lizenzen',
};

export const settingsFailures: Translation<typeof en.settingsFailures, 'de'> = {
  backup_busy: 'Warte, bis das Backup oder die Wiederherstellung fertig ist.',
  backup_while_recording: 'Beende zuerst die Aufnahme.',
  backup_library_changed: 'Deine Bibliothek hat sich während des Backups geändert. Bitte versuch es erneut.',
  backup_unrecognized: 'Diese Datei ist kein Backup dieser App. Es wurde nichts geändert.',
  backup_damaged: 'Dieses Backup ist beschädigt oder unvollständig. Es wurde nichts geändert.',
  backup_newer:
    'Dieses Backup stammt aus einer neueren App-Version. Aktualisiere die App, um es wiederherzustellen. Es wurde nichts geändert.',
  screen_lock_missing: 'Richte zuerst einen Code auf diesem Gerät ein.',
};
