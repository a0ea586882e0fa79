import type { RefusalReason } from './api';

export type RefusalDetails = Record<string, string | number | boolean | null>;

/**
 * An expected failure. `reason` selects the text that users read and `details`
 * fills it in; `message` is for logs and API clients.
 */
export class Refusal extends Error {
  readonly reason: RefusalReason;
  readonly details: RefusalDetails;

  constructor(
    reason: RefusalReason,
    message: string,
    details: RefusalDetails = {}
  ) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
    this.details = details;
  }
}

export function isRefusal(
  error: unknown,
  reason: RefusalReason
): error is Refusal {
  return error instanceof Refusal && error.reason === reason;
}
