import type { Translation } from '../../Catalog';
import type * as en from '../en/translate';

export const translate: Translation<typeof en.translate, 'fr'> = {
  title: 'Traduire',
  modes: { text: 'Texte', voice: 'Voix' },
  accuracyNotice: 'Erreurs possibles.',
  picker: {
    from: 'Langue source',
    to: 'Langue cible',
    fromLabel: 'Langue source\u00a0: {{language}}',
    toLabel: 'Langue cible\u00a0: {{language}}',
    swap: 'Inverser les langues',
  },
  text: {
    label: 'Texte à traduire',
    placeholder: 'Saisissez du texte',
    clear: 'Effacer le texte',
    length: '{{length}} / {{limit}}',
    submit: 'Traduire',
    startNew: 'Nouvelle traduction',
  },
  result: {
    translating: 'Traduction…',
    speak: 'Lire à voix haute',
    stopSpeaking: 'Arrêter la lecture',
    copy: 'Copier la traduction',
  },
  voice: {
    emptyTitle: 'Parlez en face à face',
    emptyMessage: 'Maintenez votre bouton, parlez, puis relâchez. La traduction est lue à voix haute.',
    screenReaderHint: 'Touchez deux fois pour commencer à parler, puis à nouveau pour terminer.',
    toggle: 'Commencer ou finir de parler',
    listening: 'Écoute…',
    release: 'Relâchez pour traduire',
    secondsLeft_one: 'Encore {{count, number}} seconde',
    secondsLeft_many: 'Encore {{count, number}} de secondes',
    secondsLeft_other: 'Encore {{count, number}} secondes',
    recognizing: 'Transcription…',
    voiceMissingTitle: 'Voix hors ligne manquante\u00a0: {{language}}',
    voicesMissingTitle: 'Voix hors ligne manquantes\u00a0: {{from}}, {{to}}',
    voiceMissingMessage:
      'Téléchargez la voix dans les réglages de synthèse vocale du téléphone, sous Accessibilité. Le mode Texte fonctionne sans elle.',
    checkAgain: 'Revérifier',
  },
  history: {
    title: 'Historique',
    pair: '{{from}} → {{to}}',
    details: '{{day}}, {{time}}',
    emptyTitle: 'Pas encore de traduction',
    emptyMessage: 'Vos traductions écrites ou vocales sont conservées ici, uniquement sur ce téléphone.',
    emptyAction: 'Traduire un texte',
    showAll: 'Tout afficher',
    showLess: 'Réduire',
    delete: 'Supprimer la traduction',
    deleteTitle: 'Supprimer cette traduction\u00a0?',
    deleteMessage: 'Cette action est irréversible.',
    clear: 'Effacer l’historique',
    clearTitle: 'Effacer l’historique\u00a0?',
    clearMessage: 'Toutes les traductions seront supprimées de ce téléphone. Cette action est irréversible.',
  },
};

export const translateFailures: Translation<typeof en.translateFailures, 'fr'> = {
  translation_input_empty: 'Saisissez un texte à traduire.',
  translation_input_too_long:
    'Ce texte est trop long pour être traduit en une fois. Raccourcissez-le ou traduisez-le par parties.',
  translation_in_progress: 'Attendez la traduction en cours, ou arrêtez-la.',
  translation_stopped: 'Arrêtée avant la fin.',
  translation_rejected: 'Traduction impossible. Vérifiez les deux langues, ou reformulez.',
  translation_failed: 'Impossible de terminer la traduction. Veuillez réessayer.',
  utterance_too_short: 'Maintenez le bouton pendant que vous parlez.',
  nothing_heard: 'Rien n’a été entendu. Rapprochez-vous du téléphone et réessayez.',
  recording_in_progress: 'Un enregistrement utilise le micro. Arrêtez-le pour traduire à la voix.',
  voice_missing:
    'Aucune voix hors ligne pour cette langue. Téléchargez-en une dans les réglages de synthèse vocale du téléphone.',
  speech_failed:
    'Lecture à voix haute impossible. Vérifiez que la voix est téléchargée dans les réglages de synthèse vocale du téléphone.',
};
