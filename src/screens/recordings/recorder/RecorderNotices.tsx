import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { TFunction } from 'i18next';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { exceedsTranscriptionLimit } from '../../../core/billing/limits';
import type { RecorderState } from '../../../core/recordings/recorder/recorderState';
import { useAdapters, useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { Icon } from '../../../ui/Icon';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { FREE_LIMIT_MINUTES, FreeLimitCaption } from '../FreeLimitCaption';

/** Returns the most urgent reason that audio is being lost or is about to be. */
function selectWarning(
  state: RecorderState,
  t: TFunction,
  openSettings: () => void,
): ComponentProps<typeof Notice> | null {
  const getTexts = (key: 'interrupted' | 'silent' | 'backgroundDenied') => ({
    title: t(`recordings.recorder.${key}.title`),
    message: t(`recordings.recorder.${key}.message`),
  });
  if (state.phase === 'interrupted') return { tone: 'warning', icon: Phone, ...getTexts('interrupted') };
  if (state.isInputSilent) return { tone: 'danger', icon: MicOff, ...getTexts('silent') };
  if (state.remainingStorageMinutes !== null) {
    const message = t('recordings.recorder.lowStorage.message', { count: state.remainingStorageMinutes });
    return { tone: 'warning', icon: HardDrive, title: t('recordings.recorder.lowStorage.title'), message };
  }
  if (!state.isBackgroundDenied) return null;
  const action = { label: t('common.openPhoneSettings'), onPress: openSettings };
  return { tone: 'warning', icon: Bell, action, ...getTexts('backgroundDenied') };
}

export function RecorderNotices({ state }: { state: RecorderState }) {
  const { t } = useTranslation();
  const { tier } = useAtomValue(useServices().billing.entitlementAtom);
  const openSettings = useAction(useAdapters().urlOpener.openAppSettings).run;
  const warning = selectWarning(state, t, () => openSettings());
  const isPaused = state.phase === 'paused';
  return (
    <View style={styles.notices}>
      {warning ? (
        <Notice {...warning} />
      ) : (
        <View style={styles.hint}>
          <Icon icon={isPaused ? MicOff : ShieldCheck} size={16} color="secondaryText" />
          <Text variant="secondary" color="secondaryText" style={styles.hintText}>
            {t(isPaused ? 'recordings.recorder.pausedHint' : 'recordings.recorder.backgroundHint')}
          </Text>
        </View>
      )}
      {exceedsTranscriptionLimit(tier, state.durationMs) ? (
        <Notice
          title={t('recordings.recorder.pastFreeLimit.title', { minutes: FREE_LIMIT_MINUTES })}
          message={t('recordings.recorder.pastFreeLimit.message')}
        />
      ) : (
        <FreeLimitCaption />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { alignSelf: 'stretch', gap: spacing.md, minHeight: 112 },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hintText: { flexShrink: 1 },
});
