import { signInWithCustomToken, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import {
  buildCallableRequest,
  type Operation,
  type Payload,
  type Result,
} from '../../../domain/api';
import { signInSchemas } from '../../../domain/api/signIn';
import type { Backend } from '../../types/backend';
import type { FirebaseClients } from './clients';
import { watchRecord, watchRecords } from './listeners';
import { countRecords, getRecord, listRecords, sumRecords } from './reads';
import { REQUEST_TIMEOUT_MS, RequestRunner } from './RequestRunner';
import { createMovement, setTaskDone } from './writes';

// Callables whose operations work through a batch.
const BATCH_CALLABLES = ['administration', 'imports'];
const BATCH_TIMEOUT_MS = 120_000;

export function createBackend(clients: FirebaseClients): Backend {
  const { auth, functions, liteDatabase, liveDatabase } = clients;
  const runner = new RequestRunner(auth);

  async function callOperation<Name extends Operation>(
    operation: Name,
    input: Payload<Name>
  ): Promise<Result<Name>> {
    const { functionName, data } = buildCallableRequest(operation, input);
    const timeout = BATCH_CALLABLES.includes(functionName)
      ? BATCH_TIMEOUT_MS
      : REQUEST_TIMEOUT_MS;
    const callable = httpsCallable<unknown, Result<Name>>(
      functions,
      functionName,
      { timeout }
    );
    const response = await (operation in signInSchemas
      ? runner.runPublic(() => callable(data))
      : runner.runSignedIn(() => callable(data), timeout));
    return response.data;
  }

  return {
    functionsUrl: clients.functionsUrl,
    callOperation,
    signIn: async (customToken) => {
      await runner.runPublic(() => signInWithCustomToken(auth, customToken));
    },
    signOut: () => signOut(auth),
    getRecord: (collection, id) =>
      runner.runSignedIn(() => getRecord(liteDatabase, collection, id)),
    listRecords: (spec) =>
      runner.runSignedIn(() => listRecords(liteDatabase, spec)),
    countRecords: (spec) =>
      runner.runSignedIn(() => countRecords(liteDatabase, spec)),
    sumRecords: (spec, fields) =>
      runner.runSignedIn(() => sumRecords(liteDatabase, spec, fields)),
    createMovement: (movement) =>
      runner.runSignedIn(() => createMovement(liteDatabase, movement)),
    setTaskDone: (tick) =>
      runner.runSignedIn(() => setTaskDone(liteDatabase, tick)),
    watchRecord: (collection, id, observer) =>
      watchRecord(liveDatabase, collection, id, observer),
    watchRecords: (spec, observer) =>
      watchRecords(liveDatabase, spec, observer),
    watchOutcomes: (listener) => runner.watchOutcomes(listener),
  };
}
