import Play from 'lucide-react-native/icons/play';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatTimestamp } from '../../../../i18n/formatters';
import { Icon } from '../../../../ui/Icon';
import { Pressable } from '../../../../ui/Pressable';
import { TextInput } from '../../../../ui/TextInput';
import { useTheme } from '../../../../ui/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../../ui/tokens';
import { ParagraphTime, ParagraphTint, type ParagraphViewProps } from './ParagraphFrame';

interface ParagraphInputProps extends ParagraphViewProps {
  onChangeText: (paragraphId: string, text: string) => void;
  /** Called when the input gets the focus and on each keystroke. */
  onType: () => void;
}

export const ParagraphInput = memo(function ParagraphInput(props: ParagraphInputProps) {
  const { paragraph, text, isCurrent, onSeek, onChangeText, onType } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const time = formatTimestamp(paragraph.startMs);

  return (
    <View style={styles.row}>
      <ParagraphTint isCurrent={isCurrent} />
      <View style={[styles.outline, { borderColor: isFocused ? colors.accent : colors.border }]} />
      <Pressable
        aria-label={t('common.playFrom', { time })}
        onPress={() => onSeek(paragraph.startMs)}
        style={styles.timeButton}
      >
        <Icon icon={Play} size={11} color={isCurrent ? 'accent' : 'secondaryText'} filled />
        <ParagraphTime {...props} />
      </Pressable>
      <TextInput
        multiline
        scrollEnabled={false}
        variant="reading"
        label={t('workspace.paragraph.inputLabel', { time })}
        placeholder={t(
          paragraph.isUnclear ? 'workspace.paragraph.unclearPlaceholder' : 'workspace.paragraph.empty',
        )}
        value={text}
        onChangeText={(newText) => {
          onType();
          onChangeText(paragraph.id, newText);
        }}
        onFocus={() => {
          onType();
          setIsFocused(true);
        }}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1.5,
    borderRadius: radii.button,
    pointerEvents: 'none',
  },
  input: { position: 'relative' },
  timeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -spacing.sm,
    paddingRight: spacing.xl,
  },
});
