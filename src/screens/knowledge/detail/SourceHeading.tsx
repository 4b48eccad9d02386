import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Source } from '../../../core/knowledge/sourceQueries';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useSourceSubtitle } from '../list/useSourceSubtitle';

export function SourceHeading({ source }: { source: Source }) {
  const { t } = useTranslation();
  const formatSubtitle = useSourceSubtitle();
  return (
    <View style={styles.heading}>
      <Text heading variant="title">
        {source.title}
      </Text>
      <Text variant="secondary" color="secondaryText">
        {formatSubtitle(source, t(`knowledge.kinds.${source.kind}`))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
