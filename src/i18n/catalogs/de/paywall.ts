import type { Translation } from '../../Catalog';
import type * as en from '../en/paywall';

export const paywall: Translation<typeof en.paywall, 'de'> = {
  quotaLeft: 'Heute noch {{remaining}} von {{limit}}',
  restore: 'Wiederherstellen',
  restored: 'Deine Käufe wurden wiederhergestellt.',
  title: 'Weiter mit Pro',
  reasons: {
    chatQuestions: 'Du hast deine {{limit}} Gratisfragen für heute verbraucht. Um Mitternacht gibt es neue.',
    translations:
      'Du hast deine {{limit}} Gratisübersetzungen für heute verbraucht. Um Mitternacht gibt es neue.',
    transcriptionLength:
      'Gratis sind Transkripte bis {{limit}} Minuten. Pro transkribiert die ganze Aufnahme.',
    none: 'Fragen, übersetzen und transkribieren ohne Limit. Alles bleibt weiter auf diesem Gerät.',
  },
  comparison: {
    free: 'Gratis',
    pro: 'Pro',
    questions: 'Fragen',
    translations: 'Übersetzungen',
    transcriptLength: 'Transkriptlänge',
    perDay: '{{limit}} pro Tag',
    noLimit: 'Kein Limit',
    row: '{{feature}}. Gratis: {{limit}}. Pro: kein Limit.',
  },
  passes: { month: '1 Monat', year: '1 Jahr' },
  buy: { month: 'Monatspass kaufen', year: 'Jahrespass kaufen' },
  until: 'Bis {{date}}',
  noRenewal: 'Einmalzahlung. Keine automatischen Abbuchungen.',
  noRenewalWithPrice: 'Einmalig {{price}}. Keine automatischen Abbuchungen.',
  pending: {
    title: 'Zahlung ausstehend',
    message: 'Pro startet, sobald der Store deinen Kauf bestätigt. Du kannst diese Seite verlassen.',
  },
  active: {
    title: 'Pro ist aktiv',
    message: 'Bis {{date}} hast du keine Limits. Der Pass verlängert sich nicht automatisch.',
    extend: 'Verlängern',
  },
  expired: 'Dein Pass ist am {{date}} abgelaufen. Alles Gespeicherte bleibt dir erhalten.',
  permanent: {
    title: 'Pro gehört dir für immer',
    message: 'Du hast keine Limits und zahlst nichts mehr. Danke für deine frühe Unterstützung.',
    familyMessage: 'Jemand aus deiner Familie teilt Pro mit dir. Du hast keine Limits.',
  },
};

export const paywallFailures: Translation<typeof en.paywallFailures, 'de'> = {
  store_unreachable: 'Der Store ist nicht erreichbar. Prüfe deine Verbindung und versuch es erneut.',
  purchase_refused: 'Der Store hat den Kauf nicht abgeschlossen. Es hat sich nichts geändert.',
  nothing_to_restore: 'In diesem Store-Konto gibt es keinen aktiven Kauf.',
};
