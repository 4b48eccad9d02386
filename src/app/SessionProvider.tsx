import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { openSession, type Session } from '../core/openSession';
import type { Adapters } from '../ports/Adapters';
import { createQueryClient } from '../state/createQueryClient';
import { ReopenSessionContext, ServicesContext, useAdapters } from '../state/services';
import { ErrorBoundary } from './ErrorBoundary';
import { StartupErrorScreen, StartupScreen } from './StartupScreens';

type SessionState =
  | { status: 'opening' }
  | { status: 'open'; session: Session; queryClient: QueryClient }
  | { status: 'failed'; error: unknown };

interface SessionProviderProps {
  onSessionOpen?: (session: Session) => void;
  onReady?: () => void;
  children: ReactNode;
}

// Android remounts the whole app when it recreates the activity, so this must outlive the component.
const sessionClosings = new WeakMap<Adapters, Promise<unknown>>();

export function SessionProvider({ onSessionOpen, onReady, children }: SessionProviderProps) {
  const adapters = useAdapters();
  const store = useStore();
  const [state, setState] = useState<SessionState>({ status: 'opening' });
  const [attemptIndex, setAttemptIndex] = useState(0);

  const handleOpen = useEffectEvent((session: Session) => {
    setState({ status: 'open', session, queryClient: createQueryClient(session.context) });
    onSessionOpen?.(session);
    onReady?.();
  });
  const handleError = useEffectEvent((error: unknown) => {
    adapters.errorReporter.report(error, 'open session');
    setState({ status: 'failed', error });
    onReady?.();
  });

  useEffect(() => {
    const opening = Promise.resolve(sessionClosings.get(adapters)).then(() => openSession(adapters, store));
    opening.then(handleOpen, handleError);
    return () => {
      const closing = opening.then((session) => session.close());
      sessionClosings.set(adapters, Promise.allSettled([closing]));
    };
  }, [adapters, store, attemptIndex]);

  const reopenSession = useCallback(() => {
    setState({ status: 'opening' });
    setAttemptIndex((index) => index + 1);
  }, []);

  if (state.status === 'opening') return <StartupScreen />;
  if (state.status === 'failed') return <StartupErrorScreen error={state.error} onRetry={reopenSession} />;
  return (
    <ReopenSessionContext value={reopenSession}>
      <ServicesContext value={state.session.services}>
        <QueryClientProvider client={state.queryClient}>
          <ErrorBoundary errorReporter={adapters.errorReporter}>{children}</ErrorBoundary>
        </QueryClientProvider>
      </ServicesContext>
    </ReopenSessionContext>
  );
}
