import type { Translation } from '../../Catalog';
import type * as en from '../en/chat';

export const chat: Translation<typeof en.chat, 'fr'> = {
  title: 'Chat',
  newChat: 'Nouveau chat',
  empty: {
    title: 'Interrogez vos sources',
    message:
      'Les réponses viennent de vos sources et indiquent la page ou la seconde. Rien ne quitte ce téléphone.',
    action: 'Poser une question',
  },
  thread: {
    subtitle: '{{day}} · {{scope}}',
    options: 'Options pour {{title}}',
    renameTitle: 'Renommer le chat',
    deleteTitle: 'Supprimer ce chat\u00a0?',
    deleteMessage:
      'Le chat «\u00a0{{title}}\u00a0» et ses réponses seront supprimés. Vos sources sont conservées.',
    delete: 'Supprimer le chat',
  },
  start: {
    title: 'Que voulez-vous savoir\u00a0?',
    allMessage: 'Les réponses viennent de vos sources et indiquent leur origine.',
    limitToCategory: '{{category}} uniquement',
    scopedMessage: 'Les réponses viennent uniquement de «\u00a0{{scope}}\u00a0».',
    noSourcesTitle: 'Pas encore de source ici',
    noSourcesMessage: 'Ajoutez un PDF, une note ou un enregistrement transcrit, puis posez vos questions.',
    addSource: 'Aller à Savoir',
    summarizeThis: 'Résume cette source',
    summarizeTitle: 'Résume «\u00a0{{title}}\u00a0»',
    askTopic: 'Que dit cette source sur «\u00a0{{topic}}\u00a0»\u00a0?',
    askTopicInAll: 'Que disent mes sources sur «\u00a0{{topic}}\u00a0»\u00a0?',
  },
  composer: {
    placeholder: 'Interrogez vos sources',
    webPlaceholder: 'Rechercher dans le navigateur',
    send: 'Envoyer',
    openBrowser: 'Rechercher dans le navigateur',
    searchWeb: 'Sur le Web',
  },
  scope: {
    title: 'Interroger',
    change: 'Interroger\u00a0: {{scope}}',
    startsNewChat: 'Un autre choix ouvre un nouveau chat.',
    all: 'Toutes les sources',
    categories: 'Catégories',
    sources: 'Une seule source',
    search: 'Rechercher des sources',
    noResults: 'Aucune source ne correspond.',
    deletedCategory: 'Catégorie supprimée',
    deletedSource: 'Source supprimée',
  },
  progress: {
    searching: 'Recherche dans vos sources…',
    reading_one: 'Lecture de {{count, number}} passage…',
    reading_many: 'Lecture de {{count, number}} de passages…',
    reading_other: 'Lecture de {{count, number}} passages…',
    thinking: 'Préparation de la réponse…',
    writing: 'Rédaction…',
    section: 'Résumé de la partie {{number}} sur {{total}}…',
  },
  answer: {
    ready: 'Réponse prête',
    uncited: 'Cette réponse ne cite aucune de vos sources et peut être fausse.',
    truncated: 'La réponse a atteint sa longueur maximale. Posez une question plus précise pour la suite.',
    stopped: 'Vous avez arrêté cette réponse.',
    interrupted: 'L’app s’est fermée avant la fin de cette réponse.',
    failed: 'Impossible de terminer cette réponse. Elle ne compte pas dans votre limite quotidienne.',
    sourceTooLong:
      'Cette source est trop longue pour être résumée sur un téléphone. Posez plutôt une question sur un de ses sujets.',
    nothingFound: 'Votre base de connaissances ne contient rien sur ce sujet.',
    nothingFoundInScope: 'Il n’y a rien sur ce sujet dans «\u00a0{{scope}}\u00a0».',
    closestPassages: 'Passages les plus proches',
    answerAnyway: 'Répondre quand même',
    askAgain: 'Redemander',
    copy: 'Copier la réponse',
    share: 'Partager la réponse',
    saveAsNote: 'Enregistrer comme note',
    savedAsNote: 'Note enregistrée dans «\u00a0{{category}}\u00a0»',
    openNote: 'Ouvrir',
  },
  citation: {
    marker: 'Citation {{number}}',
    page: 'p. {{pageNumber}}',
    titleWithLocation: '{{title}}, {{location}}',
    label: 'Source {{number}}\u00a0: {{source}}',
    showAll: 'Afficher les {{total}} passages',
  },
  quota: {
    title: 'Plus de questions gratuites aujourd’hui',
    message: 'Vous en aurez {{limit}} de plus à minuit.',
    action: 'Découvrir Pro',
  },
};

export const chatFailures: Translation<typeof en.chatFailures, 'fr'> = {
  question_empty: 'Saisissez d’abord une question.',
  question_too_long:
    'Une question est limitée à 1\u00a0000 caractères. Ajoutez les textes plus longs comme source, puis posez votre question.',
  answer_in_progress: 'Attendez la réponse en cours, ou arrêtez-la.',
  scope_deleted:
    'Ce sur quoi portait ce chat a été supprimé. Choisissez d’autres sources pour en ouvrir un nouveau.',
  thread_deleted: 'Ce chat a été supprimé.',
  thread_title_invalid: 'Saisissez un titre de 80 caractères maximum.',
};
