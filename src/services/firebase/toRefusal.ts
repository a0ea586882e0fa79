import type { RefusalReason } from '../../../domain/api';
import { Refusal, type RefusalDetails } from '../../../domain/refusal';

interface FirebaseFailure {
  code?: string;
  message?: string;
  details?: RefusalDetails & { reason?: RefusalReason };
}

const REASONS_BY_CODE: Record<string, RefusalReason> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/invalid-user-token': 'sessionEnded',
  'auth/user-disabled': 'sessionEnded',
  'auth/user-token-expired': 'sessionEnded',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/resource-exhausted': 'tryLater',
  'permission-denied': 'forbidden',
  'resource-exhausted': 'tryLater',
  'deadline-exceeded': 'unreachable',
  'unavailable': 'unreachable',
  // The lite SDK's code for a failed fetch.
  'unknown': 'unreachable',
};

export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const { code = '', message = '', details } = error as FirebaseFailure;
  if (details?.reason !== undefined) {
    return new Refusal(details.reason, message, details);
  }
  // The Functions SDK reports a failed fetch as `internal` with HTTP status 0.
  if (code === 'functions/internal' && message.endsWith('[0]')) {
    return new Refusal('unreachable', message);
  }
  return new Refusal(REASONS_BY_CODE[code] ?? 'unexpected', message, { code });
}
