import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecordingSearchResult } from '../../../core/recordings/search/searchRecordings';
import { formatTimestamp } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../state/routes';
import { useFormatters } from '../../../state/useFormatters';
import { Badge } from '../../../ui/Badge';
import { GroupedRow } from '../../../ui/GroupedRow';
import { MarkedText } from '../../../ui/MarkedText';
import type { RowPosition } from '../../../ui/rowPosition';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { RecordingHeading } from './RecordingHeading';

interface SearchResultRowProps extends RowPosition {
  result: RecordingSearchResult;
  query: string;
}

export function SearchResultRow({ result, query, ...position }: SearchResultRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const day = useFormatters().formatDay(result.createdAt);
  const { recordingId, firstMatch } = result;
  const routeParams = firstMatch ? { recordingId, startMs: firstMatch.startMs, query } : { recordingId };
  return (
    <GroupedRow
      {...position}
      style={styles.row}
      onPress={() => navigation.navigate('Workspace', routeParams)}
    >
      <RecordingHeading
        title={result.title}
        durationMs={result.durationMs}
        matchRanges={result.titleMatchRanges}
      />
      {firstMatch && (
        <MarkedText
          text={firstMatch.snippet}
          ranges={firstMatch.matchRanges}
          variant="secondary"
          color="secondaryText"
          numberOfLines={3}
        />
      )}
      <View style={styles.details}>
        {firstMatch && <Badge label={formatTimestamp(firstMatch.startMs)} tone="accent" icon={Play} />}
        <Text variant="caption" color="secondaryText">
          {firstMatch
            ? t('recordings.search.matchCount', { day, count: result.matchingParagraphCount })
            : day}
        </Text>
      </View>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: 14 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
});
