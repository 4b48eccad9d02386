import { useTranslation } from 'react-i18next';

import type { SourceSummary } from '../../../core/knowledge/sourceQueries';
import { useFormatters } from '../../../state/useFormatters';

/** Returns a function that joins `heading` with a source's extent and date: `Thesis · 18 pages · Yesterday`. */
export function useSourceSubtitle(): (source: SourceSummary, heading: string | undefined) => string {
  const { t } = useTranslation();
  const { formatDay, formatDuration } = useFormatters();
  return ({ pageCount, durationMs, updatedAt }, heading) =>
    [
      heading,
      pageCount && t('knowledge.pageCount', { count: pageCount }),
      durationMs && formatDuration(durationMs),
      formatDay(updatedAt),
    ]
      .filter(Boolean)
      .join(' · ');
}
