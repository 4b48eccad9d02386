import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isCompleteAnswer, type Turn } from '../../core/chat/Turn';
import type { Outcome } from '../../core/runtime/outcome';
import type { SearchScope } from '../../core/search/SearchScope';
import type { FailureCode } from '../../i18n/Catalog';
import type { ScreenProps } from '../../state/routes';
import { useServices } from '../../state/services';
import { useAction, useShowFailure } from '../../state/useAction';
import { announce } from '../../ui/announce';

export type QuestionActions = ReturnType<typeof useQuestionActions>;

interface Question {
  text: string;
  /** Overrides the screen's scope for a new thread. */
  scope?: SearchScope;
  onStored?(): void;
}

/** Asks and retries. A refused question opens the Paywall or Model setup above the conversation. */
export function useQuestionActions({ navigation, route }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const { chat } = useServices();
  const showFailure = useShowFailure();
  // A second tap can arrive before the first has stored its thread.
  const isSubmittingRef = useRef(false);

  function handleOutcome(outcome: Outcome<Turn, FailureCode>): void {
    if (outcome.ok) {
      if (isCompleteAnswer(outcome.value)) announce(t('chat.answer.ready'));
      if (outcome.value.status === 'nothing_found') announce(t('chat.answer.nothingFound'));
    } else if (outcome.code === 'quota_exceeded') navigation.navigate('Paywall', { reason: 'chatQuestions' });
    else if (outcome.code === 'model_missing') navigation.navigate('ModelSetup', { requiredSet: 'language' });
    else if (outcome.code !== 'thread_deleted') showFailure(outcome.code);
  }

  const ask = useAction(async ({ text, scope = route.params?.scope, onStored }: Question) => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    Keyboard.dismiss();
    const outcome = await chat
      .askQuestion({
        text,
        scope,
        threadId: route.params?.threadId,
        onStored(threadId) {
          isSubmittingRef.current = false;
          onStored?.();
          navigation.setParams({ threadId, scope });
        },
      })
      .finally(() => (isSubmittingRef.current = false));
    handleOutcome(outcome);
  });
  const retry = useAction(async (turn: Turn) => handleOutcome(await chat.retryAnswer(turn)));
  const answerAnyway = useAction(async (turn: Turn) => handleOutcome(await chat.answerAnyway(turn)));

  return { ask: ask.run, retry: retry.run, answerAnyway: answerAnyway.run };
}
