import type { Query, QueryClient } from '@tanstack/react-query';

import type { ChangeEvent, ChangeTopic } from '../core/runtime/changeEvents';
import type { CoreContext } from '../core/runtime/CoreContext';
import { createWorker } from '../core/runtime/worker';
import { createBurstThrottle } from './createBurstThrottle';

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

/** A bulk import emits these for every file, and rendering each change would take longer than reading the file. */
const THROTTLED_TOPICS: readonly ChangeTopic[] = ['sources', 'categories', 'imports', 'searchIndex'];

function isAffected({ queryKey: [topic, entityId] }: Query, event: ChangeEvent): boolean {
  const affectedTopics: readonly unknown[] = [event.topic, ...(DEPENDENT_TOPICS[event.topic] ?? [])];
  if (!affectedTopics.includes(topic)) return false;
  const isPerEntity = PER_ENTITY_TOPICS.includes(topic) && PER_ENTITY_TOPICS.includes(event.topic);
  return !isPerEntity || event.id === undefined || event.id === entityId;
}

/**
 * Returns the function that queues an event. Events that arrive during a refetch are handled together after it,
 * so a burst cannot starve a query.
 */
function createInvalidator(
  { tasks }: CoreContext,
  queryClient: QueryClient,
  waitBeforeRefetch?: () => Promise<void>,
) {
  const pendingEvents: ChangeEvent[] = [];

  const worker = createWorker(tasks, 'invalidate queries', async () => {
    if (pendingEvents.length === 0) return false;
    if (waitBeforeRefetch) await waitBeforeRefetch();
    const events = pendingEvents.splice(0);
    const filters = { predicate: (query: Query) => events.some((event) => isAffected(query, event)) };
    // Invalidation alone does not restart a first fetch, which may have read the rows before the change.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
    return true;
  });

  return (event: ChangeEvent) => {
    pendingEvents.push(event);
    worker.wake();
  };
}

export function invalidateQueriesOnChange(context: CoreContext, queryClient: QueryClient): void {
  const queueEvent = createInvalidator(context, queryClient);
  const queueThrottledEvent = createInvalidator(context, queryClient, createBurstThrottle());
  context.tasks.onShutdown(
    context.changes.subscribe((event) =>
      THROTTLED_TOPICS.includes(event.topic) ? queueThrottledEvent(event) : queueEvent(event),
    ),
  );
}
