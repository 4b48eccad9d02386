import type { LanguagePair } from '../../src/core/translation/languages';
import type { TestServices } from './createTestServices';
import { waitUntil } from './models';

export const ENGLISH_TO_SPANISH: LanguagePair = { from: 'en', to: 'es' };

export function getTranslationCount({ context, services }: TestServices): number {
  return context.store.get(services.billing.usageAtom).translations;
}

/** Resolves once the microphone is open. `result` resolves when the turn ends. */
export async function startListening({ context, services }: TestServices, pair = ENGLISH_TO_SPANISH) {
  const { conversation } = services.translation;
  const result = conversation.listen(pair);
  await waitUntil(() => context.store.get(conversation.turnAtom)?.phase === 'listening');
  return { result };
}

/** Holds the button for `durationMs`, and resolves with the turn's result. */
export async function speakUtterance(
  testServices: TestServices,
  text: string,
  { pair = ENGLISH_TO_SPANISH, durationMs = 1000 } = {},
) {
  testServices.adapters.speechRecognizer.enqueueText(text);
  const { result } = await startListening(testServices, pair);
  testServices.adapters.clock.advance(durationMs);
  testServices.services.translation.conversation.finishListening(pair.from);
  return result;
}
