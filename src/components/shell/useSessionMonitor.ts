import { useEffect, useEffectEvent, useRef } from 'react';
import { isRefusal } from '../../../domain/refusal';
import { useIsOnline, useServices } from '../../hooks';
import type { LocalSession } from '../../types/session';

const CHECK_INTERVAL_MS = 3_000;

/**
 * Calls `onEnded` when the session expires or is revoked. While the app is
 * offline it keeps reading the session, which also detects the server's return.
 */
export function useSessionMonitor(
  { sessionId, expiresAtMs }: LocalSession,
  onEnded: () => void
): void {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const isVerifyingRef = useRef(false);
  const endSession = useEffectEvent(onEnded);

  const verifySession = useEffectEvent(async () => {
    if (isVerifyingRef.current) {
      return;
    }
    isVerifyingRef.current = true;
    try {
      await backend.getRecord('sessions', sessionId);
    } catch (error) {
      // The rules let a member read their session only while it is live.
      if (isRefusal(error, 'forbidden')) {
        onEnded();
      }
    } finally {
      isVerifyingRef.current = false;
    }
  });

  useEffect(
    () =>
      backend.watchRecord('sessions', sessionId, {
        onData: ({ revoked }) => {
          if (revoked) {
            endSession();
          }
        },
        onError: () => verifySession(),
      }),
    [backend, sessionId]
  );

  useEffect(
    () =>
      backend.watchOutcomes((outcome) => {
        if (outcome === 'sessionEnded') {
          endSession();
        } else if (outcome === 'forbidden') {
          verifySession();
        }
      }),
    [backend]
  );

  // An interval, because a long timeout does not run while the phone sleeps.
  useEffect(() => {
    const timer = setInterval(() => {
      if (Date.now() >= expiresAtMs) {
        endSession();
      } else if (!isOnline) {
        verifySession();
      }
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [expiresAtMs, isOnline]);
}
