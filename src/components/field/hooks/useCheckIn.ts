import type { UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { MINUTE_MS } from '../../../../domain/calendar';
import { isImprecise } from '../../../../domain/position';
import { createRequestId, useServices, useWrite } from '../../../hooks';
import { usePositionReader } from './usePositionReader';

// A tap later than this after an unconfirmed check-in is a new check-in.
const RETRY_WINDOW_MS = 10 * MINUTE_MS;

export function useCheckIn(): UseMutationResult<
  { wasImprecise: boolean },
  Error,
  void
> {
  const { backend } = useServices();
  const readPosition = usePositionReader();
  // Kept until a check-in is confirmed, so that a retry cannot save a second one.
  const requestRef = useRef<{ id: string; expiresAtMs: number }>(null);
  return useWrite(async () => {
    const position = await readPosition();
    if (
      requestRef.current === null ||
      requestRef.current.expiresAtMs < Date.now()
    ) {
      requestRef.current = {
        id: createRequestId(),
        expiresAtMs: Date.now() + RETRY_WINDOW_MS,
      };
    }
    await backend.callOperation('checkIn', {
      requestId: requestRef.current.id,
      position,
    });
    requestRef.current = null;
    return { wasImprecise: isImprecise(position) };
  }, ['checkIns', 'kpis']);
}
