import type { Query, QueryClient } from '@tanstack/react-query';

import type { ChangeEvent, ChangeTopic } from '../core/runtime/changeEvents';
import type { CoreContext } from '../core/runtime/CoreContext';
import { createWorker } from '../core/runtime/worker';

// A query key starts with the topic that the query reads: ['sources', 'detail', sourceId].

/** Queries on these topics have the entity id second, as in ['transcript', recordingId, 'paragraphs']. */
const PER_ENTITY_TOPICS: readonly unknown[] = [
  'messages',
  'transcript',
  'highlights',
] satisfies ChangeTopic[];

/** The other topics whose queries also read the data that changed. */
const DEPENDENT_TOPICS: Partial<Record<ChangeTopic, readonly ChangeTopic[]>> = {
  sources: ['categories', 'threads', 'messages', 'recordings', 'backups'],
  recordings: ['backups'],
  categories: ['sources', 'threads', 'imports'],
  searchIndex: ['sources'],
  messages: ['threads'],
  transcript: ['highlights', 'recordings'],
};

function isAffected({ queryKey: [topic, entityId] }: Query, event: ChangeEvent): boolean {
  const affectedTopics: readonly unknown[] = [event.topic, ...(DEPENDENT_TOPICS[event.topic] ?? [])];
  if (!affectedTopics.includes(topic)) return false;
  const isPerEntity = PER_ENTITY_TOPICS.includes(topic) && PER_ENTITY_TOPICS.includes(event.topic);
  return !isPerEntity || event.id === undefined || event.id === entityId;
}

/** Events that arrive during a refetch are handled together after it, so a burst cannot starve a query. */
export function invalidateQueriesOnChange({ changes, tasks }: CoreContext, queryClient: QueryClient): void {
  const pendingEvents: ChangeEvent[] = [];

  const worker = createWorker(tasks, 'invalidate queries', async () => {
    const events = pendingEvents.splice(0);
    if (events.length === 0) return false;
    const filters = { predicate: (query: Query) => events.some((event) => isAffected(query, event)) };
    // Invalidation alone does not restart a first fetch, which may have read the rows before the change.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
    return true;
  });

  tasks.onShutdown(
    changes.subscribe((event) => {
      pendingEvents.push(event);
      worker.wake();
    }),
  );
}
