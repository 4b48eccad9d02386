export interface TextRange {
  start: number;
  end: number;
}

// CJK punctuation ends a URL, because no space follows it in those scripts.
const LINK_PATTERN = /https?:\/\/[^\s<>"，。、；！？「」（）]+/gi;

function trimTrailingPunctuation(url: string): string {
  const closers = url.includes('(') ? /[.,;:!?'’”*\]]$/ : /[.,;:!?'’”*\])]$/;
  let end = url.length;
  while (closers.test(url.charAt(end - 1))) end -= 1;
  return url.slice(0, end);
}

export function findLinkRanges(text: string): TextRange[] {
  return Array.from(text.matchAll(LINK_PATTERN), (match) => ({
    start: match.index,
    end: match.index + trimTrailingPunctuation(match[0]).length,
  }));
}

export function isWebUrl(text: string): boolean {
  return /^https?:\/\/\S+$/i.test(text);
}
