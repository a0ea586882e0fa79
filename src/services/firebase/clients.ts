import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import * as firestore from 'firebase/firestore';
import * as firestoreLite from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  region: string;
}

export interface FirebaseClients {
  auth: Auth;
  functions: Functions;
  functionsUrl: string;
  /** For reads and writes: it fails at once when offline and queues nothing. */
  liteDatabase: firestoreLite.Firestore;
  /** For listeners alone. */
  liveDatabase: firestore.Firestore;
}

export function createFirebaseClients(
  { apiKey, projectId, region }: FirebaseSettings,
  persistence: Persistence,
  appName?: string
): FirebaseClients {
  const app = initializeApp({ apiKey, projectId }, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, region),
    functionsUrl: `https://${region}-${projectId}.cloudfunctions.net`,
    liteDatabase: firestoreLite.getFirestore(app),
    liveDatabase: firestore.getFirestore(app),
  };
}
