import type { Translation } from '../../Catalog';
import type * as en from '../en/models';

export const models: Translation<typeof en.models, 'es'> = {
  welcome: {
    title: 'Guarda lo que oyes y lees',
    privacy: 'Todo se queda en este teléfono. Sin cuenta y sin copia en la nube.',
    record: {
      title: 'Graba y transcribe',
      message: 'Convierte clases y reuniones en texto que puedes escuchar, corregir y citar.',
    },
    ask: {
      title: 'Pregunta a tus fuentes',
      message: 'Las respuestas indican la página o el segundo de donde salen.',
    },
    translate: { title: 'Traduce cara a cara', message: 'Por texto o por voz, incluso sin conexión.' },
    backup: {
      title: 'Guarda tu propia copia',
      message: 'Crea una copia de seguridad desde Ajustes cuando quieras.',
    },
    later: 'Más tarde',
  },
  setUp: 'Configurar modelos',
  introduction:
    'Descárgalos una vez. Después, las transcripciones, respuestas y traducciones se hacen en este teléfono, incluso sin conexión.',
  sets: {
    speech: {
      name: 'Voz',
      purpose: 'Transcripciones',
      needed: 'Descarga el modelo de voz para convertir audio en texto.',
      deleteMessage:
        'No podrás transcribir hasta que vuelvas a descargarlo. Tus transcripciones se conservan.',
    },
    language: {
      name: 'Lenguaje',
      purpose: 'Chat, destacados, traducción',
      needed: 'Descarga el modelo de lenguaje para obtener respuestas, destacados y traducciones.',
      deleteMessage:
        'El chat, los destacados, la traducción y el texto en imágenes no funcionarán hasta que vuelvas a descargarlo. Tu contenido se conserva.',
    },
    imageText: {
      name: 'Texto en imágenes',
      purpose: 'Fotos y diapositivas',
      needed: 'Descarga un modelo más para leer el texto de fotos y diapositivas.',
      deleteMessage:
        'No se leerán imágenes nuevas hasta que vuelvas a descargarlo. El texto ya leído se conserva.',
    },
  },
  purposeAndSize: '{{purpose}} · {{size}}',
  optional: 'Opcional',
  needsLanguage: 'También requiere Lenguaje',
  unsupported: 'Requiere un teléfono con 6\u00a0GB de memoria o más',
  ready: 'Listo',
  readyAnnouncement: 'El modelo «{{name}}» está listo',
  progress: '{{stored}} de {{total}}',
  progressLabel: 'Descarga de {{name}}',
  status: {
    paused: 'En pausa',
    queued: 'En espera',
    transferring: 'Descargando',
    verifying: 'Comprobando el archivo',
    stalled: 'Detenida',
    storageFull: 'Detenida',
    offline: 'Sin conexión',
    waitingForWifi: 'Esperando Wi-Fi',
  },
  actions: {
    download: 'Descargar {{name}}',
    pause: 'Pausar {{name}}',
    resume: 'Reanudar {{name}}',
    delete: 'Eliminar {{name}}',
    downloadAll: 'Descargar {{size}}',
    downloadAgain: 'Volver a descargar',
    continueWhileDownloading: 'Continuar mientras se descarga',
  },
  notices: {
    offline: 'La descarga continuará cuando vuelvas a tener conexión.',
    waitingForWifi: 'La descarga continuará cuando tengas Wi-Fi.',
    stalled: 'El servidor dejó de responder. Lo ya descargado se conserva.',
    corrupt: 'El archivo llegó dañado y se eliminó.',
    storageTitle: 'No hay espacio suficiente',
    storage: 'Libera {{size}} en este teléfono e inténtalo de nuevo.',
  },
  cellular: {
    title: '¿Descargar con datos móviles?',
    message: 'Esta descarga ocupa {{size}}. Tu operador podría cobrarte por ella.',
    allow: 'Usar datos móviles',
    wait: 'Esperar al Wi-Fi',
  },
  deletion: { title: '¿Eliminar el modelo «{{name}}»?', confirm: 'Eliminar y liberar {{size}}' },
  storage: { title: 'Almacenamiento', models: 'Modelos: {{size}}', free: 'Libre: {{size}}' },
  prompt: { downloadingTitle: 'Descargando modelos', downloadingMessage: '{{name}} · {{percent}}' },
};

export const modelsFailures: Translation<typeof en.modelsFailures, 'es'> = {};
