import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters, useServices } from '../services';
import { usePagedQuery } from './usePagedQuery';

/** Newest first. */
export function useTranslationHistory() {
  const { translation } = useServices();
  return usePagedQuery({
    queryKey: ['translations', 'history'],
    loadPage: (cursor: number | null) => translation.listHistory(cursor),
    getItems: (page) => page.translations,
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
