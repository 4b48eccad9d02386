import type { Atom } from 'jotai';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../../ui/IconButton';
import { useTheme } from '../../../../ui/theme';
import { spacing } from '../../../../ui/tokens';
import { PlayerNotices } from './PlayerNotices';
import { RateButton } from './RateButton';
import { Timeline } from './Timeline';
import { PlayButton, SkipButton } from './TransportButtons';

interface PlayerBarProps {
  recordingId: string;
  durationMs: number;
  positionMsAtom: Atom<number>;
  /** One row, which leaves room for the text above the keyboard. */
  isCompact: boolean;
  /** In the Screen's footer, which supplies the padding and the safe area. */
  isInFooter: boolean;
  /** Omitted while the transcript cannot be edited. */
  onEdit?: () => void;
}

export function PlayerBar({ isInFooter, onEdit, ...timelineProps }: PlayerBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const paddingBottom = isKeyboardVisible ? spacing.xs : Math.max(insets.bottom, spacing.sm);
  const barStyle = { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom };

  return (
    <View style={[styles.player, !isInFooter && [styles.bar, barStyle]]}>
      <PlayerNotices recordingId={timelineProps.recordingId} />
      {timelineProps.isCompact ? (
        <View style={styles.row}>
          <PlayButton size={40} />
          <SkipButton direction="back" />
          <Timeline {...timelineProps} />
          <RateButton />
        </View>
      ) : (
        <View>
          <Timeline {...timelineProps} />
          <View style={[styles.row, styles.transport]}>
            <View style={styles.leading}>
              <RateButton />
            </View>
            <SkipButton direction="back" />
            <PlayButton size={56} />
            <SkipButton direction="forward" />
            <View style={styles.trailing}>
              {onEdit && <IconButton icon={Pencil} label={t('workspace.editor.open')} onPress={onEdit} />}
            </View>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.xs },
  bar: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginHorizontal: -spacing.sm },
  transport: { justifyContent: 'space-between', gap: 0 },
  leading: { width: 64, alignItems: 'flex-start' },
  trailing: { width: 64, alignItems: 'flex-end' },
});
