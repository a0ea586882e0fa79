import type { Role } from '../../domain/scope';
import type { LocalSession } from '../../src/types/session';

export const REGION = 'europe-west1';

export interface StackAddresses {
  projectId: string;
  functionsUrl: string;
  firestoreHost: string;
  authHost: string;
}

export interface StackDescription extends StackAddresses {
  hubHost: string;
  inboxUrl: string;
  passwordSecret: string;
  signingSecret: string;
}

export interface TestLogin {
  workspace: string;
  login: string;
  password: string;
  name: string;
  /** Where the member's codes go. */
  address: string;
  role: Role;
  deviceId: string;
  deviceSecret: string;
}

/** What a device holds after a sign-in. */
export interface PresetSession {
  customToken: string;
  localSession: LocalSession;
}

export interface InboxMessage {
  to: string;
  text: string;
  at: string;
}

/** A stand-in device's secret follows from its ID, so scripts and browsers can share one. */
export function getStandInSecret(deviceId: string): string {
  return `stand-in-secret-${deviceId}`;
}

export function getIdentityToolkitUrl({ authHost }: StackAddresses): string {
  return `http://${authHost}/identitytoolkit.googleapis.com`;
}
