import EarOff from 'lucide-react-native/icons/ear-off';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';

import { ModelSetupPrompt } from '../../../components/ModelSetupPrompt';
import { useAdapters } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { Notice } from '../../../ui/Notice';
import type { VoiceMode } from './useVoiceMode';

interface VoiceNoticeProps {
  voiceMode: VoiceMode;
  /** True if the last utterance already shows `voiceMode.failureCode`. */
  isFailureShown: boolean;
}

/** Says why the last turn ended early, or why a microphone button is disabled. */
export function VoiceNotice({ voiceMode, isFailureShown }: VoiceNoticeProps) {
  const { t } = useTranslation();
  const { urlOpener } = useAdapters();
  const { failureCode, missingSet, dismissFailure } = voiceMode;
  const [firstName, secondName] = voiceMode.languagesWithoutVoice.map((code) => t(`languageNames.${code}`));
  const openSettings = useAction(async () => {
    await urlOpener.openAppSettings();
    dismissFailure();
  });

  if (missingSet) return <ModelSetupPrompt set={missingSet} />;
  if (voiceMode.isRecording)
    return <Notice tone="warning" icon={MicOff} message={t('failures.recording_in_progress')} />;
  if (failureCode === 'microphone_denied') {
    const action = { label: t('common.openPhoneSettings'), onPress: openSettings.run };
    return <Notice tone="warning" icon={MicOff} message={t('failures.microphone_denied')} action={action} />;
  }
  if (failureCode === 'nothing_heard' || failureCode === 'utterance_too_short') {
    const icon = failureCode === 'nothing_heard' ? EarOff : Mic;
    return (
      <Notice tone="neutral" icon={icon} message={t(`failures.${failureCode}`)} onDismiss={dismissFailure} />
    );
  }
  if (failureCode && failureCode !== 'translation_stopped' && !isFailureShown)
    return <Notice tone="warning" message={t(`failures.${failureCode}`)} onDismiss={dismissFailure} />;
  if (!firstName) return null;
  return (
    <Notice
      tone="warning"
      icon={VolumeX}
      title={
        secondName
          ? t('translate.voice.voicesMissingTitle', { from: firstName, to: secondName })
          : t('translate.voice.voiceMissingTitle', { language: firstName })
      }
      message={t('translate.voice.voiceMissingMessage')}
      action={{ label: t('translate.voice.checkAgain'), onPress: voiceMode.checkVoices }}
    />
  );
}
