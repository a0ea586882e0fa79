import { HOUR_MS, MINUTE_MS } from './calendar';

export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;
export const LOCK_DURATION_MS = 15 * MINUTE_MS;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const MAX_UNUSED_CODE_COUNT = 5;
export const UNUSED_CODE_WINDOW_MS = 15 * MINUTE_MS;
export const SESSION_LIFETIME_MS = 12 * HOUR_MS;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
