import type { Translation } from '../../Catalog';
import type * as en from '../en/translate';

export const translate: Translation<typeof en.translate, 'es'> = {
  title: 'Traducir',
  modes: { text: 'Texto', voice: 'Voz' },
  accuracyNotice: 'Puede haber errores.',
  picker: {
    from: 'Idioma de origen',
    to: 'Idioma de destino',
    fromLabel: 'Idioma de origen: {{language}}',
    toLabel: 'Idioma de destino: {{language}}',
    swap: 'Intercambiar idiomas',
  },
  text: {
    label: 'Texto para traducir',
    placeholder: 'Escribe un texto',
    clear: 'Borrar texto',
    length: '{{length}} / {{limit}}',
    submit: 'Traducir',
    startNew: 'Nueva traducción',
  },
  result: {
    translating: 'Traduciendo…',
    speak: 'Leer en voz alta',
    stopSpeaking: 'Detener lectura',
    copy: 'Copiar traducción',
  },
  voice: {
    emptyTitle: 'Habla cara a cara',
    emptyMessage: 'Mantén pulsado tu botón, habla y suéltalo. La traducción se lee en voz alta.',
    screenReaderHint: 'Toca dos veces para empezar a hablar y otras dos para terminar.',
    toggle: 'Empezar o terminar de hablar',
    listening: 'Escuchando…',
    release: 'Suelta para traducir',
    secondsLeft_one: 'Queda {{count, number}} segundo',
    secondsLeft_many: 'Quedan {{count, number}} de segundos',
    secondsLeft_other: 'Quedan {{count, number}} segundos',
    recognizing: 'Transcribiendo…',
    voiceMissingTitle: 'Falta una voz sin conexión: {{language}}',
    voicesMissingTitle: 'Faltan voces sin conexión: {{from}}, {{to}}',
    voiceMissingMessage:
      'Descarga la voz en los ajustes de voz del teléfono, en Accesibilidad. El modo de texto funciona sin ella.',
    checkAgain: 'Volver a comprobar',
  },
  history: {
    title: 'Historial',
    pair: '{{from}} → {{to}}',
    details: '{{day}}, {{time}}',
    emptyTitle: 'Aún no hay traducciones',
    emptyMessage: 'Lo que traduces por texto o voz se guarda aquí, solo en este teléfono.',
    emptyAction: 'Traducir algo',
    showAll: 'Ver todo',
    showLess: 'Ver menos',
    delete: 'Eliminar traducción',
    deleteTitle: '¿Eliminar esta traducción?',
    deleteMessage: 'No se puede deshacer.',
    clear: 'Borrar historial',
    clearTitle: '¿Borrar el historial?',
    clearMessage: 'Se eliminarán todas las traducciones de este teléfono. No se puede deshacer.',
  },
};

export const translateFailures: Translation<typeof en.translateFailures, 'es'> = {
  translation_input_empty: 'Escribe un texto para traducir.',
  translation_input_too_long:
    'Este texto es demasiado largo para traducirlo de una vez. Acórtalo o tradúcelo por partes.',
  translation_in_progress: 'Espera a la traducción actual o detenla.',
  translation_stopped: 'Se detuvo antes de terminar.',
  translation_rejected: 'No se pudo traducir. Revisa los dos idiomas o exprésalo de otra forma.',
  translation_failed: 'No se pudo terminar la traducción. Inténtalo de nuevo.',
  utterance_too_short: 'Mantén pulsado el botón mientras hablas.',
  nothing_heard: 'No se oyó nada. Acércate al teléfono e inténtalo de nuevo.',
  recording_in_progress: 'Una grabación está usando el micrófono. Detenla para traducir por voz.',
  voice_missing: 'No hay voz sin conexión para este idioma. Descarga una en los ajustes de voz del teléfono.',
  speech_failed:
    'No se pudo leer en voz alta. Comprueba que la voz esté descargada en los ajustes de voz del teléfono.',
};
