import Copy from 'lucide-react-native/icons/copy';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Highlight } from '../../../../core/highlights/HighlightService';
import { formatTimestamp } from '../../../../i18n/formatters';
import { Badge } from '../../../../ui/Badge';
import { Card } from '../../../../ui/Card';
import { IconButton } from '../../../../ui/IconButton';
import { Text } from '../../../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../../../ui/tokens';

interface HighlightCardProps {
  highlight: Highlight;
  onPlay: () => void;
  onCopy: () => void;
  onRemove: () => void;
}

export function HighlightCard({ highlight, onPlay, onCopy, onRemove }: HighlightCardProps) {
  const { t } = useTranslation();
  const { quote, isChanged } = highlight;
  const time = formatTimestamp(highlight.startMs);
  const label = t(isChanged ? 'workspace.highlights.changedPlayLabel' : 'workspace.highlights.playLabel', {
    time,
    quote,
  });

  return (
    <View style={styles.container}>
      <Card variant="outline" aria-label={label} onPress={onPlay} style={styles.card}>
        <Text variant="reading" weight="medium">
          {t('workspace.highlights.quote', { quote })}
        </Text>
        <View style={styles.badges}>
          <Badge tone="accent" icon={Play} label={time} />
          {isChanged && <Badge tone="warning" label={t('workspace.highlights.changed')} />}
        </View>
      </Card>
      <View style={styles.buttons}>
        <IconButton
          icon={Trash}
          iconSize={18}
          color="secondaryText"
          label={t('workspace.highlights.remove')}
          onPress={onRemove}
        />
        <IconButton
          icon={Copy}
          iconSize={18}
          color="secondaryText"
          label={t('workspace.highlights.copy')}
          onPress={onCopy}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm },
  card: { gap: spacing.md, paddingVertical: 14 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingRight: 2 * MIN_TOUCH_SIZE },
  // Outside the card, because one control must not contain another.
  buttons: { position: 'absolute', right: spacing.xs, bottom: spacing.xs, flexDirection: 'row' },
});
