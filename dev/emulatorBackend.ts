import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import * as firestore from 'firebase/firestore';
import * as firestoreLite from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createBackend } from '../src/services/firebase/backend';
import {
  createFirebaseClients,
  type FirebaseClients,
} from '../src/services/firebase/clients';
import type { Backend } from '../src/types/backend';
import { REGION, type StackAddresses } from './stack/types';

function splitAddress(address: string): [host: string, port: number] {
  const [, host = '', port] = /([\w.]+):(\d+)/.exec(address) ?? [];
  return [host, Number(port)];
}

export function createEmulatorClients(
  { projectId, authHost, firestoreHost, functionsUrl }: StackAddresses,
  persistence: Persistence,
  appName?: string
): FirebaseClients {
  const settings = { apiKey: 'emulator', projectId, region: REGION };
  const clients = createFirebaseClients(settings, persistence, appName);
  connectAuthEmulator(clients.auth, `http://${authHost}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(clients.functions, ...splitAddress(functionsUrl));
  firestore.connectFirestoreEmulator(
    clients.liveDatabase,
    ...splitAddress(firestoreHost)
  );
  firestoreLite.connectFirestoreEmulator(
    clients.liteDatabase,
    ...splitAddress(firestoreHost)
  );
  return { ...clients, functionsUrl };
}

export function createEmulatorBackend(
  ...args: Parameters<typeof createEmulatorClients>
): Backend {
  return createBackend(createEmulatorClients(...args));
}
