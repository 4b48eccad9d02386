import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePageRangesWithoutText } from '../../../state/queries/knowledge';
import { Notice } from '../../../ui/Notice';

const MAX_LISTED_RANGE_COUNT = 8;

export function PagesWithoutTextNotice({ sourceId }: { sourceId: string }) {
  const { t } = useTranslation();
  const { data: ranges } = usePageRangesWithoutText(sourceId);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!ranges?.length || isDismissed) return null;

  const count = ranges.reduce((sum, { first, last }) => sum + last - first + 1, 0);
  const pages = ranges
    .slice(0, MAX_LISTED_RANGE_COUNT)
    .map(({ first, last }) => (first === last ? first : `${first}–${last}`))
    .join(', ');
  const message =
    ranges.length > MAX_LISTED_RANGE_COUNT
      ? t('knowledge.notices.manyPagesWithoutText', { total: count, pages })
      : t('knowledge.notices.pagesWithoutText', { count, pages });
  return <Notice tone="warning" message={message} onDismiss={() => setIsDismissed(true)} />;
}
