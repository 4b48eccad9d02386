import type { InferenceScheduler } from '../models/InferenceScheduler';
import { retryAfterInterruption } from '../models/retryAfterInterruption';
import { listParagraphs } from '../recordings/paragraphStore';
import { AbortError, throwIfAborted } from '../runtime/abort';
import type { CoreContext } from '../runtime/CoreContext';
import { buildHighlightRequest, parsePickedSentences } from './highlightPrompt';
import { replaceModelHighlights } from './highlightStore';
import type { Quote } from './quotes';
import { buildSections, type Section } from './sections';

interface GenerationOptions {
  inference: InferenceScheduler;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

async function pickSentences(
  inference: InferenceScheduler,
  section: Section,
  signal: AbortSignal,
): Promise<Quote[]> {
  const { text, finishReason } = await retryAfterInterruption(() =>
    inference.withLanguageModel({ priority: 'interactive', signal }, (engine, engineSignal) =>
      engine.complete({ ...buildHighlightRequest(section), signal: engineSignal }),
    ),
  );
  throwIfAborted(signal);
  if (finishReason === 'context_full') {
    throw new RangeError(`A section of ${section.sentences.length} sentences exceeds the model's context`);
  }
  return parsePickedSentences(text, section);
}

/**
 * Picks from every section, then saves all picks in one transaction and returns their number. Rejects with
 * `AbortError` if `signal` is aborted, the recording is deleted or its transcript is replaced.
 */
export async function generateHighlights(
  { adapters, db }: CoreContext,
  recordingId: string,
  { inference, signal, onProgress }: GenerationOptions,
): Promise<number> {
  const sections = await buildSections(await listParagraphs(db, recordingId));
  const quotes: Quote[] = [];
  for (const [sectionIndex, section] of sections.entries()) {
    quotes.push(...(await pickSentences(inference, section, signal)));
    const { paragraphId } = section.sentences[0]!;
    const paragraph = await db
      .selectFrom('paragraphs')
      .select('id')
      .where('id', '=', paragraphId)
      .executeTakeFirst();
    if (!paragraph) throw new AbortError();
    onProgress((sectionIndex + 1) / sections.length);
  }
  throwIfAborted(signal);
  return db
    .transaction()
    .execute((transaction) => replaceModelHighlights(transaction, adapters.idGenerator, recordingId, quotes));
}
