import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useUiLabels } from './labels';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing, tones } from './tokens';
import { useAnnouncement } from './useAnnouncement';

const defaultIcons = {
  neutral: Info,
  info: Info,
  accent: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type NoticeProps = {
  tone?: keyof typeof defaultIcons;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Adds a close button. */
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** An inline banner. A `danger` notice is announced to screen readers. */
export function Notice({ tone = 'info', icon, title, message, action, onDismiss, style }: NoticeProps) {
  const { colors } = useTheme();
  const labels = useUiLabels();
  const { foreground, background } = tones[tone];
  const isError = tone === 'danger';

  useAnnouncement(isError ? message : null);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon ?? defaultIcons[tone]} color={foreground} />
      <View style={styles.content}>
        {title ? (
          <Text variant="secondary" weight="semibold">
            {title}
          </Text>
        ) : null}
        <Text variant="secondary">{message}</Text>
        {action && (
          <Button
            {...action}
            variant="plain"
            size="compact"
            color={tone === 'neutral' ? 'accent' : foreground}
            style={styles.action}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          iconSize={18}
          color="secondaryText"
          label={labels.close}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.button,
  },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  dismiss: { margin: -spacing.md, marginLeft: -spacing.sm },
});
