import { StyleSheet, View } from 'react-native';

import type { TextRange } from '../../../core/text/TextRange';
import { formatTimestamp } from '../../../i18n/formatters';
import { MarkedText } from '../../../ui/MarkedText';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

interface RecordingHeadingProps {
  title: string;
  durationMs: number;
  matchRanges?: readonly TextRange[];
}

export function RecordingHeading({ title, durationMs, matchRanges = [] }: RecordingHeadingProps) {
  return (
    <View style={styles.heading}>
      <MarkedText
        text={title}
        ranges={matchRanges}
        weight="semibold"
        numberOfLines={2}
        style={styles.title}
      />
      <Text variant="secondary" color="secondaryText" tabular>
        {formatTimestamp(durationMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
});
