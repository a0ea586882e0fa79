import { randomUUID } from 'node:crypto';
import type { Auth } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import type { Account, Session } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { pickScope } from '../../domain/scope';
import { computeHmac } from './hashing';

const REQUEST_TIMEOUT_MS = 10_000;
// Firebase answers with the second when e-mail enumeration protection is on.
const WRONG_PASSWORD_MESSAGES = [
  'INVALID_PASSWORD',
  'INVALID_LOGIN_CREDENTIALS',
];

export type Credential = Pick<Account, 'credentialUid' | 'credentialEmail'>;

export interface CredentialStore {
  createCredential(password: string): Promise<Credential>;
  deleteCredential(credential: Credential): Promise<void>;
  /** Throws a `tryLater` refusal when Firebase cannot answer. */
  verifyPassword(credential: Credential, password: string): Promise<boolean>;
  createSessionToken(session: Session): Promise<string>;
}

export interface CredentialSettings {
  getIdentityToolkitUrl(): string;
  getApiKey(): string;
  getPasswordSecret(): string;
}

export function createCredentialStore(
  auth: Auth,
  settings: CredentialSettings
): CredentialStore {
  // Firebase stores an HMAC of the password, so that guesses sent straight to
  // Firebase cannot bypass the lock.
  function derivePassword(password: string): string {
    return computeHmac(settings.getPasswordSecret(), password.normalize('NFC'));
  }

  async function requestSignIn(
    credential: Credential,
    password: string
  ): Promise<boolean> {
    const url = `${settings.getIdentityToolkitUrl()}/v1/accounts:signInWithPassword?key=${settings.getApiKey()}`;
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        email: credential.credentialEmail,
        password: derivePassword(password),
        returnSecureToken: true,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = (await response.json()) as { error?: { message: string } };
    const errorMessage = body.error?.message ?? '';
    if (!response.ok && !WRONG_PASSWORD_MESSAGES.includes(errorMessage)) {
      throw new Error(`HTTP ${response.status}: ${errorMessage}`);
    }
    return response.ok;
  }

  return {
    async createCredential(password) {
      const credentialEmail = `${randomUUID()}@guinze.invalid`;
      const { uid } = await auth.createUser({
        email: credentialEmail,
        password: derivePassword(password),
      });
      return { credentialUid: uid, credentialEmail };
    },

    async deleteCredential({ credentialUid }) {
      try {
        await auth.deleteUser(credentialUid);
      } catch (error) {
        // No account refers to it any more, so it grants nothing.
        logger.warn(`Could not delete credential ${credentialUid}`, error);
      }
    },

    async verifyPassword(credential, password) {
      try {
        return await requestSignIn(credential, password);
      } catch (error) {
        logger.error('accounts:signInWithPassword failed', error);
        throw new Refusal('tryLater', 'Firebase Authentication did not answer');
      }
    },

    createSessionToken(session) {
      return auth.createCustomToken(session.userId, {
        ...pickScope(session),
        role: session.role,
        sessionId: session.id,
      });
    },
  };
}
