/** Everything that a backup holds. A restore or an erase replaces this directory as a whole. */
export const LIBRARY_DIRECTORY = 'library';
export const CONTENT_DATABASE_PATH = `${LIBRARY_DIRECTORY}/content.db`;
export const RECORDINGS_DIRECTORY = `${LIBRARY_DIRECTORY}/recordings`;
export const SOURCES_DIRECTORY = `${LIBRARY_DIRECTORY}/sources`;

export const DEVICE_DATABASE_PATH = 'device/device.db';
export const MODELS_DIRECTORY = 'models';

/** Working copies. Start-up deletes this directory. */
export const TEMPORARY_DIRECTORY = 'temporary';
