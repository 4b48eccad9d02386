import type { AudioPlayer as NativePlayer } from 'expo-audio';
import { Platform } from 'react-native';

const SEEK_BUTTONS = { showSeekBackward: true, showSeekForward: true };

/**
 * On iOS, expo-audio 57 adds its remote command handlers on each activation and never removes them, so that after
 * a second one a headset's button pauses and plays again. There the controls are activated once and never cleared.
 */
export function createLockScreenControls(player: NativePlayer) {
  let shownTitle: string | null = null;

  function showTitle(title: string): void {
    if (title === shownTitle) return;
    if (Platform.OS === 'ios' && shownTitle !== null) player.updateLockScreenMetadata({ title });
    else player.setActiveForLockScreen(true, { title }, SEEK_BUTTONS);
    shownTitle = title;
  }

  function clear(): void {
    if (shownTitle === null) return;
    if (Platform.OS === 'ios') return showTitle('');
    player.clearLockScreenControls();
    shownTitle = null;
  }

  return { showTitle, clear };
}
