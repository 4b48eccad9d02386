import type { Translation } from '../../Catalog';
import type * as en from '../en/models';

export const models: Translation<typeof en.models, 'fr'> = {
  welcome: {
    title: 'Écoutez, lisez, retenez',
    privacy: 'Tout reste sur ce téléphone. Pas de compte, pas de sauvegarde dans le cloud.',
    record: {
      title: 'Enregistrez et transcrivez',
      message: 'Transformez cours et réunions en texte à écouter, corriger et citer.',
    },
    ask: {
      title: 'Interrogez vos sources',
      message: 'Les réponses indiquent la page ou la seconde d’origine.',
    },
    translate: { title: 'Traduisez en face à face', message: 'À l’écrit ou à l’oral, même hors ligne.' },
    backup: {
      title: 'Gardez votre propre copie',
      message: 'Créez une sauvegarde depuis les Réglages quand vous voulez.',
    },
    later: 'Plus tard',
  },
  setUp: 'Configurer les modèles',
  introduction:
    'Un seul téléchargement. Ensuite, transcriptions, réponses et traductions se font sur ce téléphone, même hors ligne.',
  sets: {
    speech: {
      name: 'Parole',
      purpose: 'Transcriptions',
      needed: 'Téléchargez le modèle de parole pour convertir l’audio en texte.',
      deleteMessage:
        'Vous ne pourrez plus transcrire avant de le retélécharger. Vos transcriptions sont conservées.',
    },
    language: {
      name: 'Langage',
      purpose: 'Chat, extraits, traduction',
      needed: 'Téléchargez le modèle de langage pour les réponses, les extraits et les traductions.',
      deleteMessage:
        'Le chat, les extraits, la traduction et le texte des images seront indisponibles jusqu’au prochain téléchargement. Votre contenu est conservé.',
    },
    imageText: {
      name: 'Texte des images',
      purpose: 'Photos et diapositives',
      needed: 'Téléchargez un modèle de plus pour lire le texte des photos et diapositives.',
      deleteMessage:
        'Les nouvelles images ne seront pas lues avant le prochain téléchargement. Le texte déjà lu est conservé.',
    },
  },
  purposeAndSize: '{{purpose}} · {{size}}',
  optional: 'Facultatif',
  needsLanguage: 'Nécessite aussi Langage',
  unsupported: 'Nécessite un téléphone avec au moins 6\u00a0Go de mémoire',
  ready: 'Prêt',
  readyAnnouncement: 'Le modèle «\u00a0{{name}}\u00a0» est prêt',
  progress: '{{stored}} sur {{total}}',
  progressLabel: 'Téléchargement de {{name}}',
  status: {
    paused: 'En pause',
    queued: 'En attente',
    transferring: 'Téléchargement',
    verifying: 'Vérification du fichier',
    stalled: 'Arrêté',
    storageFull: 'Arrêté',
    offline: 'Hors ligne',
    waitingForWifi: 'En attente du Wi-Fi',
  },
  actions: {
    download: 'Télécharger {{name}}',
    pause: 'Mettre en pause {{name}}',
    resume: 'Reprendre {{name}}',
    delete: 'Supprimer {{name}}',
    downloadAll: 'Télécharger {{size}}',
    downloadAgain: 'Retélécharger',
    continueWhileDownloading: 'Continuer sans attendre',
  },
  notices: {
    offline: 'Le téléchargement reprendra au retour de la connexion.',
    waitingForWifi: 'Le téléchargement reprendra en Wi-Fi.',
    stalled: 'Le serveur ne répond plus. Ce qui a été reçu est conservé.',
    corrupt: 'Le fichier reçu était endommagé et a été supprimé.',
    storageTitle: 'Espace insuffisant',
    storage: 'Libérez {{size}} sur ce téléphone, puis réessayez.',
  },
  cellular: {
    title: 'Utiliser les données mobiles\u00a0?',
    message: 'Ce téléchargement fait {{size}}. Votre opérateur peut le facturer.',
    allow: 'Utiliser les données mobiles',
    wait: 'Attendre le Wi-Fi',
  },
  deletion: {
    title: 'Supprimer le modèle «\u00a0{{name}}\u00a0»\u00a0?',
    confirm: 'Supprimer et libérer {{size}}',
  },
  storage: { title: 'Stockage', models: 'Modèles\u00a0: {{size}}', free: 'Libre\u00a0: {{size}}' },
  prompt: { downloadingTitle: 'Téléchargement des modèles', downloadingMessage: '{{name}} · {{percent}}' },
};

export const modelsFailures: Translation<typeof en.modelsFailures, 'fr'> = {};
