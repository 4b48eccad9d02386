import type { TFunction } from 'i18next';

import type { Citation, Turn } from '../../../core/chat/Turn';
import { formatTimestamp } from '../../../i18n/formatters';

type Location = Pick<Citation, 'pageNumber' | 'startMs'>;

/** `12:41` or `p. 7`. Null for a source that has neither times nor pages. */
export function formatLocation(t: TFunction, { pageNumber, startMs }: Location): string | null {
  if (startMs !== null) return formatTimestamp(startMs);
  return pageNumber === null ? null : t('chat.citation.page', { pageNumber });
}

export function formatCitation(t: TFunction, citation: Citation): string {
  if (!citation.source) return t('chat.scope.deletedSource');
  const { title } = citation.source;
  const location = formatLocation(t, citation);
  return location === null ? title : t('chat.citation.titleWithLocation', { title, location });
}

/** The answer followed by its references, for the clipboard, the share sheet and notes. */
export function formatAnswer(t: TFunction, { answer, citations }: Turn): string {
  const references = citations.map((citation) => `[${citation.number}] ${formatCitation(t, citation)}`);
  return `${answer}\n\n${references.join('\n')}`.trim();
}
