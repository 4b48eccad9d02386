import { skipToken, useQuery } from '@tanstack/react-query';

import type { ThreadCursor } from '../../core/chat/threadStore';
import type { SearchScope } from '../../core/search/SearchScope';
import { useServices } from '../services';
import { usePagedQuery } from './usePagedQuery';

export function useThreads() {
  const { chat } = useServices();
  return usePagedQuery({
    queryKey: ['threads', 'list'],
    loadPage: (cursor: ThreadCursor | null) => chat.listThreads(cursor),
    getItems: (page) => page.threads,
  });
}

export function useThread(threadId: string | undefined) {
  const { chat } = useServices();
  return useQuery({
    queryKey: ['threads', 'detail', threadId],
    queryFn: threadId === undefined ? skipToken : () => chat.getThread(threadId),
  });
}

/** Newest first. */
export function useTurns(threadId: string | undefined) {
  const { chat } = useServices();
  return usePagedQuery({
    queryKey: ['messages', threadId],
    loadPage:
      threadId === undefined ? undefined : (cursor: number | null) => chat.listTurns(threadId, cursor),
    getItems: (page) => page.turns,
  });
}

/** The most recently changed source in `scope`, or null if the scope is empty. */
export function useNewestSource(scope: SearchScope, { enabled = true } = {}) {
  const { knowledge } = useServices();
  return useQuery({
    queryKey: ['sources', 'newest', scope],
    async queryFn() {
      const sourceId =
        scope.kind === 'source' ? scope.sourceId : (await knowledge.listSources(scope)).sources[0]?.id;
      return sourceId === undefined ? null : knowledge.getSource(sourceId);
    },
    enabled,
  });
}
