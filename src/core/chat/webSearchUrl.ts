import { toSingleLine } from '../text/normalizeText';

const SEARCH_URL = 'https://duckduckgo.com/?q=';

// With the u flag this matches only unpaired surrogates, on which encodeURIComponent throws.
const UNPAIRED_SURROGATE = /[\ud800-\udfff]/gu;

export function createWebSearchUrl(query: string): string {
  return SEARCH_URL + encodeURIComponent(toSingleLine(query.replace(UNPAIRED_SURROGATE, '')));
}
