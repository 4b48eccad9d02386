import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MAX_INPUT_LENGTH } from '../../../core/translation/limits';
import { useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { announce } from '../../../ui/announce';
import { useOpenPrerequisite } from '../useOpenPrerequisite';

export type TextMode = ReturnType<typeof useTextMode>;

/** The tab screen holds this state, so the text survives a change of mode, the Paywall and Model setup. */
export function useTextMode() {
  const { t } = useTranslation();
  const { translation } = useServices();
  const openPrerequisite = useOpenPrerequisite();
  const pair = useAtomValue(translation.pairAtom);
  const latestAttempt = useAtomValue(translation.text.attemptAtom);
  const [text, setText] = useState('');

  // The result of other text or other languages would be misleading. It remains in the history.
  const isCurrent =
    latestAttempt?.input === text.trim() && latestAttempt.from === pair.from && latestAttempt.to === pair.to;
  const attempt = isCurrent || latestAttempt?.status === 'translating' ? latestAttempt : null;

  const translate = useAction(async () => {
    Keyboard.dismiss();
    const result = await translation.text.translate(text, pair);
    if (result.ok) announce(result.value.output);
    else if (openPrerequisite(result.code)) translation.text.clear();
    else announce(t(`failures.${result.code}`));
  });

  return {
    text,
    setText,
    attempt,
    isTooLong: text.length > MAX_INPUT_LENGTH,
    translate: translate.run,
    stop: translation.text.stop,
    clear(): void {
      translation.text.clear();
      setText('');
    },
    /** A finished translation becomes the text, ready to be translated back. */
    swapLanguages(): void {
      if (attempt?.status === 'done') setText(attempt.output);
      translation.swapLanguages();
    },
  };
}
