import './disableMetadataProbe';
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../../functions/context';
import type { CodeSender } from '../../functions/services/codeSender';
import { createCredentialStore } from '../../functions/services/credentialStore';
import { Database } from '../../functions/services/database';
import { getIdentityToolkitUrl, type StackDescription } from './types';

export interface EmulatorContext extends ServerContext {
  /** The latest code sent to each address. */
  sentCodes: Map<string, string>;
}

/**
 * Runs use cases in this process against the emulators. Triggers fire only for
 * the stack's own project, so another `databaseProjectId` gets none.
 */
export function createEmulatorContext(
  stack: StackDescription,
  databaseProjectId = stack.projectId
): EmulatorContext {
  process.env.FIRESTORE_EMULATOR_HOST = stack.firestoreHost;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = stack.authHost;
  const authApp = initializeApp({ projectId: stack.projectId }, randomUUID());
  const databaseApp = initializeApp(
    { projectId: databaseProjectId },
    randomUUID()
  );
  const sentCodes = new Map<string, string>();
  const recordCode: CodeSender = async (address, { text }) => {
    sentCodes.set(address, /\d{6}/.exec(text)?.[0] ?? '');
  };
  return {
    database: new Database(getFirestore(databaseApp)),
    credentials: createCredentialStore(getAuth(authApp), {
      getIdentityToolkitUrl: () => getIdentityToolkitUrl(stack),
      getApiKey: () => 'emulator',
      getPasswordSecret: () => stack.passwordSecret,
    }),
    codeSenders: { email: recordCode, sms: recordCode },
    getSigningSecret: () => stack.signingSecret,
    getNow: () => new Date(),
    sleep: async () => {},
    sentCodes,
  };
}

export function withClock<T extends ServerContext>(context: T, now: Date): T {
  return { ...context, getNow: () => now };
}

/** Runs `load` with triggers off, since each one would start an emulator process. */
export async function runWithoutTriggers<T>(
  { hubHost }: StackDescription,
  load: () => Promise<T>
): Promise<T> {
  const request = { method: 'PUT' };
  await fetch(`http://${hubHost}/functions/disableBackgroundTriggers`, request);
  try {
    return await load();
  } finally {
    await fetch(
      `http://${hubHost}/functions/enableBackgroundTriggers`,
      request
    );
  }
}
