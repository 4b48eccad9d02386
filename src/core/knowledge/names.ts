import { toSingleLine, truncateText } from '../text/normalizeText';
import { MAX_TITLE_LENGTH } from './limits';

const DERIVED_TITLE_LENGTH = 80;
/** Digits alone, as in "Meeting 12.03.2026", are part of the name. */
const FILE_EXTENSION = /(?<=\S)\.3?[a-z][a-z\d]{0,7}$/i;

/** Equal for names that differ only in case. Upper-casing first unifies ß with ss, and ς with σ. */
export function getNameKey(name: string): string {
  return toSingleLine(name).normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
}

export function normalizeTitle(title: string): string {
  return truncateText(title, MAX_TITLE_LENGTH);
}

/** Returns the first line of `body`, without Markdown heading marks or a URL scheme. */
export function deriveTitleFromBody(body: string): string {
  const firstLine = /\S[^\n]{0,400}/u.exec(body)?.[0] ?? '';
  const title = firstLine.replace(/^(#+\s+|https?:\/\/(www\.)?)(?=\S)/, '');
  return truncateText(title, DERIVED_TITLE_LENGTH);
}

export function deriveTitleFromFileName(fileName: string): string {
  return normalizeTitle(fileName.replace(FILE_EXTENSION, ''));
}
