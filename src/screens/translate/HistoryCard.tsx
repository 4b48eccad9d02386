import { useRecyclingState } from '@shopify/flash-list';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Translation } from '../../core/translation/Translation';
import { useFormatters } from '../../state/useFormatters';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { TranslationActions } from './TranslationActions';

const MAX_UNCOLLAPSED_LENGTH = 200;

export function HistoryCard({ translation, onDelete }: { translation: Translation; onDelete: () => void }) {
  const { t } = useTranslation();
  const { formatDay, formatTimeOfDay } = useFormatters();
  const { id, mode, from, to, input, output, createdAt } = translation;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);
  const isLong = Math.max(input.length, output.length) > MAX_UNCOLLAPSED_LENGTH;
  const isCollapsed = isLong && !isExpanded;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={mode === 'voice' ? Mic : Type} size={14} color="accent" />
        <Text variant="caption" weight="semibold" color="accent" style={styles.pair}>
          {t('translate.history.pair', {
            from: t(`languageNames.${from}`),
            to: t(`languageNames.${to}`),
          })}
        </Text>
      </View>
      <Text
        selectable
        variant="secondary"
        color="secondaryText"
        numberOfLines={isCollapsed ? 2 : undefined}
        accessibilityLanguage={from}
      >
        {input}
      </Text>
      <Text
        selectable
        variant="headline"
        weight={isLong ? 'medium' : 'semibold'}
        numberOfLines={isCollapsed ? 3 : undefined}
        accessibilityLanguage={to}
      >
        {output}
      </Text>
      {isLong && (
        <Pressable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="secondary" weight="semibold" color="accent">
            {isExpanded ? t('translate.history.showLess') : t('translate.history.showAll')}
          </Text>
        </Pressable>
      )}
      <TranslationActions
        translation={translation}
        caption={t('translate.history.details', {
          day: formatDay(createdAt),
          time: formatTimeOfDay(createdAt),
        })}
      >
        <IconButton
          icon={Trash}
          label={t('translate.history.delete')}
          color="secondaryText"
          iconSize={18}
          onPress={onDelete}
        />
      </TranslationActions>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, marginBottom: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  pair: { flex: 1 },
  toggle: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
  },
});
