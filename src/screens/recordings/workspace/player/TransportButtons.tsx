import { useAtomValue } from 'jotai';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SKIP_INTERVAL_MS } from '../../../../core/playback/playbackState';
import { useServices } from '../../../../state/services';
import { Icon } from '../../../../ui/Icon';
import { IconButton } from '../../../../ui/IconButton';
import { Pressable } from '../../../../ui/Pressable';
import { Text } from '../../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../../ui/tokens';

export function PlayButton({ size }: { size: number }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const state = useAtomValue(playback.stateAtom);
  const isBlocked = useAtomValue(playback.isBlockedAtom);
  const isPlaying = state?.isPlaying === true;

  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      iconFilled
      variant="accent"
      size={size}
      iconSize={Math.round(size * 0.43)}
      label={t(isPlaying ? 'workspace.player.pause' : 'workspace.player.play')}
      disabled={isBlocked || state?.status === 'failed'}
      onPress={() => void (isPlaying ? playback.pause() : playback.play())}
    />
  );
}

export function SkipButton({ direction }: { direction: 'back' | 'forward' }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const isBack = direction === 'back';

  return (
    <Pressable
      aria-label={t(isBack ? 'workspace.player.skipBack' : 'workspace.player.skipForward')}
      onPress={() => void playback.skipBy(isBack ? -SKIP_INTERVAL_MS : SKIP_INTERVAL_MS)}
      style={styles.skipButton}
    >
      <Icon icon={isBack ? RotateCcw : RotateCw} size={30} strokeWidth={1.6} />
      <Text aria-hidden variant="caption" weight="bold" allowFontScaling={false} style={styles.skipSeconds}>
        {SKIP_INTERVAL_MS / 1000}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  skipButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  skipSeconds: { position: 'absolute', fontSize: 10 },
});
