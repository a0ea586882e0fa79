import type { CodeSenders } from './services/codeSender';
import type { CredentialStore } from './services/credentialStore';
import type { Database } from './services/database';

/** Everything that a use case takes from outside. */
export interface ServerContext {
  database: Database;
  credentials: CredentialStore;
  codeSenders: CodeSenders;
  /** Keys the hashes of one-time codes and signs statement links. */
  getSigningSecret(): string;
  getNow(): Date;
  sleep(durationMs: number): Promise<void>;
}
