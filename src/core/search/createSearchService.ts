import type { CoreContext } from '../runtime/CoreContext';
import { createRetriever } from './createRetriever';
import { createIndexer } from './indexing/createIndexer';
import { createIndexPurger } from './indexing/createIndexPurger';
import { listRelatedSources } from './listRelatedSources';
import { locateEvidence } from './locateEvidence';
import { listSourcePassages } from './passageStore';
import type { SearchDependencies } from './SearchDependencies';
import { searchSources, type SourceQuery } from './searchSources';
import { createEmbeddingQueue } from './vectors/createEmbeddingQueue';
import { createVectorSearch } from './vectors/createVectorSearch';

export type SearchService = ReturnType<typeof createSearchService>;

export function createSearchService(context: CoreContext, dependencies: SearchDependencies) {
  const { adapters, changes, db, tasks } = context;
  const vectorSearch = createVectorSearch(context, dependencies);
  const embeddingQueue = createEmbeddingQueue(context, dependencies);
  const purger = createIndexPurger(context, vectorSearch.unloadIndex);
  const indexer = createIndexer(context, wakeWorkers);

  function wakeWorkers(): void {
    purger.wake();
    embeddingQueue.wake();
  }

  return {
    async start(): Promise<void> {
      tasks.onShutdown(
        changes.subscribe(({ topic }) => {
          if (topic === 'sources' || topic === 'models') wakeWorkers();
        }),
      );
      tasks.onShutdown(adapters.deviceInfo.subscribeToBattery(embeddingQueue.wake));
      tasks.onShutdown(adapters.appLifecycle.subscribe(embeddingQueue.wake));
      tasks.onShutdown(adapters.appLifecycle.subscribeToMemoryWarnings(vectorSearch.unloadIndex));
      indexer.resumeJobs();
      wakeWorkers();
    },
    /** Null when nothing waits for an installed embedder. */
    embeddingProgressAtom: embeddingQueue.progressAtom,
    hasEmbeddingFailedAtom: embeddingQueue.hasFailedAtom,
    retryEmbedding: embeddingQueue.retry,
    /** Call after committing a source with `indexStatus` `pending`. Resolves when keyword search finds it. */
    indexSource: indexer.indexSource,
    searchSources: (request: SourceQuery) => searchSources(db, request),
    listRelatedSources: (sourceId: string) => listRelatedSources(db, sourceId),
    retrievePassages: createRetriever(db, vectorSearch),
    listSourcePassages: (sourceId: string) => listSourcePassages(db, sourceId),
    locateEvidence,
  };
}
