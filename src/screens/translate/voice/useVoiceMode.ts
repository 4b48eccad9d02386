import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LanguageCode, LanguagePair } from '../../../core/translation/languages';
import type { TranslationAttempt } from '../../../core/translation/Translation';
import type { TurnFailureCode, TurnResult } from '../../../core/translation/voice/createConversation';
import { useSpeakableLanguages } from '../../../state/queries/translate';
import { useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { useIsRecording } from '../../../state/useIsRecording';
import { announce } from '../../../ui/announce';
import { useOpenPrerequisite } from '../useOpenPrerequisite';

export type VoiceMode = ReturnType<typeof useVoiceMode>;

/** `isVisible` is true while voice mode is on the screen. */
export function useVoiceMode({ isVisible }: { isVisible: boolean }) {
  const { t } = useTranslation();
  const { models, translation } = useServices();
  const { conversation } = translation;
  const openPrerequisite = useOpenPrerequisite();
  const pair = useAtomValue(translation.pairAtom);
  const turn = useAtomValue(conversation.turnAtom);
  const readySets = useAtomValue(models.readySetsAtom);
  const isRecording = useIsRecording();
  const voices = useSpeakableLanguages({ enabled: isVisible });
  const [failureCode, setFailureCode] = useState<TurnFailureCode | null>(null);

  const missingSet = (['language', 'speech'] as const).find((setId) => !readySets.includes(setId));
  const hasVoice = (language: LanguageCode) => voices.data?.includes(language) ?? false;

  const runTurn = useAction(async (startTurn: () => Promise<TurnResult>) => {
    setFailureCode(null);
    const result = await startTurn();
    if (result.ok || openPrerequisite(result.code)) return;
    announce(t(`failures.${result.code}`));
    setFailureCode(result.code);
  });

  return {
    pair,
    turn,
    missingSet,
    isRecording,
    languagesWithoutVoice: voices.isPending
      ? []
      : [pair.from, pair.to].filter((language) => !hasVoice(language)),
    /** Why the last turn ended early. */
    failureCode,
    dismissFailure: () => setFailureCode(null),
    checkVoices: () => void voices.refetch(),
    canListen: ({ to }: LanguagePair) => !missingSet && !isRecording && hasVoice(to),
    listen: (direction: LanguagePair) => runTurn.run(() => conversation.listen(direction)),
    finishListening: conversation.finishListening,
    retry: (utterance: TranslationAttempt) => runTurn.run(() => conversation.retry(utterance)),
    stop: conversation.stop,
  };
}
