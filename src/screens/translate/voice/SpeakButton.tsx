import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getLanguage, type LanguagePair } from '../../../core/translation/languages';
import { useAdapters } from '../../../state/services';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { radii, spacing, tones } from '../../../ui/tokens';
import type { VoiceMode } from './useVoiceMode';

/** A finger that drifts off the button keeps holding it. */
const MAX_DRIFT_DISTANCE = 10_000;

interface SpeakButtonProps {
  direction: LanguagePair;
  tone: 'solid' | 'accent';
  voiceMode: VoiceMode;
}

/** Listens while it is held. A screen reader's activation starts and finishes instead. */
export function SpeakButton({ direction, tone, voiceMode }: SpeakButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const { turn } = voiceMode;
  const { holdToSpeak, nativeName } = getLanguage(direction.from);
  const phase = turn?.language === direction.from ? turn.phase : null;
  const isListening = phase === 'listening';
  const isHeld = isListening || phase === 'preparing';
  const isAvailable = voiceMode.canListen(direction);
  const isEnabled = isHeld || (isAvailable && !turn);
  const idleTone = isEnabled ? tone : 'neutral';
  const { foreground, background } = tones[isHeld ? 'solid' : idleTone];

  // One haptic effect signals that the microphone is open, and another that it has closed.
  useEffect(() => {
    if (!isListening) return;
    haptics.play('impact');
    return () => haptics.play('selection');
  }, [haptics, isListening]);

  const startListening = () => voiceMode.listen(direction);
  const finishListening = () => voiceMode.finishListening(direction.from);

  function toggleListening(): void {
    if (isHeld) finishListening();
    else if (isEnabled) startListening();
  }

  const holdGesture = Gesture.LongPress()
    .enabled(isEnabled)
    .minDuration(0)
    .maxDistance(MAX_DRIFT_DISTANCE)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onStart(startListening)
    .onEnd(finishListening);

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={`${nativeName}: ${holdToSpeak}`}
        aria-disabled={!isEnabled}
        accessibilityLanguage={direction.from}
        accessibilityHint={t('translate.voice.screenReaderHint')}
        // TalkBack sends the `activate` action, and VoiceOver sends the tap.
        accessibilityActions={[{ name: 'activate', label: t('translate.voice.toggle') }]}
        onAccessibilityAction={toggleListening}
        onAccessibilityTap={toggleListening}
        style={[styles.button, { backgroundColor: colors[background] }, isHeld && styles.held]}
      >
        <Icon icon={isListening ? AudioLines : isAvailable ? Mic : MicOff} size={26} color={foreground} />
        <Text
          variant="secondary"
          weight="semibold"
          color={foreground}
          align="center"
          maxFontSizeMultiplier={1.5}
        >
          {holdToSpeak}
        </Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 96,
    padding: spacing.sm,
    paddingTop: spacing.xl,
    borderRadius: radii.card + spacing.xs,
  },
  held: { transform: [{ scale: 0.96 }] },
});
