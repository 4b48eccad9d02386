import type { Translation } from '../../Catalog';
import type * as en from '../en/paywall';

export const paywall: Translation<typeof en.paywall, 'fr'> = {
  quotaLeft: 'Reste {{remaining}} sur {{limit}} aujourd’hui',
  restore: 'Restaurer',
  restored: 'Vos achats ont été restaurés.',
  title: 'Passez à Pro',
  reasons: {
    chatQuestions: 'Vous avez utilisé vos {{limit}} questions gratuites du jour. Elles reviennent à minuit.',
    translations: 'Vous avez utilisé vos {{limit}} traductions gratuites du jour. Elles reviennent à minuit.',
    transcriptionLength:
      'Les transcriptions gratuites vont jusqu’à {{limit}} minutes. Pro transcrit tout l’enregistrement.',
    none: 'Posez vos questions, traduisez et transcrivez sans limite. Tout reste sur ce téléphone.',
  },
  comparison: {
    free: 'Gratuit',
    pro: 'Pro',
    questions: 'Questions',
    translations: 'Traductions',
    transcriptLength: 'Transcription',
    perDay: '{{limit}} par jour',
    noLimit: 'Illimité',
    row: '{{feature}}. Gratuit\u00a0: {{limit}}. Pro\u00a0: illimité.',
  },
  passes: { month: '1 mois', year: '1 an' },
  buy: { month: 'Acheter le pass 1 mois', year: 'Acheter le pass 1 an' },
  until: 'Jusqu’au {{date}}',
  noRenewal: 'Paiement unique. Aucun prélèvement automatique.',
  noRenewalWithPrice: 'Paiement unique de {{price}}. Aucun prélèvement automatique.',
  pending: {
    title: 'Paiement en attente',
    message: 'Pro sera activé dès que la boutique aura confirmé l’achat. Vous pouvez quitter cette page.',
  },
  active: {
    title: 'Pro est actif',
    message: 'Aucune limite jusqu’au {{date}}. Pas de renouvellement automatique.',
    extend: 'Prolonger',
  },
  expired: 'Votre pass a expiré le {{date}}. Tout ce que vous avez enregistré reste à vous.',
  permanent: {
    title: 'Pro est à vous pour toujours',
    message: 'Aucune limite, et plus rien à payer. Merci de votre soutien de la première heure.',
    familyMessage: 'Un membre de votre famille partage Pro avec vous. Vous n’avez aucune limite.',
  },
};

export const paywallFailures: Translation<typeof en.paywallFailures, 'fr'> = {
  store_unreachable: 'La boutique est injoignable. Vérifiez votre connexion et réessayez.',
  purchase_refused: 'La boutique n’a pas finalisé l’achat. Rien n’a changé.',
  nothing_to_restore: 'Aucun achat actif sur ce compte de la boutique.',
};
