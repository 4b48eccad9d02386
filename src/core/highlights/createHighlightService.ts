import { atom } from 'jotai/vanilla';

import type { ModelService } from '../models/createModelService';
import { type InferenceScheduler, ModelMissingError } from '../models/InferenceScheduler';
import { isAbortError, withAbortController } from '../runtime/abort';
import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed } from '../runtime/outcome';
import { isStorageFullError } from '../runtime/storageReserve';
import { withKeepAwake } from '../runtime/withKeepAwake';
import { generateHighlights } from './generateHighlights';
import type { HighlightService } from './HighlightService';
import { listHighlights, saveUserHighlight } from './highlightStore';

type GenerationOutcome = ReturnType<HighlightService['generate']>;

export function createHighlightService(
  context: CoreContext,
  { models, inference }: { models: ModelService; inference: InferenceScheduler },
): HighlightService {
  const { adapters, changes, db, store, tasks } = context;
  const progressAtom = atom<Readonly<Record<string, number>>>({});
  const generations = new Map<string, { controller: AbortController; outcome: GenerationOutcome }>();

  const emitChange = (recordingId?: string) => changes.emit({ topic: 'highlights', id: recordingId });

  function setProgress(recordingId: string, fraction: number | null): void {
    const fractions = { ...store.get(progressAtom) };
    if (fraction === null) delete fractions[recordingId];
    else fractions[recordingId] = fraction;
    store.set(progressAtom, fractions);
  }

  async function runGeneration(recordingId: string, signal: AbortSignal): GenerationOutcome {
    const onProgress = (fraction: number) => setProgress(recordingId, fraction);
    onProgress(0);
    try {
      const quoteCount = await withKeepAwake(adapters, `highlights-${recordingId}`, () =>
        generateHighlights(context, recordingId, { inference, signal, onProgress }),
      );
      emitChange(recordingId);
      return quoteCount > 0 ? succeed(quoteCount) : fail('no_highlights_found');
    } catch (error) {
      if (isAbortError(error)) return fail('cancelled');
      if (error instanceof ModelMissingError) return fail('model_missing');
      if (isStorageFullError(error)) return fail('insufficient_storage');
      adapters.errorReporter.report(error, 'highlights');
      return fail('highlights_failed');
    }
  }

  function startGeneration(recordingId: string): GenerationOutcome {
    const controller = new AbortController();
    const outcome = withAbortController([controller.signal, tasks.shutdownSignal], ({ signal }) =>
      runGeneration(recordingId, signal),
    ).finally(() => {
      generations.delete(recordingId);
      setProgress(recordingId, null);
    });
    generations.set(recordingId, { controller, outcome });
    tasks.track(outcome);
    return outcome;
  }

  // `isChanged` and `range` are derived from the paragraphs.
  tasks.onShutdown(changes.subscribe(({ topic, id }) => topic === 'transcript' && emitChange(id)));

  return {
    progressAtom,

    async generate(recordingId) {
      if (!models.isSetReady('language')) return fail('model_missing');
      return generations.get(recordingId)?.outcome ?? startGeneration(recordingId);
    },

    cancel: (recordingId) => generations.get(recordingId)?.controller.abort(),

    list: (recordingId) => listHighlights(db, recordingId),

    async add({ paragraphId, range }) {
      const id = adapters.idGenerator.createId();
      const recordingId = await db
        .transaction()
        .execute((transaction) => saveUserHighlight(transaction, { id, paragraphId, range }));
      if (recordingId === null) return fail('empty_selection');
      emitChange(recordingId);
      return succeed();
    },

    async remove(highlightId) {
      const deletedRow = await db
        .deleteFrom('highlights')
        .where('id', '=', highlightId)
        .returning('recordingId')
        .executeTakeFirst();
      if (deletedRow) emitChange(deletedRow.recordingId);
    },
  };
}
