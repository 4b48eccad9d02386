import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters, useServices } from '../services';

/** Newest first. */
export function useTranslationHistory() {
  const { translation } = useServices();
  return useInfiniteQuery({
    queryKey: ['translations', 'history'],
    initialPageParam: null as number | null,
    queryFn: ({ pageParam }) => translation.listHistory(pageParam),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.translations),
  });
}

/** The user installs voices outside the app, so the list is read again whenever they return. */
export function useSpeakableLanguages({ enabled }: { enabled: boolean }) {
  const { translation } = useServices();
  const { appLifecycle } = useAdapters();
  const query = useQuery({
    queryKey: ['voices'],
    queryFn: translation.speech.listSpeakableLanguages,
    staleTime: 0,
    enabled,
  });
  const { refetch } = query;

  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (enabled && state === 'active') void refetch();
      }),
    [appLifecycle, enabled, refetch],
  );

  return query;
}
