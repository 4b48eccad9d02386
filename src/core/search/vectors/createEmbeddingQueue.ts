import { atom } from 'jotai/vanilla';

import { AbortError, isAbortError, withAbortController } from '../../runtime/abort';
import type { CoreContext } from '../../runtime/CoreContext';
import { RepeatedCrashError, resetCrashCount, runWithCrashGuard } from '../../runtime/crashGuard';
import { createWorker } from '../../runtime/worker';
import { createYielder } from '../../runtime/yielder';
import type { SearchDependencies } from '../SearchDependencies';
import {
  completeSource,
  countUnembeddedChunks,
  listUnembeddedChunks,
  queueOutdatedSources,
  saveEmbeddings,
  selectQueuedSources,
  type ChunkVector,
} from './embeddingStore';
import { isEngineUnavailable } from './isEngineUnavailable';

const CHUNKS_PER_TRANSACTION = 8;
const CRASH_GUARD_KEY = 'embedding';

/** Counts chunks since the queue was last empty. */
interface EmbeddingProgress {
  embeddedCount: number;
  totalCount: number;
  /** The battery is low. */
  isPaused: boolean;
}

/** Embeds the chunks of sources whose `indexStatus` is `keywords`, newest source first. */
export function createEmbeddingQueue(context: CoreContext, { models, inference }: SearchDependencies) {
  const { adapters, db, store, tasks } = context;
  const embedderId = models.embedderProfile.id;
  const progressAtom = atom<EmbeddingProgress | null>(null);
  /** The queue stopped after repeated crashes, and waits for `retry`. */
  const hasFailedAtom = atom(false);
  const yieldToEventLoop = createYielder();
  /** Skipped until the next launch, so that one failing source does not block the others. */
  const failedSourceIds: string[] = [];
  let embeddedCount = 0;
  /** Null when the queue may have changed since it was counted. */
  let remainingCount: number | null = null;

  async function publishProgress(isPaused: boolean): Promise<void> {
    const chunkCount = remainingCount ?? (await countUnembeddedChunks(db, embedderId));
    remainingCount = chunkCount;
    const progress = { embeddedCount, totalCount: embeddedCount + chunkCount, isPaused };
    store.set(progressAtom, chunkCount > 0 ? progress : null);
  }

  function clearProgress(): void {
    embeddedCount = 0;
    store.set(progressAtom, null);
  }

  /** Leaving the foreground aborts the job, which would otherwise wait in the scheduler. */
  function embedChunk(text: string): Promise<Float32Array> {
    return withAbortController([tasks.shutdownSignal], async (controller) => {
      if (adapters.appLifecycle.getState() !== 'active') throw new AbortError();
      const unsubscribe = adapters.appLifecycle.subscribe(
        (state) => state !== 'active' && controller.abort(),
      );
      const options = { priority: 'background', signal: controller.signal } as const;
      return inference.withEmbedder(options, (engine) => engine.embedDocument(text)).finally(unsubscribe);
    });
  }

  async function embedNextChunks(sourceId: string): Promise<void> {
    const chunks = await listUnembeddedChunks(db, embedderId, sourceId, CHUNKS_PER_TRANSACTION);
    const vectors: ChunkVector[] = [];
    // One job per chunk lets a question take the engine between any two.
    for (const { chunkId, text } of chunks) {
      vectors.push({ chunkId, vector: await embedChunk(text) });
      await yieldToEventLoop();
    }
    if (vectors.length > 0) await saveEmbeddings(db, embedderId, vectors);
    embeddedCount += vectors.length;
    if (remainingCount !== null) remainingCount = Math.max(0, remainingCount - vectors.length);
    if (chunks.length < CHUNKS_PER_TRANSACTION) await completeSource(db, embedderId, sourceId);
  }

  async function findNextSource() {
    if (!models.isSetReady('language') || store.get(hasFailedAtom)) return undefined;
    if (remainingCount === null) await queueOutdatedSources(db, embedderId);
    return selectQueuedSources(db)
      .where('id', 'not in', failedSourceIds)
      .orderBy('updatedAt', 'desc')
      .limit(1)
      .executeTakeFirst();
  }

  async function processNextBatch(): Promise<boolean> {
    await yieldToEventLoop();
    const source = await findNextSource();
    if (!source) {
      clearProgress();
      return false;
    }
    const isPaused = await adapters.deviceInfo.isBatteryLow();
    await publishProgress(isPaused);
    if (isPaused) return false;
    try {
      await runWithCrashGuard(adapters, CRASH_GUARD_KEY, () => embedNextChunks(source.id));
    } catch (error) {
      if (isAbortError(error) || isEngineUnavailable(error)) return false;
      if (error instanceof RepeatedCrashError) store.set(hasFailedAtom, true);
      else failedSourceIds.push(source.id);
      adapters.errorReporter.report(error, `embed source ${source.id}`);
    }
    return true;
  }

  const worker = createWorker(tasks, 'embed chunks', processNextBatch);

  return {
    progressAtom,
    hasFailedAtom,
    retry(): void {
      resetCrashCount(adapters, CRASH_GUARD_KEY);
      store.set(hasFailedAtom, false);
      worker.wake();
    },
    wake(): void {
      remainingCount = null;
      worker.wake();
    },
  };
}
