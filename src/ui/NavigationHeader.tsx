import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { useUiLabels } from './labels';
import { IsHeadingHiddenContext } from './scrollContexts';
import { Text } from './Text';
import { spacing } from './tokens';

// The title shares one line with the buttons.
const MAX_TITLE_SCALE = 1.3;

type NavigationHeaderProps = {
  onBack: () => void;
  /** The leading button: a left chevron, a cross in a circle, or a down chevron. */
  leading?: 'back' | 'close' | 'minimize';
  /** Overrides the leading button's accessible name. */
  leadingLabel?: string;
  title?: string;
  /** Repeats the content's own heading, once that has scrolled out of view. */
  scrolledTitle?: string;
  /** Plain IconButtons, or a plain Button. */
  actions?: ReactNode;
};

export function NavigationHeader({
  onBack,
  leading = 'back',
  leadingLabel,
  title,
  scrolledTitle,
  actions,
}: NavigationHeaderProps) {
  const labels = useUiLabels();
  const label = leadingLabel ?? (leading === 'back' ? labels.back : labels.close);
  const isHeadingHidden = use(IsHeadingHiddenContext);
  const visibleTitle = title ?? (isHeadingHidden ? scrolledTitle : undefined);

  return (
    <View style={styles.header}>
      {leading === 'close' ? (
        <IconButton icon={X} variant="filled" label={label} onPress={onBack} style={styles.close} />
      ) : (
        <IconButton
          icon={leading === 'back' ? ChevronLeft : ChevronDown}
          iconSize={28}
          label={label}
          onPress={onBack}
        />
      )}
      <View style={styles.title}>
        {visibleTitle ? (
          <Text heading variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {visibleTitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  close: { marginLeft: 14 },
  title: { flex: 1, paddingHorizontal: spacing.md },
});
