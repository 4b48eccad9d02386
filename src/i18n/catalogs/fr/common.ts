import type { Translation } from '../../Catalog';
import type * as en from '../en/common';

export const common: Translation<typeof en.common, 'fr'> = {
  back: 'Retour',
  cancel: 'Annuler',
  clear: 'Effacer',
  clearSearch: 'Effacer la recherche',
  close: 'Fermer',
  continue: 'Continuer',
  copied: 'Copié',
  copy: 'Copier',
  delete: 'Supprimer',
  discard: 'Abandonner',
  done: 'OK',
  edit: 'Modifier',
  loading: 'Chargement',
  moreOptions: 'Plus d’options',
  noLanguageFound: 'Aucune langue ne correspond.',
  openPhoneSettings: 'Ouvrir les réglages',
  playFrom: 'Lire à partir de {{time}}',
  rename: 'Renommer',
  retry: 'Réessayer',
  save: 'Enregistrer',
  searchLanguages: 'Rechercher une langue',
  settings: 'Réglages',
  share: 'Partager',
  title: 'Titre',
  stop: 'Arrêter',
  tabs: { knowledge: 'Savoir', chat: 'Chat', recordings: 'Dictaphone', translate: 'Traduire' },
  time: {
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    left: 'Encore {{duration}} environ',
    underMinuteLeft: 'Moins d’une minute',
  },
  size: { kilobytes: '{{size}}\u00a0Ko', megabytes: '{{size}}\u00a0Mo', gigabytes: '{{size}}\u00a0Go' },
  unsavedChanges: {
    title: 'Enregistrer les modifications\u00a0?',
    message: 'Vos modifications seront perdues si vous quittez sans enregistrer.',
    discard: 'Ne pas enregistrer',
    keepEditing: 'Continuer à modifier',
  },
  loadError: {
    title: 'Chargement impossible',
    message: 'Votre contenu est toujours sur ce téléphone. Veuillez réessayer.',
  },
  startupError: {
    title: 'Impossible d’ouvrir votre bibliothèque',
    newerTitle: 'Mettez l’app à jour',
    newerMessage:
      'Votre bibliothèque provient d’une version plus récente de l’app. Elle est intacte. Mettez l’app à jour pour l’ouvrir.',
  },
};

export const commonFailures: Translation<typeof en.commonFailures, 'fr'> = {
  unexpected: 'Une erreur s’est produite. Veuillez réessayer.',
  model_missing: 'Configurez les modèles pour utiliser cette fonction.',
  quota_exceeded: 'Vous avez atteint la limite gratuite du jour.',
  insufficient_storage: 'Espace insuffisant. Libérez de l’espace, puis réessayez.',
  needs_internet: 'Connexion Internet requise.',
  unsupported_file: 'Impossible d’ouvrir ce fichier.',
  microphone_denied: 'L’accès au micro est désactivé. Autorisez-le dans les réglages.',
};
