import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { RecordingCursor } from '../../core/recordings/listRecordings';
import { useServices } from '../services';
import { usePagedQuery } from './usePagedQuery';

export function useRecordings() {
  const { recordings } = useServices();
  return usePagedQuery({
    queryKey: ['recordings', 'list'],
    loadPage: (cursor: RecordingCursor | null) => recordings.listRecordings(cursor),
    getItems: (page) => page.recordings,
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
