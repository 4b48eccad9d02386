import { StyleSheet, View } from 'react-native';

import { reversePair } from '../../../core/translation/languages';
import { spacing } from '../../../ui/tokens';
import { SpeakButton } from './SpeakButton';
import type { VoiceMode } from './useVoiceMode';

export function SpeakButtons({ voiceMode }: { voiceMode: VoiceMode }) {
  return (
    <View style={styles.row}>
      <SpeakButton direction={voiceMode.pair} tone="solid" voiceMode={voiceMode} />
      <SpeakButton direction={reversePair(voiceMode.pair)} tone="accent" voiceMode={voiceMode} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
