import { randomInt, randomUUID } from 'node:crypto';
import { importFile } from '../../dev/network/imports';
import { recordMovement } from '../../dev/network/movements';
import { NetworkBuilder } from '../../dev/network/NetworkBuilder';
import {
  createEmulatorContext,
  withClock,
} from '../../dev/stack/emulatorContext';
import { buildLiveSessionsQuery } from '../../domain/queries/members';
import { validateMovement } from '../../functions/movements/validateMovement';
import { signOut } from '../../functions/signIn/signOut';
import { getTestStack } from './testStack';

export const OPENED_AT = '2025-01-01T06:00:00.000Z';

/** A context on an empty database of its own, where no trigger fires. */
export function createIsolatedContext() {
  const projectId = `demo-${randomUUID()}`;
  return { ...createEmulatorContext(getTestStack(), projectId), projectId };
}

/** Another server instance on the same database, with its own queues. */
export function createSecondInstance(context) {
  return {
    ...context,
    database: createEmulatorContext(getTestStack(), context.projectId).database,
  };
}

export async function listDocuments(firestore) {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(
    collections.map((collection) => collection.get())
  );
  return snapshots.flatMap(({ docs }) => docs);
}

export async function clearDatabase({ projectId }) {
  const url = `http://${getTestStack().firestoreHost}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) {
    throw new Error(`Clearing ${projectId} returned HTTP ${response.status}`);
  }
}

export function createPhoneNumber() {
  return `62${randomInt(1_000_000, 10_000_000)}`;
}

/** One branch, one point of sale, and the affiliation of "One affiliation's day". */
export async function createTestNetwork(
  context = createIsolatedContext(),
  options = {}
) {
  const builder = await NetworkBuilder.create(context, {
    code: `test-${randomUUID().slice(0, 13)}`,
    name: 'Réseau Test',
    timezone: 'Africa/Conakry',
    fieldEnabled: true,
    ...options.workspace,
  });
  const branchId = await builder.addBranch('Agence de Madina');
  const posId = await builder.addPointOfSale(branchId, 'Madina Marché');
  // One at a time: parallel sign-ins deadlock on the emulator for seconds.
  const agent = await builder.addMember({
    role: 'agent',
    displayName: 'Mariama Diallo',
    posId,
    ...options.agent,
  });
  const manager = await builder.addMember({
    role: 'branchManager',
    displayName: 'Alpha Camara',
    branchId,
  });
  const administrator = await builder.addMember({
    role: 'networkAdmin',
    displayName: 'Hawa Bangoura',
  });

  function addAffiliation(holder, overrides = {}) {
    return builder.addAffiliation(holder, {
      operatorName: 'Orange Money',
      openedAt: OPENED_AT,
      cashDebt: '2000000',
      savings: '50000',
      sims: [{ msisdn: createPhoneNumber(), uvStock: '3000000' }],
      commissionShareBps: 8000,
      savingsRateBps: 1000,
      ...overrides,
    });
  }

  const affiliation = await addAffiliation(agent, {
    sims: [{ msisdn: '620000002', uvStock: '3000000' }],
    ...options.affiliation,
  });

  function addMovement({ by = agent, on = affiliation, at, ...movement }) {
    return recordMovement(
      at ? withClock(context, new Date(at)) : context,
      by,
      on,
      movement
    );
  }

  return {
    context,
    builder,
    workspace: builder.workspace,
    branchId,
    posId,
    agent,
    manager,
    administrator,
    affiliation,
    simId: Object.keys(affiliation.sims)[0],
    addAffiliation,
    addMovement,

    async addValidatedMovement(movementOptions) {
      const movement = await addMovement(movementOptions);
      const validator =
        movement.createdBy === manager.userId ? administrator : manager;
      await validateMovement(context, validator, { movementId: movement.id });
      return movement;
    },

    reverseMovement({ id: reversesId, amount }) {
      return this.addValidatedMovement({
        type: 'reversal',
        amount,
        reversesId,
        note: 'Erreur de saisie',
      });
    },
    /** Adds an agent at a new point of sale. */
    async addAgent(displayName, agentBranchId = branchId) {
      const agentPosId = await builder.addPointOfSale(
        agentBranchId,
        `Kiosque ${displayName}`
      );
      return builder.addMember({
        role: 'agent',
        displayName,
        posId: agentPosId,
      });
    },

    async revokeSessions({ userId }) {
      for (const session of await context.database.listRecords(
        buildLiveSessionsQuery(userId, new Date())
      )) {
        await signOut(context, session);
      }
    },

    importRows(rows, accounts = []) {
      return importFile(context, administrator, { rows, accounts });
    },

    async getFigures({ id } = affiliation) {
      const { uvStock, cashDebt, savings } = await builder.getAffiliation(id);
      return { uvStock, cashDebt, savings };
    },

    getRecord(collection, id) {
      return context.database.getRecord(collection, id);
    },

    listRecords(collection, fields = {}) {
      const filters = Object.entries({
        networkId: builder.workspace.id,
        ...fields,
      });
      return context.database.listRecords({
        collection,
        filters: filters.map(([field, value]) => [field, '==', value]),
      });
    },
  };
}

/**
 * Creates a network in the database that the functions serve. It is built apart
 * and copied in, because parallel set-ups wait on the emulator's collection locks.
 */
export async function createServedNetwork({ database }, options = {}) {
  const network = await createTestNetwork(createIsolatedContext(), options);
  const { firestore } = network.context.database;
  const batch = database.firestore.batch();
  for (const document of await listDocuments(firestore)) {
    batch.create(database.firestore.doc(document.ref.path), document.data());
  }
  await Promise.all([batch.commit(), firestore.terminate()]);
  network.context.database = database;
  return network;
}
