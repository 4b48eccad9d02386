interface TextPart {
  start: number;
  text: string;
  isLink: boolean;
}

// CJK punctuation ends a URL, because no space follows it in those scripts.
const LINK_PATTERN = /https?:\/\/[^\s<>"，。、；！？「」（）]+/gi;

function trimTrailingPunctuation(url: string): string {
  const punctuation = url.includes('(') ? /[.,;:!?'’”*\]]/ : /[.,;:!?'’”*\])]/;
  let end = url.length;
  while (punctuation.test(url.charAt(end - 1))) end -= 1;
  return url.slice(0, end);
}

/** Splits `text` into consecutive parts, each a web address or the text between two. */
export function splitAtLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let start = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    const url = trimTrailingPunctuation(match[0]);
    parts.push({ start, text: text.slice(start, match.index), isLink: false });
    parts.push({ start: match.index, text: url, isLink: true });
    start = match.index + url.length;
  }
  parts.push({ start, text: text.slice(start), isLink: false });
  return parts.filter((part) => part.text !== '');
}

export function isWebUrl(text: string): boolean {
  return /^https?:\/\/\S+$/i.test(text);
}
