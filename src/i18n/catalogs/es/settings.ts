import type { Translation } from '../../Catalog';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings, 'es'> = {
  pro: {
    title: 'Pro',
    free: 'Plan gratis. Descubre Pro.',
    timed: 'Activo hasta el {{date}}',
    expired: 'Terminó el {{date}}',
    permanent: 'Tuyo para siempre',
    familyShared: 'Compartido por tu familia',
    restore: 'Restaurar compras',
  },
  sections: { app: 'App', data: 'Tus datos', about: 'Información' },
  language: { title: 'Idioma', system: 'Del sistema' },
  appearance: { title: 'Aspecto', system: 'Del sistema', light: 'Claro', dark: 'Oscuro' },
  models: { title: 'Modelos', ready: 'Listos', notReady: 'Sin configurar' },
  version: 'Versión {{version}}',
  lock: {
    title: 'Bloquear la app',
    subtitle: 'Pedir tu rostro, huella o código',
    prompt: 'Desbloquea tu biblioteca',
    lockedTitle: 'Tu biblioteca está bloqueada',
    lockedMessage: 'Desbloquéala con tu rostro, huella o código.',
    unlock: 'Desbloquear',
  },
  erase: {
    title: 'Borrar todo',
    question: '¿Borrar todo?',
    message:
      'Se eliminarán todas las fuentes, grabaciones, chats y traducciones de este teléfono. No se puede deshacer. Pro, tus ajustes y los modelos se conservan.',
    backUpFirst: 'Crear antes una copia',
    done: 'Se borró todo.',
  },
  storage: {
    title: 'Almacenamiento',
    used: 'Usado por esta app',
    free: 'Espacio libre en este teléfono: {{size}}',
    recordings: 'Grabaciones',
    documents: 'PDF e imágenes',
    database: 'Texto e índice de búsqueda',
    models: 'Modelos',
  },
  backup: {
    title: 'Copia de seguridad',
    intro:
      'Tu biblioteca solo existe en este teléfono y no se incluye en su copia en la nube. Una copia de seguridad es un solo archivo que lo contiene todo. Guárdala fuera de este teléfono.',
    never: 'Aún no hay copias',
    last: 'Última copia: {{date}}',
    contents: 'Fuentes, grabaciones, chats y traducciones',
    create: 'Crear copia ahora',
    restore: 'Restaurar una copia',
    notEncrypted: 'El archivo no está cifrado. Quien lo tenga podrá leer tus fuentes y transcripciones.',
    progress: { backup: 'Creando la copia', restore: 'Comprobando la copia' },
    keepOpen: 'Mantén la app abierta hasta que termine.',
    saved: 'Guardada como {{fileName}}',
    confirmTitle: '¿Reemplazar tu biblioteca?',
    confirmMessage: 'Esta copia del {{date}} reemplazará todo lo que hay ahora en este teléfono.',
    sourceCount: 'Fuentes',
    recordingCount: 'Grabaciones',
    confirm: 'Reemplazar con esta copia',
    restored: 'Se restauró tu biblioteca.',
    reminder: 'Gran parte de tu biblioteca solo está en este teléfono.',
  },
  privacy: {
    title: 'Privacidad',
    intro: 'No recopilamos nada sobre ti. Sin cuenta, sin rastreo y sin publicidad.',
    device: {
      title: 'Todo se queda en este teléfono',
      text: 'Las grabaciones, transcripciones, fuentes, preguntas y traducciones se crean y se guardan aquí. Solo salen si las compartes o haces una copia de seguridad.',
    },
    network: {
      title: 'Cuándo se usa internet',
      text: 'Los modelos se descargan una vez de nuestro servidor, que no guarda registros. Los enlaces y «Buscar en web» se abren en tu navegador.',
    },
    purchases: {
      title: 'Compras',
      text: 'Tu tienda de apps gestiona el pago e indica a la app qué pases tienes. Nunca vemos tus datos de pago.',
    },
    backups: {
      title: 'Sin copia en la nube',
      text: 'Tu biblioteca no se incluye en la copia en la nube del teléfono. Si pierdes el teléfono o eliminas la app, solo podrás recuperarla con tu propia copia de seguridad.',
    },
  },
  licences: 'Licencias',
};

export const settingsFailures: Translation<typeof en.settingsFailures, 'es'> = {
  backup_busy: 'Espera a que termine la copia o la restauración.',
  backup_while_recording: 'Detén primero la grabación.',
  backup_library_changed: 'Tu biblioteca cambió durante la copia. Inténtalo de nuevo.',
  backup_unrecognized: 'Este archivo no es una copia de seguridad de esta app. No se cambió nada.',
  backup_damaged: 'Esta copia está dañada o incompleta. No se cambió nada.',
  backup_newer:
    'Esta copia es de una versión más reciente de la app. Actualízala para restaurarla. No se cambió nada.',
  screen_lock_missing: 'Configura primero un código en este teléfono.',
};
