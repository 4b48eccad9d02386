import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SourceKindTile } from '../../../components/SourceKindTile';
import type { SourceSummary } from '../../../core/knowledge/sourceQueries';
import type { SourceMatch } from '../../../core/search/searchSources';
import { findMatchRanges } from '../../../core/text/findMatchRanges';
import { useAppNavigation } from '../../../state/routes';
import { GroupedRow } from '../../../ui/GroupedRow';
import { MarkedText } from '../../../ui/MarkedText';
import type { RowPosition } from '../../../ui/rowPosition';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { SelectionMark } from '../list/SelectionMark';
import type { SourceSelection } from '../list/useSourceSelection';
import { useCategoryNameById } from '../useCategoryNameById';

type SearchResultRowProps = RowPosition & {
  source: SourceSummary;
  match: SourceMatch;
  query: string;
  selection: SourceSelection;
};

export function SearchResultRow({ source, match, query, selection, ...position }: SearchResultRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const categoryName = useCategoryNameById(source.categoryId);
  const { sourceId, startOffset, endOffset } = match;
  const pageNumber = match.pageNumber ?? undefined;
  const location = pageNumber ? t('knowledge.page', { pageNumber }) : t(`knowledge.kinds.${source.kind}`);
  const isSelected = selection.selectedIds?.includes(sourceId);
  const toggleSource = () => selection.toggleSource(sourceId);
  const openMatch = () =>
    navigation.navigate('SourceDetail', { sourceId, pageNumber, startOffset, endOffset });

  return (
    <GroupedRow
      {...position}
      role={selection.isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={selection.isSelecting ? toggleSource : openMatch}
      onLongPress={toggleSource}
    >
      <View style={styles.row}>
        <SourceKindTile kind={source.kind} />
        <View style={styles.texts}>
          <MarkedText
            weight="semibold"
            numberOfLines={2}
            text={source.title}
            ranges={findMatchRanges(source.title, query)}
          />
          {match.snippet !== '' && (
            <MarkedText
              variant="secondary"
              color="secondaryText"
              numberOfLines={3}
              text={match.snippet}
              ranges={match.matchRanges}
            />
          )}
          <Text variant="caption" color="secondaryText">
            {[categoryName, location].join(' · ')}
          </Text>
        </View>
        {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      </View>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
