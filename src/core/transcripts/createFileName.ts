/** 60 code points take at most 240 bytes, so an extension still fits in a 255-byte name. */
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = 'recording';

/** Turns a user's title into a file name that iOS, Android, Windows and macOS accept. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = title.replace(/[\\/:*?"<>|%#\p{Cc}\p{Cf}\s]+/gu, ' ').replace(/^[. ]+/, '');
  const baseName = Array.from(safeTitle)
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
