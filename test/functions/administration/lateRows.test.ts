import { markOwnTransfer } from '../../../functions/transactions/settleTransfer';
import { createTestNetwork } from '../../support/network';
import { setUpNetwork } from '../../support/networkFixture';
import { buildRow, buildSupply } from '../../support/rows';
import { administer, expectBooksToClose, listAuditDetails } from './support';

const MSISDN = '620000002';
const LATE_ROW = buildRow({ direction: 'receive', amount: '100000' });

const network = setUpNetwork(() =>
  createTestNetwork(undefined, {
    affiliation: {
      cashDebt: '0',
      savings: '0',
      sims: [{ msisdn: MSISDN, uvStock: '0' }],
    },
  })
);
afterEach(() => expectBooksToClose(network));

function closeSim(simId = network.simId) {
  return administer(network, 'closeSim', { simId });
}

function listOpenSims() {
  return network.listRecords('sims', { closed: false });
}

async function moveSimToNewAgent() {
  const target = await network.addAffiliation(
    await network.addAgent('Fanta Keïta'),
    { sims: [] }
  );
  return administer(network, 'moveSim', {
    simId: network.simId,
    toAffiliationId: target.id,
  });
}

describe('a late row on a SIM that was closed without a move', () => {
  beforeEach(async () => {
    await closeSim();
    await network.importRows([LATE_ROW]);
  });

  test('reopens the SIM with that stock', async () => {
    expect(await listOpenSims()).toMatchObject([
      { id: network.simId, uvStock: '100000', reopened: true },
    ]);
  });

  test('audits the reopening', async () => {
    expect(await listAuditDetails(network, 'sim.reopen')).toHaveLength(1);
  });

  test('can be settled and closed again, keeping the first closing time', async () => {
    const { endsAt } = await network.getRecord('simNumbers', network.simId);
    await network.addValidatedMovement({ type: 'uvReturn', amount: '100000' });
    await closeSim();
    expect(await listOpenSims()).toEqual([]);
    expect(await network.listRecords('simNumbers')).toMatchObject([{ endsAt }]);
  });

  test('does not take its number back when it is moved', async () => {
    await moveSimToNewAgent();
    expect(
      await network.importRows([buildRow({ at: new Date().toISOString() })])
    ).toMatchObject({ notHeldAtThatTime: 1 });
  });
});

test('a late row reopens a closed affiliation', async () => {
  await administer(network, 'closeAffiliation', {
    affiliationId: network.affiliation.id,
  });
  await network.importRows([LATE_ROW]);
  expect(await network.listRecords('affiliations')).toMatchObject([
    { closed: false, uvStock: '100000' },
  ]);
});

test('a late row on a SIM that was moved, then closed, reopens its successor', async () => {
  const { simId } = await moveSimToNewAgent();
  await closeSim(simId);
  await network.importRows([LATE_ROW]);
  expect(await listOpenSims()).toMatchObject([
    { id: simId, uvStock: '100000' },
  ]);
});

test('a late row on a closed SIM follows an agent who has moved since', async () => {
  await closeSim();
  const posId = await network.builder.addPointOfSale(network.branchId, 'Kipé');
  await administer(network, 'assignMember', {
    userId: network.agent.userId,
    role: 'agent',
    posId,
  });
  await network.importRows([LATE_ROW]);
  expect(await listOpenSims()).toMatchObject([
    { posId, uvStock: '100000', msisdnMasked: '••• •• 00 02', reopened: true },
  ]);
});

test('an anomaly that is posted after the closure reopens the SIM', async () => {
  await network.importRows([buildSupply({ amount: '7000' })]);
  await closeSim();
  const [{ id }] = await network.listRecords('transactions');
  await markOwnTransfer(network.context, network.manager, {
    transactionId: id,
  });
  expect(await listOpenSims()).toMatchObject([{ uvStock: '7000' }]);
});
