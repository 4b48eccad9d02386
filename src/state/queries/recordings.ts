import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { RecordingCursor } from '../../core/recordings/listRecordings';
import { useServices } from '../services';

export function useRecordingPages() {
  const { recordings } = useServices();
  return useInfiniteQuery({
    queryKey: ['recordings', 'pages'],
    queryFn: ({ pageParam }) => recordings.listRecordings(pageParam),
    initialPageParam: null as RecordingCursor | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useRecoveredRecordings() {
  const { recordings } = useServices();
  return useQuery({ queryKey: ['recordings', 'recovered'], queryFn: recordings.listRecoveredRecordings });
}

export function useRecordingSearch(query: string) {
  const { recordings } = useServices();
  return useQuery({
    queryKey: ['recordings', 'search', query],
    queryFn: () => recordings.searchRecordings(query),
    placeholderData: keepPreviousData,
  });
}
