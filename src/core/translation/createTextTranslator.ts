import { atom } from 'jotai/vanilla';

import type { CoreContext } from '../runtime/CoreContext';
import { fail, type Failure } from '../runtime/outcome';
import { removeNulCharacters } from '../text/normalizeText';
import type { RunTranslation, TranslationResult } from './createTranslationRunner';
import type { LanguagePair } from './languages';
import { MAX_INPUT_LENGTH } from './limits';
import type { TranslationAttempt } from './Translation';

type InputFailure = Failure<
  'translation_input_empty' | 'translation_input_too_long' | 'translation_in_progress'
>;

/** Runs one typed translation at a time. */
export function createTextTranslator({ adapters, store }: CoreContext, runTranslation: RunTranslation) {
  /** The latest attempt, running or ended. */
  const attemptAtom = atom<TranslationAttempt | null>(null);
  let controller: AbortController | undefined;

  function clear(): void {
    controller?.abort();
    controller = undefined;
    store.set(attemptAtom, null);
  }

  return {
    attemptAtom,
    async translate(text: string, pair: LanguagePair): Promise<TranslationResult | InputFailure> {
      if (text.length > MAX_INPUT_LENGTH) return fail('translation_input_too_long');
      const input = removeNulCharacters(text).trim();
      if (input === '') return fail('translation_input_empty');
      if (store.get(attemptAtom)?.status === 'translating') return fail('translation_in_progress');

      const ownController = new AbortController();
      controller = ownController;
      return runTranslation(
        { ...pair, id: adapters.idGenerator.createId(), mode: 'text', input },
        {
          signal: ownController.signal,
          onChange(attempt) {
            if (controller === ownController) store.set(attemptAtom, attempt);
          },
        },
      );
    },
    /** Keeps the partial output. */
    stop: () => controller?.abort(),
    /** Stops the attempt and removes it. */
    clear,
  };
}
