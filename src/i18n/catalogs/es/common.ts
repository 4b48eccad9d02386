import type { Translation } from '../../Catalog';
import type * as en from '../en/common';

export const common: Translation<typeof en.common, 'es'> = {
  back: 'Atrás',
  cancel: 'Cancelar',
  clear: 'Borrar',
  clearSearch: 'Borrar búsqueda',
  close: 'Cerrar',
  continue: 'Continuar',
  copied: 'Copiado',
  copy: 'Copiar',
  delete: 'Eliminar',
  discard: 'Descartar',
  done: 'Listo',
  edit: 'Editar',
  loading: 'Cargando',
  moreOptions: 'Más opciones',
  noLanguageFound: 'Ningún idioma coincide.',
  openPhoneSettings: 'Abrir ajustes',
  playFrom: 'Reproducir desde {{time}}',
  rename: 'Renombrar',
  retry: 'Reintentar',
  save: 'Guardar',
  searchLanguages: 'Buscar idiomas',
  settings: 'Ajustes',
  share: 'Compartir',
  title: 'Título',
  stop: 'Detener',
  tabs: { knowledge: 'Fuentes', chat: 'Chat', recordings: 'Grabaciones', translate: 'Traducir' },
  time: {
    today: 'Hoy',
    yesterday: 'Ayer',
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    left: 'Falta aprox. {{duration}}',
    underMinuteLeft: 'Falta menos de un minuto',
  },
  size: { kilobytes: '{{size}}\u00a0KB', megabytes: '{{size}}\u00a0MB', gigabytes: '{{size}}\u00a0GB' },
  unsavedChanges: {
    title: '¿Guardar los cambios?',
    message: 'Si sales sin guardar, perderás los cambios.',
    discard: 'Descartar cambios',
    keepEditing: 'Seguir editando',
  },
  loadError: {
    title: 'No se pudo cargar',
    message: 'Tu contenido sigue en este teléfono. Inténtalo de nuevo.',
  },
  startupError: {
    title: 'No se pudo abrir tu biblioteca',
    newerTitle: 'Actualiza la app',
    newerMessage:
      'Tu biblioteca se guardó con una versión más reciente de la app y está intacta. Actualiza la app para abrirla.',
  },
};

export const commonFailures: Translation<typeof en.commonFailures, 'es'> = {
  unexpected: 'Algo salió mal. Inténtalo de nuevo.',
  model_missing: 'Configura los modelos para usar esta función.',
  quota_exceeded: 'Alcanzaste el límite gratis de hoy.',
  insufficient_storage: 'No hay espacio suficiente. Libera un poco e inténtalo de nuevo.',
  needs_internet: 'Requiere internet.',
  unsupported_file: 'No se puede abrir este archivo.',
  microphone_denied: 'El acceso al micrófono está desactivado. Permítelo en los ajustes.',
};
