import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { useUiLabels } from './labels';
import { Text } from './Text';
import { spacing } from './tokens';

type NavigationHeaderProps = {
  onBack: () => void;
  /** The leading button: a left chevron, a cross in a circle, or a down chevron. */
  leading?: 'back' | 'close' | 'minimize';
  /** Overrides the leading button's accessible name. */
  leadingLabel?: string;
  title?: string;
  /** Plain IconButtons, or a plain Button. */
  actions?: ReactNode;
};

export function NavigationHeader({
  onBack,
  leading = 'back',
  leadingLabel,
  title,
  actions,
}: NavigationHeaderProps) {
  const labels = useUiLabels();
  const label = leadingLabel ?? (leading === 'back' ? labels.back : labels.close);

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
        {title ? (
          <Text heading variant="headline" numberOfLines={1}>
            {title}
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
