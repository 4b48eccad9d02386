import { useAtomValue } from 'jotai';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Lock from 'lucide-react-native/icons/lock';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FREE_TRANSCRIPTION_LIMIT_MS } from '../../../../core/billing/limits';
import type { Recording } from '../../../../core/recordings/recordingStore';
import { useAppNavigation } from '../../../../state/routes';
import { useServices } from '../../../../state/services';
import { useFormatters } from '../../../../state/useFormatters';
import { Button } from '../../../../ui/Button';
import { ContentScrollView } from '../../../../ui/ContentScrollView';
import { EmptyState } from '../../../../ui/EmptyState';
import { ListGroup } from '../../../../ui/ListGroup';
import { Notice } from '../../../../ui/Notice';
import { useTheme } from '../../../../ui/theme';
import { spacing } from '../../../../ui/tokens';
import { useIsShortScreen } from '../../../../ui/useIsShortScreen';
import { LanguageRow } from './LanguageRow';
import { useTranscribe } from './useTranscribe';
import { VocabularyRow } from './VocabularyRow';

/** The form for transcribing again needs the icon's room for its warning. */
const ICONS = { first: AudioLines, again: undefined, noSpeech: VolumeX };

interface TranscribePanelProps {
  recording: Recording;
  /** Set when the new transcript would replace one that has text. */
  replacement?: { editedCount: number; onClose: () => void };
}

function TooLongOffer() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const limit = useFormatters().formatDuration(FREE_TRANSCRIPTION_LIMIT_MS);
  return (
    <EmptyState
      icon={Lock}
      tone="warning"
      title={t('workspace.transcribe.tooLong.title', { limit })}
      message={t('workspace.transcribe.tooLong.message', { limit })}
      actions={
        <Button
          label={t('workspace.transcribe.getPro')}
          onPress={() => navigation.navigate('Paywall', { reason: 'transcriptionLength' })}
        />
      }
    />
  );
}

/** The options and the button that start a transcription, or the offer of Pro for a recording over the limit. */
export function TranscribePanel({ recording, replacement }: TranscribePanelProps) {
  const { id: recordingId, transcriptStatus: status } = recording;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFree = useAtomValue(useServices().billing.entitlementAtom).tier === 'free';
  const isShortScreen = useIsShortScreen();
  const [language, setLanguage] = useState(recording.requestedLanguage);
  const [vocabulary, setVocabulary] = useState(recording.vocabulary);
  const transcribe = useTranscribe(recordingId, replacement?.onClose);
  const kindWithoutText = status === 'done' ? 'noSpeech' : 'first';
  const kind = replacement ? 'again' : kindWithoutText;

  const form = (
    <>
      <ListGroup style={[styles.options, { borderColor: colors.border }]}>
        <LanguageRow language={language} onChange={setLanguage} />
        <VocabularyRow vocabulary={vocabulary} onChange={setVocabulary} />
      </ListGroup>
      {replacement && replacement.editedCount > 0 && (
        <Notice
          tone="warning"
          message={t('workspace.transcribe.replacedEdits', { count: replacement.editedCount })}
        />
      )}
      <Button
        label={t(kind === 'first' ? 'workspace.transcribe.action' : 'workspace.transcribe.again.title')}
        loading={transcribe.isPending}
        onPress={() => transcribe.run({ language, vocabulary })}
      />
      {replacement && <Button variant="neutral" label={t('common.cancel')} onPress={replacement.onClose} />}
    </>
  );

  return (
    <ContentScrollView contentContainerStyle={styles.content}>
      {status === 'too_long' && isFree ? (
        <TooLongOffer />
      ) : (
        <EmptyState
          icon={isShortScreen ? undefined : ICONS[kind]}
          tone={kind === 'noSpeech' ? 'neutral' : 'accent'}
          title={t(`workspace.transcribe.${kind}.title`)}
          message={t(`workspace.transcribe.${kind}.message`)}
          actions={form}
          style={[styles.form, isShortScreen && styles.shortForm]}
        />
      )}
    </ContentScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: { maxWidth: 420, paddingVertical: spacing.lg },
  shortForm: { paddingTop: 0 },
  options: { marginBottom: spacing.xs, borderWidth: 1 },
});
