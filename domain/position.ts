import { DAY_MS, SECOND_MS } from './calendar';

export const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_PRECISE_ACCURACY_M = 100;
export const POSITION_RETENTION_MS = 30 * DAY_MS;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PositionFix extends Coordinates {
  accuracyM: number;
  /** Whether the phone reported the fix as coming from a mock provider. */
  mocked: boolean;
}

export function isImprecise({ accuracyM }: PositionFix): boolean {
  return accuracyM > MAX_PRECISE_ACCURACY_M;
}
