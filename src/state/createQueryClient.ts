import { QueryCache, QueryClient } from '@tanstack/react-query';

import type { CoreContext } from '../core/runtime/CoreContext';
import { invalidateQueriesOnChange } from './invalidateQueries';

/** Queries read the local database, so they ignore connectivity and stay fresh until a change event. */
export function createQueryClient(context: CoreContext): QueryClient {
  const { adapters, tasks } = context;
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (!tasks.shutdownSignal.aborted)
          adapters.errorReporter.report(error, `query ${String(query.queryKey[0])}`);
      },
    }),
    defaultOptions: {
      // Without a cache, a reopened screen never shows rows from before a change.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
  invalidateQueriesOnChange(context, queryClient);
  return queryClient;
}
