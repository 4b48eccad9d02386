import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TextRange } from '../../../core/text/TextRange';
import { useExcerpt } from '../../../state/queries/knowledge';
import { Card } from '../../../ui/Card';
import { MarkedText } from '../../../ui/MarkedText';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/tokens';
import { useIsShortScreen } from '../../../ui/useIsShortScreen';

interface CitedPassageCardProps {
  sourceId: string;
  pageNumber: number;
  range: TextRange;
  onPress: () => void;
}

/** Shows the passage beside its page, because the native viewers cannot mark text. */
export function CitedPassageCard({ sourceId, pageNumber, range, onPress }: CitedPassageCardProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { data: excerpt } = useExcerpt(sourceId, range);
  if (!excerpt) return null;

  return (
    <Card variant="outline" onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="caption" weight="semibold" color="secondaryText">
          {t('knowledge.detail.citedPassage', { pageNumber })}
        </Text>
        <Text variant="caption" weight="semibold" color="accent">
          {t('knowledge.detail.showInText')}
        </Text>
      </View>
      <MarkedText
        variant="secondary"
        numberOfLines={isShortScreen ? 1 : 3}
        text={excerpt.text}
        ranges={[excerpt.range]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
