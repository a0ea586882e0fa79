import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import {
  SessionContext,
  useIsOnline,
  useServices,
  type SessionState,
} from '../../hooks';
import { createQueryCache } from '../../services/queryCache';
import type { LocalSession, SessionEndCause } from '../../types/session';
import { useSessionMonitor } from './useSessionMonitor';

interface SessionProviderProps {
  session: LocalSession;
  onEnd(cause: SessionEndCause): Promise<void>;
  children: ReactNode;
}

export function SessionProvider({
  session,
  onEnd,
  children,
}: SessionProviderProps): ReactElement {
  const { backend, storage, crashReporter } = useServices();
  const isOnline = useIsOnline();
  const [cache] = useState(() => createQueryCache(storage, session.sessionId));

  const isEndingRef = useRef(false);

  const endSession = useCallback(
    async (cause: SessionEndCause) => {
      // The monitor also reports the revocation that a sign-out causes.
      if (isEndingRef.current) {
        return;
      }
      isEndingRef.current = true;
      if (cause === 'signedOut') {
        // The device forgets its tokens even if the server cannot be told.
        await Promise.allSettled([backend.callOperation('signOut', {})]);
      }
      cache.close();
      await onEnd(cause);
    },
    [backend, cache, onEnd]
  );
  useSessionMonitor(session, () => endSession('ended'));

  useEffect(() => {
    if (isOnline) {
      cache.client.invalidateQueries(undefined, { cancelRefetch: false });
    }
  }, [cache, isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active')
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const { role, networkId } = session.actor;
    crashReporter?.setContext({ role, workspaceId: networkId });
    return () => crashReporter?.setContext(null);
  }, [crashReporter, session]);

  const sessionState = useMemo(
    (): SessionState => ({
      ...session,
      signOut: () => endSession('signedOut'),
    }),
    [endSession, session]
  );

  return (
    <SessionContext value={sessionState}>
      <PersistQueryClientProvider
        client={cache.client}
        persistOptions={cache.persistOptions}
        onSuccess={() =>
          cache.client.invalidateQueries({ refetchType: 'none' })
        }
      >
        {children}
      </PersistQueryClientProvider>
    </SessionContext>
  );
}
