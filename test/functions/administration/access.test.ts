import { inMemoryPersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { createEmulatorBackend } from '../../../dev/emulatorBackend';
import { createEmulatorContext } from '../../../dev/stack/emulatorContext';
import { administrationSchemas } from '../../../domain/api/administration';
import { createTestNetwork, OPENED_AT } from '../../support/network';
import { getTestStack } from '../../support/testStack';

const OPERATIONS = Object.keys(administrationSchemas);
// These name no existing record, so they act on the caller's own network.
const SELF_SCOPED_OPERATIONS = [
  'createBranch',
  'previewRoster',
  'importRoster',
];

function buildPayloads({ agent, affiliation, branchId, posId, simId }) {
  const { userId, deviceId } = agent;
  const affiliationId = affiliation.id;
  const name = 'Autre nom';
  const password = randomUUID();
  const sim = { msisdn: '620009999', uvStock: '0' };
  const identity = {
    login: 'new.member',
    displayName: name,
    contact: { channel: 'sms', address: '620009998' },
    role: 'agent',
  };
  const member = {
    ...identity,
    branchName: 'Agence de Madina',
    posName: 'Madina Marché',
    affiliations: [],
  };
  return {
    createBranch: { name },
    renameBranch: { branchId, name },
    createPointOfSale: { branchId, name },
    renamePointOfSale: { posId, name },
    authoriseDevice: { userId, deviceId: 'AAAA', label: name },
    revokeDevice: { userId, deviceId },
    dismissDeviceRequest: { userId, deviceId },
    createMember: { ...identity, posId, password, workingHours: [] },
    updateMember: { userId, displayName: name },
    assignMember: { userId, role: 'networkAdmin' },
    setWorkingHours: { userId, workingHours: [] },
    setMemberDisabled: { userId, disabled: true },
    getAccountStatus: { userId },
    unlockMember: { userId },
    resetPassword: { userId, password },
    openAffiliation: {
      userId,
      operatorName: name,
      openedAt: OPENED_AT,
      cashDebt: '0',
      savings: '0',
      sims: [sim],
    },
    setAffiliationTerms: {
      affiliationId,
      commissionShareBps: 1,
      savingsRateBps: 1,
      creditLimit: null,
      lowStockThreshold: null,
    },
    closeAffiliation: { affiliationId },
    carryOverRemainder: { affiliationId },
    addSim: { affiliationId, openedAt: OPENED_AT, sim },
    moveSim: { simId, toAffiliationId: affiliationId },
    closeSim: { simId },
    previewRoster: { members: [member] },
    importRoster: { workingHours: [], entries: [{ member, password }] },
  };
}

let network;
let otherNetwork;
const backends = {};

function callAs(caller, operation) {
  return backends[caller].callOperation(operation, {
    ...buildPayloads(network)[operation],
    requestId: randomUUID(),
    // No operation takes these from its caller.
    networkId: network.workspace.id,
    fieldEnabled: true,
  });
}

beforeAll(async () => {
  const stack = getTestStack();
  const context = createEmulatorContext(stack);
  network = await createTestNetwork(context);
  otherNetwork = await createTestNetwork(context, {
    workspace: { fieldEnabled: false },
  });
  const { agent, manager, administrator } = network;
  const callers = {
    agent,
    manager,
    administrator,
    outsider: otherNetwork.administrator,
  };
  for (const [caller, { customToken }] of Object.entries(callers)) {
    backends[caller] = createEmulatorBackend(
      stack,
      inMemoryPersistence,
      caller
    );
    await backends[caller].signIn(customToken);
  }
});

test('the network’s administrator is served', async () => {
  expect(await callAs('administrator', 'getAccountStatus')).toEqual({
    isLocked: false,
    isPasswordTemporary: false,
  });
});

describe.each(['agent', 'manager'])('%s', (caller) => {
  test.each(OPERATIONS)('is forbidden to call %s', async (operation) => {
    await expect(callAs(caller, operation)).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });
});

describe('another network’s administrator', () => {
  test.each(
    OPERATIONS.filter((name) => !SELF_SCOPED_OPERATIONS.includes(name))
  )('finds no record through %s', async (operation) => {
    await expect(callAs('outsider', operation)).rejects.toMatchObject({
      reason: 'notFound',
    });
  });

  test.each(SELF_SCOPED_OPERATIONS)(
    'leaves this network and their own field module alone through %s',
    async (operation) => {
      const entriesBefore = await network.listRecords('auditEntries');
      await callAs('outsider', operation);
      expect(await network.listRecords('auditEntries')).toEqual(entriesBefore);
      expect(
        await otherNetwork.getRecord('workspaces', otherNetwork.workspace.id)
      ).toMatchObject({ fieldEnabled: false });
    }
  );
});
