import type { CoreContext } from '../runtime/CoreContext';
import { createHistory } from './createHistory';
import { createLanguageSettings } from './createLanguageSettings';
import { createTextTranslator } from './createTextTranslator';
import { createTranslationRunner } from './createTranslationRunner';
import { createConversation, type ConversationDependencies } from './voice/createConversation';
import { createSpeechOutput } from './voice/createSpeechOutput';

export function createTranslationService(context: CoreContext, dependencies: ConversationDependencies) {
  const { store } = context;
  const runTranslation = createTranslationRunner(context, dependencies);
  const history = createHistory(context);
  const speech = createSpeechOutput(context);
  const text = createTextTranslator(context, runTranslation);
  const conversation = createConversation(context, dependencies, { runTranslation, speech });

  return {
    ...createLanguageSettings(context),
    text,
    conversation,
    speech,
    listHistory: history.listTranslations,
    /** Also removes the translation from the conversation and the text result. */
    async deleteTranslation(id: string): Promise<void> {
      await history.deleteTranslation(id);
      store.set(conversation.utterancesAtom, (utterances) =>
        utterances.filter((utterance) => utterance.id !== id),
      );
      if (store.get(text.attemptAtom)?.id === id) text.clear();
      if (store.get(speech.speakingIdAtom) === id) await speech.stop();
    },
    /** Also empties the conversation and the text result. */
    async clearHistory(): Promise<void> {
      await history.deleteAllTranslations();
      store.set(conversation.utterancesAtom, []);
      text.clear();
      await speech.stop();
    },
  };
}
