import { useAtomValue } from 'jotai';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecorderState } from '../core/recordings/recorder/recorderState';
import { formatTimestamp } from '../i18n/formatters';
import { useAppNavigation } from '../state/routes';
import { useServices } from '../state/services';
import { useAction } from '../state/useAction';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { MAX_CONTENT_WIDTH, spacing, tones } from '../ui/tokens';
import { useToast } from '../ui/useToast';

function describeState({ phase, isInputSilent, remainingStorageMinutes }: RecorderState) {
  const warning = { tone: 'warning', icon: TriangleAlert } as const;
  if (phase === 'paused') return { tone: 'neutral', icon: Pause, labelKey: 'phase.paused' } as const;
  if (phase === 'interrupted') return { ...warning, labelKey: 'phase.interrupted' } as const;
  if (isInputSilent) return { ...warning, labelKey: 'silent.title' } as const;
  if (remainingStorageMinutes !== null) return { ...warning, labelKey: 'lowStorage.title' } as const;
  return { tone: 'danger', icon: Circle, labelKey: 'phase.recording' } as const;
}

/** Tells a user on any tab that the recording ended by itself. The Recordings tab gives the reason. */
function useAutoStopToast(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const autoStop = useAtomValue(useServices().recordings.recorder.autoStopAtom);
  useEffect(() => {
    if (autoStop && navigation.isFocused()) showToast({ message: t('recordings.autoStop.title') });
  }, [autoStop, navigation, showToast, t]);
}

/** The minimized recorder, above the tabs. Renders nothing when idle. */
export function RecorderBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { recorder } = useServices().recordings;
  const state = useAtomValue(recorder.stateAtom);
  const isRecording = state?.phase === 'recording';
  const togglePause = useAction(isRecording ? recorder.pause : recorder.resume);
  useAutoStopToast();
  if (!state) return null;

  const { tone, icon, labelKey } = describeState(state);
  const { foreground, background } = tones[tone];
  return (
    <View style={{ backgroundColor: colors[background] }}>
      <View style={styles.bar}>
        <Pressable
          accessibilityHint={t('recordings.returnToRecorder')}
          onPress={() => navigation.navigate('Recorder')}
          style={styles.summary}
        >
          <Icon
            icon={icon}
            size={tone === 'danger' ? 12 : 16}
            color={foreground}
            filled={tone !== 'warning'}
          />
          <Text
            variant="secondary"
            weight="semibold"
            color={foreground}
            numberOfLines={1}
            style={styles.label}
          >
            {t(`recordings.recorder.${labelKey}`)}
          </Text>
          <Text weight="semibold" tabular>
            {formatTimestamp(state.durationMs)}
          </Text>
          <Icon icon={ChevronUp} color="secondaryText" />
        </Pressable>
        <IconButton
          icon={isRecording ? Pause : Mic}
          label={t(isRecording ? 'recordings.recorder.pause' : 'recordings.recorder.resume')}
          onPress={() => togglePause.run()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingRight: spacing.md,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  label: { flex: 1 },
});
