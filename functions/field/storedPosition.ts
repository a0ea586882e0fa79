import { addMilliseconds } from '../../domain/calendar';
import { POSITION_RETENTION_MS, type PositionFix } from '../../domain/position';
import type { StoredPosition } from '../../domain/records';
import { pickScope, type Scope } from '../../domain/scope';

export function buildStoredPosition(
  id: string,
  scope: Scope,
  position: PositionFix,
  at: Date
): StoredPosition {
  return {
    ...pickScope(scope),
    ...position,
    id,
    at,
    expiresAt: addMilliseconds(at, POSITION_RETENTION_MS),
  };
}
