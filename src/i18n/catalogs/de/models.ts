import type { Translation } from '../../Catalog';
import type * as en from '../en/models';

export const models: Translation<typeof en.models, 'de'> = {
  welcome: {
    title: 'Behalte, was du hörst und liest',
    privacy: 'Alles bleibt auf diesem Gerät. Ohne Konto und ohne Cloud-Backup.',
    record: {
      title: 'Aufnehmen und nachlesen',
      message: 'Vorlesungen und Meetings werden zu Text zum Anhören, Korrigieren und Zitieren.',
    },
    ask: {
      title: 'Eigene Quellen befragen',
      message: 'Antworten nennen die Seite oder Sekunde, aus der sie stammen.',
    },
    translate: { title: 'Im Gespräch übersetzen', message: 'Per Text oder Sprache, auch offline.' },
    backup: {
      title: 'Eigene Kopie behalten',
      message: 'Speichere in den Einstellungen jederzeit ein Backup.',
    },
    later: 'Später',
  },
  setUp: 'Modelle einrichten',
  introduction:
    'Einmal laden. Danach entstehen Transkripte, Antworten und Übersetzungen auf diesem Gerät, auch offline.',
  sets: {
    speech: {
      name: 'Spracherkennung',
      purpose: 'Transkripte',
      needed: 'Lade die Spracherkennung, um Audio in Text umzuwandeln.',
      deleteMessage:
        'Transkribieren geht erst wieder, wenn du das Modell erneut lädst. Deine Transkripte bleiben erhalten.',
    },
    language: {
      name: 'Sprachmodell',
      purpose: 'Chat, Highlights, Übersetzung',
      needed: 'Lade das Sprachmodell für Antworten, Highlights und Übersetzungen.',
      deleteMessage:
        'Chat, Highlights, Übersetzung und Text in Bildern gehen erst wieder, wenn du das Modell erneut lädst. Deine Inhalte bleiben erhalten.',
    },
    imageText: {
      name: 'Text in Bildern',
      purpose: 'Fotos und Folien',
      needed: 'Lade ein weiteres Modell, um Text in Fotos und Folien zu lesen.',
      deleteMessage:
        'Neue Bilder werden erst wieder gelesen, wenn du das Modell erneut lädst. Bereits gelesener Text bleibt erhalten.',
    },
  },
  purposeAndSize: '{{purpose}} · {{size}}',
  optional: 'Optional',
  needsLanguage: 'Braucht auch das Sprachmodell',
  unsupported: 'Braucht ein Gerät mit mindestens 6\u00a0GB Arbeitsspeicher',
  ready: 'Bereit',
  readyAnnouncement: '{{name}} ist bereit',
  progress: '{{stored}} von {{total}}',
  progressLabel: 'Download: {{name}}',
  status: {
    paused: 'Pausiert',
    queued: 'Wartet',
    transferring: 'Wird geladen',
    verifying: 'Datei wird geprüft',
    stalled: 'Gestoppt',
    storageFull: 'Gestoppt',
    offline: 'Offline',
    waitingForWifi: 'Wartet auf WLAN',
  },
  actions: {
    download: '{{name}} laden',
    pause: '{{name}} pausieren',
    resume: '{{name}} weiter laden',
    delete: '{{name}} löschen',
    downloadAll: '{{size}} laden',
    downloadAgain: 'Erneut laden',
    continueWhileDownloading: 'Währenddessen weiter',
  },
  notices: {
    offline: 'Der Download geht weiter, sobald du wieder online bist.',
    waitingForWifi: 'Der Download geht weiter, sobald du im WLAN bist.',
    stalled: 'Der Server antwortet nicht mehr. Bereits Geladenes bleibt erhalten.',
    corrupt: 'Die Datei kam beschädigt an und wurde entfernt.',
    storageTitle: 'Nicht genug Speicher',
    storage: 'Gib {{size}} auf diesem Gerät frei und versuch es erneut.',
  },
  cellular: {
    title: 'Über mobile Daten laden?',
    message: 'Der Download ist {{size}} groß. Dein Anbieter berechnet dafür eventuell Gebühren.',
    allow: 'Mobile Daten nutzen',
    wait: 'Auf WLAN warten',
  },
  deletion: { title: '„{{name}}“ löschen?', confirm: 'Löschen und {{size}} freigeben' },
  storage: { title: 'Speicher', models: 'Modelle: {{size}}', free: '{{size}} frei' },
  prompt: { downloadingTitle: 'Modelle werden geladen', downloadingMessage: '{{name}} · {{percent}}' },
};

export const modelsFailures: Translation<typeof en.modelsFailures, 'de'> = {};
