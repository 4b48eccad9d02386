import { MAX_TITLE_LENGTH } from './limits';

const DERIVED_TITLE_LENGTH = 80;

/** Collapses whitespace and control characters to single spaces. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Equal for names that differ only in case. Upper-casing first unifies ß with ss, and ς with σ. */
export function getNameKey(name: string): string {
  return normalizeName(name).normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
}

export function shortenTitle(title: string, maxLength = MAX_TITLE_LENGTH): string {
  const name = normalizeName(title);
  if (name.length <= maxLength) return name;
  const head = name.slice(0, maxLength - 1).replace(/\p{Cs}$/u, '');
  return `${head.replace(/ \S{0,20}$/, '')}…`;
}

/** Returns the first line of `body`, without Markdown heading marks or a URL scheme. */
export function deriveTitleFromBody(body: string): string {
  const firstLine = /\S[^\n]{0,400}/u.exec(body)?.[0] ?? '';
  const title = firstLine.replace(/^(#+\s+|https?:\/\/(www\.)?)(?=\S)/, '');
  return shortenTitle(title, DERIVED_TITLE_LENGTH);
}

export function deriveTitleFromFileName(fileName: string): string {
  return shortenTitle(fileName.replace(/(?<=\S)\.[a-z][a-z\d]{0,7}$/i, ''));
}
