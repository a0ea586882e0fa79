import type { Auth } from 'firebase/auth';
import { Refusal } from '../../../domain/refusal';
import type { RequestOutcome, Unsubscribe } from '../../types/backend';
import { toRefusal } from './toRefusal';

export const REQUEST_TIMEOUT_MS = 20_000;

type OutcomeListener = (outcome: RequestOutcome) => void;

function withTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new Refusal('unreachable', `No response in ${timeoutMs} ms`)),
      timeoutMs
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Bounds each request in time, normalises its error and reports its outcome. */
export class RequestRunner {
  private readonly auth: Auth;
  private readonly listeners = new Set<OutcomeListener>();

  constructor(auth: Auth) {
    this.auth = auth;
  }

  watchOutcomes(listener: OutcomeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  runPublic<T>(sendRequest: () => Promise<T>): Promise<T> {
    return this.reportOutcome(withTimeout(sendRequest(), REQUEST_TIMEOUT_MS));
  }

  /**
   * Obtains the ID token first. Otherwise a slow token refresh could release a
   * write after its timeout, and a failed one would look like an ended session.
   */
  runSignedIn<T>(
    sendRequest: () => Promise<T>,
    timeoutMs = REQUEST_TIMEOUT_MS
  ): Promise<T> {
    return this.reportOutcome(
      withTimeout(this.refreshToken(), REQUEST_TIMEOUT_MS).then(() =>
        withTimeout(sendRequest(), timeoutMs)
      )
    );
  }

  private async refreshToken(): Promise<void> {
    await this.auth.authStateReady();
    if (this.auth.currentUser === null) {
      throw new Refusal('sessionEnded', 'No Firebase user is signed in');
    }
    await this.auth.currentUser.getIdToken();
  }

  private async reportOutcome<T>(request: Promise<T>): Promise<T> {
    try {
      const result = await request;
      this.listeners.forEach((listener) => listener('succeeded'));
      return result;
    } catch (error) {
      const refusal = toRefusal(error);
      this.listeners.forEach((listener) => listener(refusal.reason));
      throw refusal;
    }
  }
}
