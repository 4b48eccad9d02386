import FileText from 'lucide-react-native/icons/file-text';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/tokens';
import { formatLocation } from './formatCitation';

interface PassageCardProps {
  leading: ReactNode;
  title: string;
  /** Empty for a deleted source. */
  excerpt: string;
  excerptLineCount: number;
  pageNumber: number | null;
  startMs: number | null;
  isPlayable?: boolean;
  label?: string;
  onPress?: () => void;
}

export function PassageCard(props: PassageCardProps) {
  const { leading, title, excerpt, excerptLineCount, startMs, isPlayable, label, onPress } = props;
  const { t } = useTranslation();
  const location = excerpt && formatLocation(t, props);
  const timeBadge = isPlayable ? ({ tone: 'accent', icon: Play } as const) : {};

  return (
    <Card variant="outline" aria-label={label} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        {leading}
        <Text
          variant="secondary"
          weight="semibold"
          color={excerpt ? 'text' : 'secondaryText'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {location ? (
          <Badge label={location} {...(startMs === null ? { tone: 'info', icon: FileText } : timeBadge)} />
        ) : null}
      </View>
      {excerpt ? (
        <Text variant="secondary" color="secondaryText" numberOfLines={excerptLineCount}>
          {excerpt.replace(/\s+/g, ' ')}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.md, borderRadius: radii.button },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 22 },
  title: { flex: 1 },
});
