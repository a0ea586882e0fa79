import { inMemoryPersistence } from 'firebase/auth';
import { createEmulatorBackend } from '../../../dev/emulatorBackend';
import { createEmulatorContext } from '../../../dev/stack/emulatorContext';
import * as queries from '../../../domain/queries/administration';
import { createTestNetwork } from '../../support/network';
import { getTestStack } from '../../support/testStack';

// Every on/off combination of three filters.
const COMBINATIONS = [true, false].flatMap((first) =>
  [true, false].flatMap((second) =>
    [true, false].map((third) => [first, second, third])
  )
);

let network;
let backend;
beforeAll(async () => {
  network = await createTestNetwork(createEmulatorContext(getTestStack()));
  backend = createEmulatorBackend(getTestStack(), inMemoryPersistence);
  await backend.signIn(network.administrator.customToken);
});

/** Runs a query through the security rules, as the console does. */
function runQuery(buildQuery, ...args) {
  return backend.listRecords(buildQuery(network.administrator, ...args));
}

test.each(COMBINATIONS)(
  'members filter by search %s, role %s, branch %s',
  async (bySearch, byRole, byBranch) => {
    const members = await runQuery(queries.buildMemberPageQuery, {
      searchText: bySearch ? 'DIAL' : '',
      role: byRole ? 'agent' : null,
      branchId: byBranch ? network.branchId : null,
    });
    const expectedNames = [
      !bySearch && !byRole && 'Alpha Camara',
      !bySearch && !byRole && !byBranch && 'Hawa Bangoura',
      'Mariama Diallo',
    ].filter(Boolean);
    expect(members.map((member) => member.displayName)).toEqual(expectedNames);
  }
);

test.each(COMBINATIONS)(
  'the audit log filters by person %s, action %s, date %s',
  async (byPerson, byAction, byDate) => {
    const actorId = byPerson ? network.agent.userId : null;
    const action = byAction ? 'session.signIn' : null;
    const range = byDate
      ? { from: network.agent.createdAt, until: new Date() }
      : null;
    const expectedEntries = (await network.listRecords('auditEntries')).filter(
      (entry) =>
        (!actorId || entry.actorId === actorId) &&
        (!action || entry.action === action) &&
        (!range || entry.at >= range.from)
    );
    expect(expectedEntries).not.toEqual([]);
    expect(
      await runQuery(queries.buildAuditLogQuery, { actorId, action, range })
    ).toHaveLength(expectedEntries.length);
  }
);

test.each([
  ['', 1],
  ['madina', 1],
  ['kipé', 0],
])(
  'searching branches and points of sale for "%s" finds %d',
  async (text, count) => {
    expect(await runQuery(queries.buildBranchPageQuery, text)).toHaveLength(
      count
    );
    for (const branchId of [null, network.branchId]) {
      expect(
        await runQuery(queries.buildPointOfSalePageQuery, text, branchId)
      ).toHaveLength(count);
    }
  }
);

test('devices are listed for the network and for a member', async () => {
  expect(await runQuery(queries.buildDeviceRequestPageQuery)).toEqual([]);
  expect(await runQuery(queries.buildDevicePageQuery, null)).toHaveLength(3);
  expect(
    await runQuery(queries.buildDevicePageQuery, network.agent.userId)
  ).toHaveLength(1);
});

test('affiliations are listed for the network and for a member', async () => {
  expect(await runQuery(queries.buildAffiliationTableQuery, null)).toHaveLength(
    1
  );
  expect(
    await runQuery(queries.buildAffiliationTableQuery, network.manager.userId)
  ).toEqual([]);
});
