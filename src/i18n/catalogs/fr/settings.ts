import type { Translation } from '../../Catalog';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings, 'fr'> = {
  pro: {
    title: 'Pro',
    free: 'Offre gratuite. Voir Pro.',
    timed: 'Actif jusqu’au {{date}}',
    expired: 'Expiré le {{date}}',
    permanent: 'À vous pour toujours',
    familyShared: 'Partagé par votre famille',
    restore: 'Restaurer les achats',
  },
  sections: { app: 'App', data: 'Vos données', about: 'À propos' },
  language: { title: 'Langue', system: 'Système' },
  appearance: { title: 'Apparence', system: 'Système', light: 'Clair', dark: 'Sombre' },
  models: { title: 'Modèles', ready: 'Prêts', notReady: 'Non configurés' },
  version: 'Version {{version}}',
  lock: {
    title: 'Verrouiller l’app',
    subtitle: 'Demander le visage, l’empreinte ou le code',
    prompt: 'Déverrouillez votre bibliothèque',
    lockedTitle: 'Votre bibliothèque est verrouillée',
    lockedMessage: 'Déverrouillez-la avec votre visage, votre empreinte ou votre code.',
    unlock: 'Déverrouiller',
  },
  erase: {
    title: 'Tout effacer',
    question: 'Tout effacer\u00a0?',
    message:
      'Les sources, enregistrements, chats et traductions de ce téléphone seront tous supprimés. Cette action est irréversible. Pro, vos réglages et les modèles sont conservés.',
    backUpFirst: 'Sauvegarder d’abord',
    done: 'Tout a été effacé.',
  },
  storage: {
    title: 'Stockage',
    used: 'Utilisé par cette app',
    free: 'Espace libre sur ce téléphone\u00a0: {{size}}',
    recordings: 'Enregistrements',
    documents: 'PDF et images',
    database: 'Texte et index de recherche',
    models: 'Modèles',
  },
  backup: {
    title: 'Sauvegarde',
    intro:
      'Votre bibliothèque n’existe que sur ce téléphone et est exclue de sa sauvegarde dans le cloud. Une sauvegarde est un fichier unique qui contient tout. Gardez-la ailleurs que sur ce téléphone.',
    never: 'Aucune sauvegarde',
    last: 'Dernière sauvegarde\u00a0: {{date}}',
    contents: 'Sources, enregistrements, chats et traductions',
    create: 'Sauvegarder',
    restore: 'Restaurer une sauvegarde',
    notEncrypted:
      'Le fichier n’est pas chiffré. Toute personne qui l’obtient peut lire vos sources et transcriptions.',
    progress: { backup: 'Création de la sauvegarde', restore: 'Vérification de la sauvegarde' },
    keepOpen: 'Gardez l’app ouverte jusqu’à la fin.',
    saved: 'Enregistrée sous {{fileName}}',
    confirmTitle: 'Remplacer votre bibliothèque\u00a0?',
    confirmMessage: 'Cette sauvegarde du {{date}} remplacera tout ce qui se trouve sur ce téléphone.',
    sourceCount: 'Sources',
    recordingCount: 'Enregistrements',
    confirm: 'Remplacer par la sauvegarde',
    restored: 'Votre bibliothèque a été restaurée.',
    reminder: 'Une grande partie de votre bibliothèque n’existe que sur ce téléphone.',
  },
  privacy: {
    title: 'Confidentialité',
    intro: 'Nous ne collectons rien sur vous. Pas de compte, pas de suivi, pas de publicité.',
    device: {
      title: 'Tout reste sur ce téléphone',
      text: 'Enregistrements, transcriptions, sources, questions et traductions sont créés et stockés ici. Ils n’en sortent que si vous les partagez ou les sauvegardez.',
    },
    network: {
      title: 'Quand Internet est utilisé',
      text: 'Les modèles sont téléchargés une fois depuis notre serveur, qui ne garde aucun journal. Les liens et la recherche «\u00a0Sur le Web\u00a0» s’ouvrent dans votre navigateur.',
    },
    purchases: {
      title: 'Achats',
      text: 'Votre boutique d’apps gère le paiement et indique à l’app les pass que vous possédez. Nous ne voyons jamais vos données de paiement.',
    },
    backups: {
      title: 'Aucune copie dans le cloud',
      text: 'Votre bibliothèque est exclue de la sauvegarde cloud du téléphone. Si vous perdez le téléphone ou supprimez l’app, seul votre fichier de sauvegarde permet de la récupérer.',
    },
  },
  licences: 'Licences',
};

export const settingsFailures: Translation<typeof en.settingsFailures, 'fr'> = {
  backup_busy: 'Attendez la fin de la sauvegarde ou de la restauration.',
  backup_while_recording: 'Arrêtez d’abord l’enregistrement.',
  backup_library_changed: 'Votre bibliothèque a changé pendant la sauvegarde. Veuillez réessayer.',
  backup_unrecognized: 'Ce fichier n’est pas une sauvegarde de cette app. Rien n’a été modifié.',
  backup_damaged: 'Cette sauvegarde est endommagée ou incomplète. Rien n’a été modifié.',
  backup_newer:
    'Cette sauvegarde provient d’une version plus récente de l’app. Mettez l’app à jour pour la restaurer. Rien n’a été modifié.',
  screen_lock_missing: 'Définissez d’abord un code sur ce téléphone.',
};
