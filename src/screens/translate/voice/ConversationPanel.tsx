import { useAtomValue } from 'jotai';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../state/services';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { AttemptContent } from '../AttemptContent';
import { ProgressRow } from '../ProgressRow';
import { ListeningStatus } from './ListeningStatus';
import type { VoiceMode } from './useVoiceMode';
import { VoiceNotice } from './VoiceNotice';

/** Sits on the side of its speaker's button. */
function Bubble({ isSecondSpeaker, children }: { isSecondSpeaker: boolean; children: ReactNode }) {
  return (
    <Card
      variant={isSecondSpeaker ? 'accent' : 'surface'}
      style={[styles.bubble, isSecondSpeaker ? styles.right : styles.left]}
    >
      {children}
    </Card>
  );
}

interface ConversationPanelProps {
  voiceMode: VoiceMode;
  isShortScreen: boolean;
}

export function ConversationPanel({ voiceMode, isShortScreen }: ConversationPanelProps) {
  const { t } = useTranslation();
  const utterances = useAtomValue(useServices().translation.conversation.utterancesAtom);
  const { pair, turn, failureCode } = voiceMode;
  const isCapturing = turn?.phase === 'listening' || turn?.phase === 'recognizing';
  // On a short screen, the reason that the microphone is disabled needs the room.
  const showsIntroduction =
    utterances.length === 0 && !isCapturing && (!isShortScreen || voiceMode.canListen(pair));

  return (
    <>
      {utterances.map((utterance) => (
        <Bubble key={utterance.id} isSecondSpeaker={utterance.from === pair.to}>
          <Text selectable variant="secondary" color="secondaryText" accessibilityLanguage={utterance.from}>
            {utterance.input}
          </Text>
          <AttemptContent attempt={utterance} onStop={voiceMode.stop} />
          {utterance.status !== 'done' && utterance.status !== 'translating' && (
            <Button
              label={t('common.retry')}
              icon={RotateCw}
              variant="neutral"
              size="compact"
              disabled={turn !== null}
              onPress={() => voiceMode.retry(utterance)}
              style={styles.retry}
            />
          )}
        </Bubble>
      ))}
      {isCapturing && (
        <Bubble isSecondSpeaker={turn.language === pair.to}>
          {turn.phase === 'listening' ? (
            <ListeningStatus />
          ) : (
            <ProgressRow label={t('translate.voice.recognizing')} onStop={voiceMode.stop} />
          )}
        </Bubble>
      )}
      {showsIntroduction ? (
        <EmptyState
          icon={isShortScreen ? undefined : MessagesSquare}
          title={t('translate.voice.emptyTitle')}
          message={t('translate.voice.emptyMessage')}
        />
      ) : (
        <View style={styles.spacer} />
      )}
      <VoiceNotice
        voiceMode={voiceMode}
        isFailureShown={utterances.some(({ status }) => status === failureCode)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: 6 },
  left: { marginRight: spacing.xxxl },
  right: { marginLeft: spacing.xxxl },
  retry: { alignSelf: 'flex-start' },
  spacer: { flexGrow: 1 },
});
