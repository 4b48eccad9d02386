import type { Translation } from '../../Catalog';
import type * as en from '../en/chat';

export const chat: Translation<typeof en.chat, 'es'> = {
  title: 'Chat',
  newChat: 'Nuevo chat',
  empty: {
    title: 'Pregunta a tus fuentes',
    message:
      'Las respuestas salen de tus fuentes e indican la página o el segundo. Nada sale de este teléfono.',
    action: 'Hacer una pregunta',
  },
  thread: {
    subtitle: '{{day}} · {{scope}}',
    options: 'Opciones de {{title}}',
    renameTitle: 'Renombrar chat',
    deleteTitle: '¿Eliminar este chat?',
    deleteMessage: 'Se eliminarán «{{title}}» y sus respuestas. Tus fuentes no cambian.',
    delete: 'Eliminar chat',
  },
  start: {
    title: '¿Qué quieres saber?',
    allMessage: 'Las respuestas salen de tus fuentes e indican dónde se encontraron.',
    limitToCategory: 'Solo {{category}}',
    scopedMessage: 'Las respuestas salen solo de «{{scope}}».',
    noSourcesTitle: 'Aún no hay fuentes aquí',
    noSourcesMessage: 'Añade un PDF, una nota o una grabación transcrita y haz tus preguntas.',
    addSource: 'Ir a Fuentes',
    summarizeThis: 'Resume esta fuente',
    summarizeTitle: 'Resume «{{title}}»',
    askTopic: '¿Qué dice esta fuente sobre «{{topic}}»?',
    askTopicInAll: '¿Qué dicen mis fuentes sobre «{{topic}}»?',
  },
  composer: {
    placeholder: 'Pregunta a tus fuentes',
    webPlaceholder: 'Busca en tu navegador',
    send: 'Enviar',
    openBrowser: 'Buscar en el navegador',
    searchWeb: 'Buscar en web',
  },
  scope: {
    title: 'Preguntar sobre',
    change: 'Preguntar sobre: {{scope}}',
    startsNewChat: 'Si eliges otra opción, empieza un chat nuevo.',
    all: 'Todas las fuentes',
    categories: 'Categorías',
    sources: 'Una fuente',
    search: 'Buscar fuentes',
    noResults: 'Ninguna fuente coincide.',
    deletedCategory: 'Categoría eliminada',
    deletedSource: 'Fuente eliminada',
  },
  progress: {
    searching: 'Buscando en tus fuentes…',
    reading_one: 'Leyendo {{count, number}} fragmento…',
    reading_many: 'Leyendo {{count, number}} de fragmentos…',
    reading_other: 'Leyendo {{count, number}} fragmentos…',
    thinking: 'Preparando una respuesta…',
    writing: 'Escribiendo…',
    section: 'Resumiendo la parte {{number}} de {{total}}…',
  },
  answer: {
    ready: 'Respuesta lista',
    uncited: 'Esta respuesta no cita ninguna de tus fuentes y puede ser incorrecta.',
    truncated: 'La respuesta alcanzó su longitud máxima. Haz una pregunta más concreta para ver el resto.',
    stopped: 'Detuviste esta respuesta.',
    interrupted: 'La app se cerró antes de terminar esta respuesta.',
    failed: 'No se pudo terminar esta respuesta. No cuenta para tu límite diario.',
    sourceTooLong:
      'Esta fuente es demasiado larga para resumirla en un teléfono. Pregunta por uno de sus temas.',
    nothingFound: 'Tu base de conocimiento no tiene nada sobre este tema.',
    nothingFoundInScope: 'No hay nada sobre este tema en «{{scope}}».',
    closestPassages: 'Fragmentos más cercanos',
    answerAnyway: 'Responder igualmente',
    askAgain: 'Volver a preguntar',
    copy: 'Copiar respuesta',
    share: 'Compartir respuesta',
    saveAsNote: 'Guardar como nota',
    savedAsNote: 'Guardada como nota en «{{category}}»',
    openNote: 'Abrir',
  },
  citation: {
    marker: 'Cita {{number}}',
    page: 'pág. {{pageNumber}}',
    titleWithLocation: '{{title}}, {{location}}',
    label: 'Fuente {{number}}: {{source}}',
    showAll: 'Ver los {{total}} fragmentos',
  },
  quota: {
    title: 'No quedan preguntas gratis hoy',
    message: 'Tendrás {{limit}} más a medianoche.',
    action: 'Ver Pro',
  },
};

export const chatFailures: Translation<typeof en.chatFailures, 'es'> = {
  question_empty: 'Escribe primero una pregunta.',
  question_too_long:
    'Una pregunta puede tener hasta 1000 caracteres. Añade los textos más largos como fuente y pregunta sobre ellos.',
  answer_in_progress: 'Espera a la respuesta actual o detenla.',
  scope_deleted:
    'Se eliminó aquello de lo que trataba este chat. Elige otras fuentes para empezar uno nuevo.',
  thread_deleted: 'Este chat se eliminó.',
  thread_title_invalid: 'Escribe un título de hasta 80 caracteres.',
};
