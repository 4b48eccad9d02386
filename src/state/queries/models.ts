import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services';

/** Other apps and a running download change the free space without a change event, so it is polled. */
const STORAGE_POLL_INTERVAL_MS = 3000;

export function useDeviceStorage() {
  const { models } = useServices();
  return useQuery({
    queryKey: ['models', 'deviceStorage'],
    queryFn: models.getStorageInfo,
    refetchInterval: STORAGE_POLL_INTERVAL_MS,
  });
}
