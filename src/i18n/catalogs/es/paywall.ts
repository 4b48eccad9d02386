import type { Translation } from '../../Catalog';
import type * as en from '../en/paywall';

export const paywall: Translation<typeof en.paywall, 'es'> = {
  quotaLeft: 'Quedan hoy: {{remaining}} de {{limit}}',
  restore: 'Restaurar',
  restored: 'Se restauraron tus compras.',
  title: 'Sigue con Pro',
  reasons: {
    chatQuestions: 'Ya usaste las {{limit}} preguntas gratis de hoy. Se renuevan a medianoche.',
    translations: 'Ya usaste las {{limit}} traducciones gratis de hoy. Se renuevan a medianoche.',
    transcriptionLength:
      'Las transcripciones gratis llegan hasta {{limit}} minutos. Pro transcribe toda la grabación.',
    none: 'Pregunta, traduce y transcribe sin límites. Todo sigue quedándose en este teléfono.',
  },
  comparison: {
    free: 'Gratis',
    pro: 'Pro',
    questions: 'Preguntas',
    translations: 'Traducciones',
    transcriptLength: 'Transcripción',
    perDay: '{{limit}} al día',
    noLimit: 'Sin límite',
    row: '{{feature}}. Gratis: {{limit}}. Pro: sin límite.',
  },
  passes: { month: '1 mes', year: '1 año' },
  buy: { month: 'Comprar pase de 1 mes', year: 'Comprar pase de 1 año' },
  until: 'Hasta el {{date}}',
  noRenewal: 'Pago único. Sin cargos automáticos.',
  noRenewalWithPrice: 'Pago único de {{price}}. Sin cargos automáticos.',
  pending: {
    title: 'Esperando el pago',
    message: 'Pro se activará en cuanto la tienda confirme tu compra. Puedes salir de esta pantalla.',
  },
  active: {
    title: 'Pro está activo',
    message: 'No tienes límites hasta el {{date}}. No se renueva automáticamente.',
    extend: 'Añadir más tiempo',
  },
  expired: 'Tu pase terminó el {{date}}. Todo lo que guardaste sigue siendo tuyo.',
  permanent: {
    title: 'Pro es tuyo para siempre',
    message: 'No tienes límites ni nada más que pagar. Gracias por apoyarnos desde el principio.',
    familyMessage: 'Alguien de tu familia comparte Pro contigo. No tienes límites.',
  },
};

export const paywallFailures: Translation<typeof en.paywallFailures, 'es'> = {
  store_unreachable: 'No se puede conectar con la tienda. Revisa tu conexión e inténtalo de nuevo.',
  purchase_refused: 'La tienda no completó la compra. No cambió nada.',
  nothing_to_restore: 'No hay compras activas en esta cuenta de la tienda.',
};
