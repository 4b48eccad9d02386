import type { Translation } from '../../Catalog';
import type * as en from '../en/recordings';

export const recordings: Translation<typeof en.recordings, 'fr'> = {
  title: 'Dictaphone',
  record: 'Enregistrer',
  showRecorder: 'En cours',
  returnToRecorder: 'Ouvrir l’enregistreur',
  importAudio: 'Import audio',
  importVideo: 'Import vidéo',
  open: 'Ouvrir l’enregistrement',
  freeLimit: 'Transcription gratuite\u00a0: {{minutes}} min maximum',
  empty: {
    title: 'Enregistrez votre premier cours ou réunion',
    message: 'Ou importez un audio ou une vidéo. Tout est transcrit sur ce téléphone et y reste.',
  },
  videoSource: {
    photoLibrary: 'Photothèque',
    files: 'Fichiers',
    message: 'Seul le son est conservé. Votre vidéo n’est pas modifiée.',
  },
  status: {
    preparing: 'Préparation de l’audio',
    none: 'Non transcrit',
    queued: 'Transcription en attente',
    running: 'Transcription',
    runningPercent: 'Transcription · {{percent}}',
    done: 'Transcrit',
    noSpeech: 'Aucune parole détectée',
    failed: 'Échec de la transcription',
    tooLong: 'Nécessite Pro',
    added: 'Dans Savoir',
  },
  origin: {
    imported_audio: '{{time}} · Importé',
    imported_video: '{{time}} · Vidéo',
    shared: '{{time}} · Partagé',
  },
  search: {
    placeholder: 'Rechercher ce qui a été dit',
    resultCount_one: '{{count, number}} enregistrement',
    resultCount_many: '{{count, number}} d’enregistrements',
    resultCount_other: '{{count, number}} enregistrements',
    limitedResults: 'Les {{count, number}} premiers enregistrements',
    matchCount_one: '{{day}} · {{count, number}} occurrence',
    matchCount_many: '{{day}} · {{count, number}} d’occurrences',
    matchCount_other: '{{day}} · {{count, number}} occurrences',
    noResultsTitle: 'Aucun résultat',
    noResultsMessage:
      'La recherche porte sur les titres et les transcriptions. Essayez un autre mot, ou transcrivez d’abord l’enregistrement.',
  },
  imports: {
    title: 'Imports',
    waiting: 'En attente',
    copying: 'Copie · {{percent}}',
    checking: 'Vérification de l’audio',
    progress: 'Import de {{fileName}}',
    cancel: 'Annuler l’import de {{fileName}}',
    dismiss: 'Masquer {{fileName}}',
    imported_one: '{{count, number}} enregistrement importé',
    imported_many: '{{count, number}} d’enregistrements importés',
    imported_other: '{{count, number}} enregistrements importés',
  },
  recovered: {
    title: 'Enregistrement récupéré',
    message:
      'L’app s’est fermée pendant l’enregistrement de «\u00a0{{title}}\u00a0». Tout ce qui précède est conservé.',
  },
  autoStop: {
    title: 'Enregistrement arrêté et conservé',
    storage: 'Votre téléphone est presque plein. Libérez de l’espace pour enregistrer davantage.',
    duration_limit: 'La limite de {{hours}} heures est atteinte. Vous pouvez en commencer un autre.',
    system: 'Il a été arrêté en dehors de l’app. Tout ce qui précède est conservé.',
  },
  rename: { title: 'Renommer l’enregistrement' },
  delete: {
    title: 'Supprimer «\u00a0{{title}}\u00a0»\u00a0?',
    message: 'Son audio, sa transcription et ses extraits seront supprimés. Cette action est irréversible.',
    messageWithSource:
      'Son audio, sa transcription et ses extraits seront supprimés. Vous pouvez garder le texte dans votre base de connaissances, sans l’audio.',
    confirm: 'Supprimer l’enregistrement',
    keepSource: 'Supprimer, garder le texte',
    deleteSource: 'Supprimer aussi le texte',
    deleted: 'Enregistrement supprimé',
  },
  recorder: {
    defaultTitle: '{{date}}, {{time}}',
    minimize: 'Réduire',
    phase: { recording: 'Enregistrement', paused: 'En pause', interrupted: 'Interrompu' },
    renameLabel: 'Renommer {{title}}',
    bookmark: 'Signet',
    bookmarkAdded: 'Signet ajouté',
    bookmarkCount_one: '{{count, number}} signet',
    bookmarkCount_many: '{{count, number}} de signets',
    bookmarkCount_other: '{{count, number}} signets',
    stop: 'Arrêter',
    pause: 'Pause',
    resume: 'Reprendre',
    backgroundHint: 'Continue même écran verrouillé',
    pausedHint: 'Rien n’est enregistré',
    interrupted: {
      title: 'Un appel ou une autre app a pris le micro',
      message: 'Tout ce qui précède est conservé. Touchez Reprendre quand vous voulez.',
    },
    silent: {
      title: 'Aucun son n’est capté',
      message: 'Le micro est peut-être coupé, ou utilisé par un appel ou une autre app.',
    },
    backgroundDenied: {
      title: 'Gardez l’app ouverte',
      message:
        'L’enregistrement se met en pause si vous quittez l’app ou verrouillez l’écran. Autorisez les notifications pour que le prochain continue.',
    },
    lowStorage: {
      title: 'Stockage presque plein',
      message_one: 'L’enregistrement s’arrêtera dans environ {{count, number}} minute et sera conservé.',
      message_many: 'L’enregistrement s’arrêtera dans environ {{count, number}} de minutes et sera conservé.',
      message_other: 'L’enregistrement s’arrêtera dans environ {{count, number}} minutes et sera conservé.',
    },
    pastFreeLimit: {
      title: 'Plus de {{minutes}} minutes',
      message:
        'Enregistrez aussi longtemps que vous voulez. Il faudra Pro pour transcrire cet enregistrement.',
    },
    discard: {
      title: 'Abandonner cet enregistrement\u00a0?',
      message: 'Tout ce qui a été enregistré sera supprimé. Cette action est irréversible.',
      confirm: 'Abandonner l’enregistrement',
      cancel: 'Continuer l’enregistrement',
    },
    denied: {
      title: 'Autorisez le micro',
      message:
        'Activez l’accès au micro dans les réglages pour enregistrer. Vos enregistrements ne quittent jamais ce téléphone.',
    },
    startFailedTitle: 'Impossible de lancer l’enregistrement',
  },
};

export const recordingsFailures: Translation<typeof en.recordingsFailures, 'fr'> = {
  no_audio_track: 'Cette vidéo n’a pas de son.',
  duration_limit_exceeded: 'Ce fichier dure plus de 10 heures. Divisez-le et importez les parties.',
  microphone_unavailable: 'Le micro est indisponible. Terminez tout appel en cours et réessayez.',
  nothing_recorded: 'Rien n’a été enregistré.',
  preparation_failed: 'Impossible de préparer cet audio. Il est conservé et peut être lu.',
  recording_not_found: 'Cet enregistrement a été supprimé.',
  recording_title_empty: 'Saisissez un titre.',
};
