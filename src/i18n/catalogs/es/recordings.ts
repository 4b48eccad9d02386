import type { Translation } from '../../Catalog';
import type * as en from '../en/recordings';

export const recordings: Translation<typeof en.recordings, 'es'> = {
  title: 'Grabaciones',
  record: 'Grabar',
  showRecorder: 'Grabadora',
  returnToRecorder: 'Abrir grabadora',
  importAudio: 'Importar audio',
  importVideo: 'Importar vídeo',
  open: 'Abrir grabación',
  freeLimit: 'Transcripción gratis: hasta {{minutes}} min cada una',
  empty: {
    title: 'Graba tu primera clase o reunión',
    message: 'O importa audio o vídeo. Todo se transcribe en este teléfono y se queda aquí.',
  },
  videoSource: {
    photoLibrary: 'Fotos',
    files: 'Archivos',
    message: 'Solo se guarda el sonido. Tu vídeo no cambia.',
  },
  status: {
    preparing: 'Preparando audio',
    none: 'Sin transcribir',
    queued: 'Transcripción en espera',
    running: 'Transcribiendo',
    runningPercent: 'Transcribiendo · {{percent}}',
    done: 'Transcrita',
    noSpeech: 'No se detectó voz',
    failed: 'Error al transcribir',
    tooLong: 'Requiere Pro',
    added: 'En tus fuentes',
  },
  origin: {
    imported_audio: '{{time}} · Importada',
    imported_video: '{{time}} · De un vídeo',
    shared: '{{time}} · Compartida',
  },
  search: {
    placeholder: 'Busca lo que se dijo',
    resultCount_one: '{{count, number}} grabación',
    resultCount_many: '{{count, number}} de grabaciones',
    resultCount_other: '{{count, number}} grabaciones',
    limitedResults: 'Las primeras {{count, number}} grabaciones',
    matchCount_one: '{{day}} · {{count, number}} coincidencia',
    matchCount_many: '{{day}} · {{count, number}} de coincidencias',
    matchCount_other: '{{day}} · {{count, number}} coincidencias',
    noResultsTitle: 'Sin resultados',
    noResultsMessage:
      'La búsqueda incluye títulos y transcripciones. Prueba otra palabra o transcribe antes la grabación.',
  },
  imports: {
    title: 'Importaciones',
    waiting: 'En espera',
    copying: 'Copiando · {{percent}}',
    checking: 'Comprobando el audio',
    progress: 'Importando {{fileName}}',
    cancel: 'Cancelar la importación de {{fileName}}',
    dismiss: 'Ocultar {{fileName}}',
    imported_one: '{{count, number}} grabación importada',
    imported_many: '{{count, number}} de grabaciones importadas',
    imported_other: '{{count, number}} grabaciones importadas',
  },
  recovered: {
    title: 'Grabación recuperada',
    message: 'La app se cerró mientras grababa «{{title}}». Se guardó todo hasta ese momento.',
  },
  autoStop: {
    title: 'Grabación detenida y guardada',
    storage: 'Tu teléfono casi no tiene espacio. Libera un poco para seguir grabando.',
    duration_limit: 'Llegó al límite de {{hours}} horas. Puedes empezar otra.',
    system: 'Se detuvo desde fuera de la app. Se guardó todo lo grabado hasta ese momento.',
  },
  rename: { title: 'Renombrar grabación' },
  delete: {
    title: '¿Eliminar «{{title}}»?',
    message: 'Se eliminarán su audio, su transcripción y sus destacados. No se puede deshacer.',
    messageWithSource:
      'Se eliminarán su audio, su transcripción y sus destacados. Puedes conservar el texto en tu base de conocimiento, sin audio.',
    confirm: 'Eliminar grabación',
    keepSource: 'Eliminar y conservar el texto',
    deleteSource: 'Eliminar también el texto',
    deleted: 'Grabación eliminada',
  },
  recorder: {
    defaultTitle: '{{date}}, {{time}}',
    minimize: 'Minimizar',
    phase: { recording: 'Grabando', paused: 'En pausa', interrupted: 'Interrumpida' },
    renameLabel: 'Renombrar {{title}}',
    bookmark: 'Marcar',
    bookmarkAdded: 'Marcador añadido',
    bookmarkCount_one: '{{count, number}} marcador',
    bookmarkCount_many: '{{count, number}} de marcadores',
    bookmarkCount_other: '{{count, number}} marcadores',
    stop: 'Detener',
    pause: 'Pausar',
    resume: 'Reanudar',
    backgroundHint: 'Graba con la pantalla bloqueada',
    pausedHint: 'No se está grabando nada',
    interrupted: {
      title: 'Una llamada u otra app tomó el micrófono',
      message: 'Todo lo anterior está guardado. Toca Reanudar cuando quieras.',
    },
    silent: {
      title: 'No llega ningún sonido',
      message: 'Puede que una llamada u otra app esté usando el micrófono, o que esté silenciado.',
    },
    backgroundDenied: {
      title: 'Mantén la app abierta',
      message:
        'La grabación se pausa si sales o bloqueas la pantalla. Permite las notificaciones para que la próxima no se detenga.',
    },
    lowStorage: {
      title: 'Queda poco espacio',
      message_one: 'La grabación se detendrá y se guardará en aproximadamente {{count, number}} minuto.',
      message_many: 'La grabación se detendrá y se guardará en unos {{count, number}} de minutos.',
      message_other: 'La grabación se detendrá y se guardará en unos {{count, number}} minutos.',
    },
    pastFreeLimit: {
      title: 'Más de {{minutes}} minutos',
      message: 'Graba todo el tiempo que quieras. Para transcribir esta grabación necesitarás Pro.',
    },
    discard: {
      title: '¿Descartar esta grabación?',
      message: 'Se eliminará todo lo grabado hasta ahora. No se puede deshacer.',
      confirm: 'Descartar grabación',
      cancel: 'Seguir grabando',
    },
    denied: {
      title: 'Permite el micrófono',
      message:
        'Activa el acceso al micrófono en los ajustes para grabar. Tus grabaciones nunca salen de este teléfono.',
    },
    startFailedTitle: 'No se pudo empezar a grabar',
  },
};

export const recordingsFailures: Translation<typeof en.recordingsFailures, 'es'> = {
  no_audio_track: 'Este vídeo no tiene sonido.',
  duration_limit_exceeded: 'Este archivo dura más de 10 horas. Divídelo e importa las partes.',
  microphone_unavailable:
    'El micrófono no está disponible. Si hay una llamada, termínala e inténtalo de nuevo.',
  nothing_recorded: 'No se grabó nada.',
  preparation_failed: 'No se pudo preparar este audio. Está guardado y se puede reproducir.',
  recording_not_found: 'Esta grabación se eliminó.',
  recording_title_empty: 'Escribe un título.',
};
