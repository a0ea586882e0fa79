import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { registerTimezone } from '../../../domain/calendar';
import { useServices } from '../../hooks';
import { deleteStoredQueries } from '../../services/queryCache';
import {
  deleteStoredSession,
  readStoredSession,
  writeStoredSession,
} from '../../services/storedSession';
import type { LocalSession, SessionEndCause } from '../../types/session';
import { SignInFlow } from '../signIn';
import { SessionProvider } from './SessionProvider';

interface SessionGateProps {
  onSessionEnd?(): Promise<void>;
  children: ReactNode;
}

export function SessionGate({
  onSessionEnd,
  children,
}: SessionGateProps): ReactElement | null {
  const { backend, storage, secureStorage } = useServices();
  const [session, setSession] = useState<LocalSession | null>();
  const [endCause, setEndCause] = useState<SessionEndCause>();

  const activateSession = useCallback((localSession: LocalSession) => {
    registerTimezone(localSession.workspace.packedTimezone);
    setSession(localSession);
  }, []);

  const endSession = useCallback(
    async (cause: SessionEndCause) => {
      setEndCause(cause);
      setSession(null);
      await Promise.all([
        deleteStoredSession(secureStorage),
        deleteStoredQueries(storage),
        backend.signOut(),
        onSessionEnd?.(),
      ]);
    },
    [backend, onSessionEnd, secureStorage, storage]
  );

  useEffect(() => {
    readStoredSession(secureStorage).then(
      (stored) => {
        if (stored === null) {
          setSession(null);
        } else if (stored.expiresAtMs <= Date.now()) {
          endSession('ended');
        } else {
          activateSession(stored);
        }
      },
      () => endSession('ended')
    );
  }, [activateSession, endSession, secureStorage]);

  async function startSession(localSession: LocalSession): Promise<void> {
    await writeStoredSession(secureStorage, localSession);
    activateSession(localSession);
  }

  if (session === undefined) {
    return null;
  }
  if (session === null) {
    return (
      <SignInFlow
        hasSessionEnded={endCause === 'ended'}
        onSignedIn={startSession}
      />
    );
  }
  return (
    <SessionProvider
      key={session.sessionId}
      session={session}
      onEnd={endSession}
    >
      {children}
    </SessionProvider>
  );
}
