import type { ResolvedWorkspace } from '../../domain/api/signIn';
import type { Actor } from '../../domain/records';

/** What the app keeps of a sign-in, so that it can start without the network. */
export interface LocalSession {
  sessionId: string;
  actor: Actor;
  scopeName: string;
  workspace: ResolvedWorkspace;
  /** By this device's clock, which may differ from the server's. */
  expiresAtMs: number;
}

export type SessionEndCause = 'signedOut' | 'ended';
