import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Paragraph } from '../../../../core/recordings/paragraphStore';
import { formatTimestamp } from '../../../../i18n/formatters';
import { Icon } from '../../../../ui/Icon';
import { Text } from '../../../../ui/Text';
import { useTheme } from '../../../../ui/theme';
import { radii, spacing } from '../../../../ui/tokens';

const TINT_TIMING = { duration: 200 };

export interface ParagraphViewProps {
  paragraph: Paragraph;
  /** The saved text, or the unsaved text that replaces it. */
  text: string;
  isCurrent: boolean;
  isBookmarked: boolean;
  onSeek: (positionMs: number) => void;
}

/** Fills its parent, and fades in while the paragraph is the current one. */
export function ParagraphTint({ isCurrent }: { isCurrent: boolean }) {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isCurrent ? 1 : 0, TINT_TIMING) }));
  return <Animated.View style={[styles.tint, { backgroundColor: colors.accentSoft }, fadeStyle]} />;
}

export function ParagraphTime({
  paragraph,
  text,
  isCurrent,
  isBookmarked,
}: Omit<ParagraphViewProps, 'onSeek'>) {
  const { t } = useTranslation();
  const time = formatTimestamp(paragraph.startMs);
  const isEdited = paragraph.edited || text !== paragraph.text;
  return (
    <View style={styles.time}>
      <Text tabular variant="caption" weight="semibold" color={isCurrent ? 'accent' : 'secondaryText'}>
        {isEdited ? t('workspace.paragraph.editedTime', { time }) : time}
      </Text>
      {isBookmarked && <Icon icon={Bookmark} size={12} color="warning" filled />}
    </View>
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', inset: 0, borderRadius: radii.button, pointerEvents: 'none' },
  time: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
