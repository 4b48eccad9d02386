import type { Translation } from '../../Catalog';
import type * as en from '../en/chat';

export const chat: Translation<typeof en.chat, 'de'> = {
  title: 'Chat',
  newChat: 'Neuer Chat',
  empty: {
    title: 'Frag deine Quellen',
    message:
      'Antworten stammen aus deinen Quellen und nennen die Seite oder Sekunde. Nichts verlässt dieses Gerät.',
    action: 'Frage stellen',
  },
  thread: {
    subtitle: '{{day}} · {{scope}}',
    options: 'Optionen für {{title}}',
    renameTitle: 'Chat umbenennen',
    deleteTitle: 'Diesen Chat löschen?',
    deleteMessage: '„{{title}}“ wird mit allen Antworten gelöscht. Deine Quellen bleiben erhalten.',
    delete: 'Chat löschen',
  },
  start: {
    title: 'Was möchtest du wissen?',
    allMessage: 'Antworten stammen aus deinen Quellen und nennen die Fundstelle.',
    limitToCategory: 'Nur {{category}}',
    scopedMessage: 'Antworten stammen nur aus „{{scope}}“.',
    noSourcesTitle: 'Noch keine Quellen',
    noSourcesMessage:
      'Füge ein PDF, eine Notiz oder eine transkribierte Aufnahme hinzu und stell Fragen dazu.',
    addSource: 'Zu „Wissen“',
    summarizeThis: 'Fasse diese Quelle zusammen',
    summarizeTitle: 'Fasse „{{title}}“ zusammen',
    askTopic: 'Was sagt diese Quelle über „{{topic}}“?',
    askTopicInAll: 'Was sagen meine Quellen über „{{topic}}“?',
  },
  composer: {
    placeholder: 'Frag deine Quellen',
    webPlaceholder: 'Im Browser suchen',
    send: 'Senden',
    openBrowser: 'Im Browser suchen',
    searchWeb: 'Websuche',
  },
  scope: {
    title: 'Fragen zu',
    change: 'Fragen zu: {{scope}}',
    startsNewChat: 'Eine andere Auswahl startet einen neuen Chat.',
    all: 'Alle Quellen',
    categories: 'Kategorien',
    sources: 'Eine Quelle',
    search: 'Quellen durchsuchen',
    noResults: 'Keine passenden Quellen.',
    deletedCategory: 'Gelöschte Kategorie',
    deletedSource: 'Gelöschte Quelle',
  },
  progress: {
    searching: 'Quellen werden durchsucht\u00a0…',
    reading_one: '{{count, number}} Textstelle wird gelesen\u00a0…',
    reading_other: '{{count, number}} Textstellen werden gelesen\u00a0…',
    thinking: 'Antwort wird vorbereitet\u00a0…',
    writing: 'Schreibt\u00a0…',
    section: 'Teil {{number}} von {{total}} wird zusammengefasst\u00a0…',
  },
  answer: {
    ready: 'Antwort fertig',
    uncited: 'Diese Antwort zitiert keine deiner Quellen und kann falsch sein.',
    truncated: 'Die Antwort hat die maximale Länge erreicht. Frag gezielter nach dem Rest.',
    stopped: 'Du hast diese Antwort gestoppt.',
    interrupted: 'Die App wurde geschlossen, bevor die Antwort fertig war.',
    failed: 'Die Antwort konnte nicht abgeschlossen werden. Sie zählt nicht zu deinem Tageslimit.',
    sourceTooLong:
      'Diese Quelle ist zu lang für eine Zusammenfassung auf dem Gerät. Frag stattdessen nach einem Thema daraus.',
    nothingFound: 'Deine Wissensbasis enthält nichts zu diesem Thema.',
    nothingFoundInScope: '„{{scope}}“ enthält nichts zu diesem Thema.',
    closestPassages: 'Ähnlichste Textstellen',
    answerAnyway: 'Trotzdem antworten',
    askAgain: 'Erneut fragen',
    copy: 'Antwort kopieren',
    share: 'Antwort teilen',
    saveAsNote: 'Als Notiz speichern',
    savedAsNote: 'Als Notiz in „{{category}}“ gespeichert',
    openNote: 'Öffnen',
  },
  citation: {
    marker: 'Beleg {{number}}',
    page: 'S. {{pageNumber}}',
    titleWithLocation: '{{title}}, {{location}}',
    label: 'Quelle {{number}}: {{source}}',
    showAll: 'Alle {{total}} Textstellen zeigen',
  },
  quota: {
    title: 'Heute keine Gratisfragen mehr',
    message: 'Um Mitternacht bekommst du {{limit}} neue.',
    action: 'Pro ansehen',
  },
};

export const chatFailures: Translation<typeof en.chatFailures, 'de'> = {
  question_empty: 'Gib zuerst eine Frage ein.',
  question_too_long:
    'Eine Frage darf bis zu 1.000 Zeichen haben. Füge längere Texte als Quelle hinzu und frag dann dazu.',
  answer_in_progress: 'Warte auf die laufende Antwort oder stoppe sie.',
  scope_deleted: 'Worum es in diesem Chat ging, wurde gelöscht. Wähle andere Quellen für einen neuen Chat.',
  thread_deleted: 'Dieser Chat wurde gelöscht.',
  thread_title_invalid: 'Gib einen Titel mit bis zu 80 Zeichen ein.',
};
