import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import { HOUR_MS } from '../../domain/calendar';
import { createIsolatedContext } from '../support/network';
import { getTestStack } from '../support/testStack';

export const SCOPE = {
  networkId: 'network1',
  branchId: 'branch1',
  posId: 'pos1',
};

const AGENT = { ...SCOPE, role: 'agent', userId: 'agent' };
const MANAGER = {
  ...SCOPE,
  role: 'branchManager',
  userId: 'manager',
  posId: null,
};
const ADMINISTRATOR = {
  ...MANAGER,
  role: 'networkAdmin',
  userId: 'administrator',
  branchId: null,
};

// Each caller who must be denied differs in one respect from one who is allowed.
const CALLERS = {
  signedOut: null,
  passwordOnly: { ...AGENT, provider: 'password' },
  revokedSession: { ...AGENT, session: { revoked: true } },
  expiredSession: { ...AGENT, session: { expiresAt: new Date(0) } },
  borrowedSession: { ...AGENT, session: { userId: 'colleague' } },
  agent: AGENT,
  colleague: { ...AGENT, userId: 'colleague' },
  otherPointOfSale: { ...AGENT, userId: 'otherAgent', posId: 'pos2' },
  manager: MANAGER,
  otherBranch: { ...MANAGER, userId: 'otherManager', branchId: 'branch2' },
  administrator: ADMINISTRATOR,
  otherNetwork: {
    ...ADMINISTRATOR,
    userId: 'otherAdministrator',
    networkId: 'network2',
  },
  agentWithoutScope: {
    ...AGENT,
    userId: 'unassigned',
    branchId: null,
    posId: null,
  },
  managerWithoutScope: { ...MANAGER, userId: 'unassigned', branchId: null },
};

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

/** Loads the real rules into an empty database, and signs every caller in. */
export async function createRulesEnvironment() {
  setLogLevel('silent');
  const { projectId, database } = createIsolatedContext();
  const [host, port] = getTestStack().firestoreHost.split(':');
  const rules = readFileSync('firestore.rules', 'utf8');
  await initializeTestEnvironment({
    projectId,
    firestore: { rules, host, port: Number(port) },
  });
  const seed = (path, data) => database.firestore.doc(path).set(data);
  await seed('workspaces/network1', { fieldEnabled: true });
  await seed('workspaces/network2', { fieldEnabled: true });

  const callers = {};
  for (const [name, caller] of Object.entries(CALLERS)) {
    const { provider = 'custom', session, ...principal } = caller ?? AGENT;
    const actor = { ...principal, userName: name, deviceId: 'device1' };
    await seed(`sessions/${name}`, {
      ...actor,
      revoked: false,
      expiresAt: new Date(Date.now() + HOUR_MS),
      ...session,
    });
    const token = {
      ...principal,
      sub: principal.userId,
      sessionId: name,
      firebase: { sign_in_provider: provider },
    };
    const firestore = getFirestore(
      initializeApp({ projectId }, projectId + name)
    );
    connectFirestoreEmulator(firestore, host, Number(port), {
      mockUserToken: caller ? token : undefined,
    });
    callers[name] = { actor, firestore };
  }

  async function listAllowedCallers(sendRequest) {
    const names = Object.keys(callers);
    const results = await Promise.all(
      names.map((name) => isAllowed(sendRequest(callers[name])))
    );
    return names.filter((_name, index) => results[index]);
  }

  return { callers, seed, listAllowedCallers };
}
