import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { normalizeLevel } from '../../../core/recordings/recorder/recorderState';
import { MAX_UTTERANCE_MS } from '../../../core/translation/limits';
import { useServices } from '../../../state/services';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';

const COUNTDOWN_SECONDS = 10;
const BAR_SCALES = [0.35, 0.65, 1, 0.75, 0.9, 0.55, 0.3];
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 40;

/** Shows the input level, and a countdown near the maximum length. */
export function ListeningStatus() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const progress = useAtomValue(useServices().translation.conversation.captureProgressAtom);
  const level = progress ? normalizeLevel(progress.levelDb) : 0;
  const remainingSeconds = Math.ceil((MAX_UTTERANCE_MS - (progress?.durationMs ?? 0)) / 1000);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="title" weight="semibold">
          {t('translate.voice.listening')}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {remainingSeconds > COUNTDOWN_SECONDS
            ? t('translate.voice.release')
            : t('translate.voice.secondsLeft', { count: remainingSeconds })}
        </Text>
      </View>
      <View aria-hidden style={styles.bars}>
        {BAR_SCALES.map((scale) => (
          <View
            key={scale}
            style={[
              styles.bar,
              {
                backgroundColor: colors.accent,
                height: Math.max(MIN_BAR_HEIGHT, MAX_BAR_HEIGHT * level * scale),
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  bars: { flexDirection: 'row', alignItems: 'center', gap: 3, height: MAX_BAR_HEIGHT },
  bar: { width: 4, borderRadius: radii.pill },
});
