import { readFileSync } from 'node:fs';
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { isInScope } from '../../domain/scope';
import { createRulesEnvironment, SCOPE } from './rulesEnvironment';

const NOBODY = [];
const ADMINISTRATOR = ['administrator'];
const SUPERVISORS = ['manager', 'administrator'];
const OWNER_AND_ADMINISTRATOR = ['agent', 'administrator'];
const OWNER_AND_SUPERVISORS = ['agent', ...SUPERVISORS];
const WHOLE_SCOPE = ['agent', 'colleague', ...SUPERVISORS];

/** Who may read a record about the agent, in each collection. */
const READERS = {
  accounts: NOBODY,
  challenges: NOBODY,
  deviceSecrets: NOBODY,
  feedKeys: NOBODY,
  movementClaims: NOBODY,
  operatorCoverages: NOBODY,
  signInAttempts: NOBODY,
  simNumbers: NOBODY,
  unknownCollection: NOBODY,
  deviceRequests: ADMINISTRATOR,
  imports: ADMINISTRATOR,
  verifications: ADMINISTRATOR,
  branches: SUPERVISORS,
  authorisedDevices: OWNER_AND_ADMINISTRATOR,
  sessions: OWNER_AND_ADMINISTRATOR,
  checkIns: OWNER_AND_SUPERVISORS,
  kpis: OWNER_AND_SUPERVISORS,
  affiliations: WHOLE_SCOPE,
  affiliationSearchEntries: WHOLE_SCOPE,
  auditEntries: WHOLE_SCOPE,
  balanceLines: WHOLE_SCOPE,
  monthTotals: WHOLE_SCOPE,
  movements: WHOLE_SCOPE,
  pointsOfSale: WHOLE_SCOPE,
  searchableTransactions: WHOLE_SCOPE,
  sims: WHOLE_SCOPE,
  statements: WHOLE_SCOPE,
  tasks: WHOLE_SCOPE,
  ticketPositions: WHOLE_SCOPE,
  tickets: WHOLE_SCOPE,
  transactions: WHOLE_SCOPE,
  users: WHOLE_SCOPE,
};
const UNLISTABLE_COLLECTIONS = ['ticketPositions'];

const RECORD = {
  ...SCOPE,
  userId: 'agent',
  assigneeId: 'agent',
  targetType: 'movement',
};

let rules;

beforeAll(async () => {
  rules = await createRulesEnvironment();
  await Promise.all(
    Object.keys(READERS).map((name) => rules.seed(`${name}/record`, RECORD))
  );
});

function listReaders(path) {
  return rules.listAllowedCallers(({ firestore }) =>
    getDoc(doc(firestore, path))
  );
}

test('the table has every collection that the rules name', () => {
  const matches = readFileSync('firestore.rules', 'utf8').matchAll(
    /match \/(\w+)\/{\w+} {/g
  );
  expect(
    [...matches].map(([, name]) => name).filter((name) => !(name in READERS))
  ).toEqual(['workspaces']);
});

describe.each(Object.entries(READERS))('%s', (name, readers) => {
  const listers = UNLISTABLE_COLLECTIONS.includes(name) ? NOBODY : readers;

  test(`get: ${readers.join(', ') || 'nobody'}`, async () => {
    expect(await listReaders(`${name}/record`)).toEqual(readers);
  });

  test(`list: ${listers.join(', ') || 'nobody'}`, async () => {
    const filters = Object.entries(RECORD).map(([field, value]) =>
      where(field, '==', value)
    );
    expect(
      await rules.listAllowedCallers(({ firestore }) =>
        getDocs(query(collection(firestore, name), ...filters))
      )
    ).toEqual(listers);
  });
});

describe.each([
  ...Object.keys(READERS).map((name) => [name, 'record']),
  ['workspaces', 'network1'],
])('%s', (name, id) => {
  test.each([
    [
      'list without scope filters',
      (firestore) => getDocs(collection(firestore, name)),
    ],
    ['create', (firestore) => addDoc(collection(firestore, name), RECORD)],
    [
      'update',
      (firestore) =>
        updateDoc(doc(firestore, name, id), {
          role: 'networkAdmin',
          fieldEnabled: true,
          status: 'validated',
        }),
    ],
    ['delete', (firestore) => deleteDoc(doc(firestore, name, id))],
  ])('%s: nobody', async (_operation, sendRequest) => {
    expect(
      await rules.listAllowedCallers(({ firestore }) => sendRequest(firestore))
    ).toEqual(NOBODY);
  });
});

test('a workspace is read by its members with a live session', async () => {
  expect(await listReaders('workspaces/network1')).toEqual([
    'agent',
    'colleague',
    'otherPointOfSale',
    'manager',
    'otherBranch',
    'administrator',
    'agentWithoutScope',
    'managerWithoutScope',
  ]);
});

test('a null scope never matches a null scope', async () => {
  await rules.seed('users/unscoped', {
    networkId: 'network1',
    branchId: null,
    posId: null,
  });
  expect(await listReaders('users/unscoped')).toEqual(ADMINISTRATOR);
});

test('only an administrator reads audit entries about sessions', async () => {
  await rules.seed('auditEntries/signIn', { ...RECORD, targetType: 'session' });
  expect(await listReaders('auditEntries/signIn')).toEqual(ADMINISTRATOR);
});

test('isInScope admits the same members as the rules', () => {
  const names = Object.keys(rules.callers);
  const signedInNames = names.slice(names.indexOf('agent'));
  expect(
    signedInNames.filter((name) => isInScope(rules.callers[name].actor, RECORD))
  ).toEqual(WHOLE_SCOPE);
});
