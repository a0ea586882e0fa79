import type { UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { isImprecise } from '../../../../domain/position';
import { createRequestId, useServices, useWrite } from '../../../hooks';
import { usePositionReader } from './usePositionReader';

export function useCheckIn(): UseMutationResult<
  { wasImprecise: boolean },
  Error,
  void
> {
  const { backend } = useServices();
  const readPosition = usePositionReader();
  // Kept until a check-in is confirmed, so that a retry cannot save a second one.
  const requestIdRef = useRef(createRequestId());
  return useWrite(async () => {
    const position = await readPosition();
    await backend.callOperation('checkIn', {
      requestId: requestIdRef.current,
      position,
    });
    requestIdRef.current = createRequestId();
    return { wasImprecise: isImprecise(position) };
  }, ['checkIns', 'kpis']);
}
