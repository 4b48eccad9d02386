import { useTranslation } from 'react-i18next';

import { SourceKindTile } from '../../../components/SourceKindTile';
import type { SourceSummary } from '../../../core/knowledge/sourceQueries';
import { Badge } from '../../../ui/Badge';
import type { GroupedRowProps } from '../../../ui/GroupedRow';
import { ListRow } from '../../../ui/ListRow';
import { useCategoryNameById } from '../useCategoryNameById';
import { SelectionMark } from './SelectionMark';
import { useSourceSubtitle } from './useSourceSubtitle';

type SourceRowProps = Pick<GroupedRowProps, 'isFirst' | 'isLast' | 'onPress' | 'onLongPress'> & {
  source: SourceSummary;
  /** Defined while the list is in selection mode. */
  isSelected?: boolean;
  /** Names the source's kind in place of its category. */
  isInCategoryList?: boolean;
};

function StatusBadge({ source }: { source: SourceSummary }) {
  const { t } = useTranslation();
  if (source.indexStatus === 'pending') return <Badge tone="info" label={t('knowledge.badges.indexing')} />;
  if (source.textStatus === 'link_only') return <Badge label={t('knowledge.badges.link')} />;
  const isUnreadable = source.textStatus === 'none' && source.kind === 'pdf';
  return isUnreadable ? <Badge tone="warning" label={t('knowledge.badges.noText')} /> : null;
}

export function SourceRow({ source, isSelected, isInCategoryList, ...rowProps }: SourceRowProps) {
  const { t } = useTranslation();
  const categoryName = useCategoryNameById(source.categoryId);
  const formatSubtitle = useSourceSubtitle();
  const isSelectable = isSelected !== undefined;

  return (
    <ListRow
      {...rowProps}
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      leading={<SourceKindTile kind={source.kind} />}
      title={source.title}
      subtitle={formatSubtitle(source, isInCategoryList ? t(`knowledge.kinds.${source.kind}`) : categoryName)}
      trailing={isSelectable ? <SelectionMark isSelected={isSelected} /> : <StatusBadge source={source} />}
    />
  );
}
