import {
  verifyAllNetworks,
  verifyNetwork,
  verifyNetworkChanges,
} from '../../functions/verification/verifyNetwork';
import { setUpNetwork } from '../support/networkFixture';
import { buildRow } from '../support/rows';

const network = setUpNetwork();
let handoverLine;

beforeEach(async () => {
  await network.importRows([buildRow({ commission: '190.00' })]);
  const { id } = await network.addValidatedMovement({
    type: 'cashHandover',
    amount: '1000',
    at: '2025-04-01T10:00Z',
  });
  const [line] = await network.listRecords('balanceLines', { movementId: id });
  handoverLine = network.context.database.getReference('balanceLines', line.id);
});

async function listDifferingFields(verify) {
  const { differences } = await verify(network.context, network.workspace.id);
  return differences.map(({ location }) => location.replace(/\/\S+/, ''));
}

describe.each([
  ['the full check', verifyNetwork],
  ['the nightly check', verifyNetworkChanges],
])('%s', (_name, verify) => {
  test('finds nothing in sound books', async () => {
    expect(await verify(network.context, network.workspace.id)).toEqual({
      affiliationCount: 1,
      differences: [],
    });
  });

  test('names a changed figure with both values', async () => {
    await network.context.database
      .getReference('sims', network.simId)
      .update({ uvStock: '1' });
    expect(
      (await verify(network.context, network.workspace.id)).differences
    ).toMatchObject([
      {
        location: `sims/${network.simId} uvStock`,
        stored: '1',
        computed: '2900000',
      },
    ]);
  });

  test('names every figure that a deleted line was part of', async () => {
    await handoverLine.delete();
    expect(await listDifferingFields(verify)).toEqual([
      'affiliations cashDebt',
      'affiliations cashDebtValue',
      'monthTotals cashDebt',
      'monthTotals kinds.cashDebt.movement',
    ]);
  });
});

test('the nightly job skips what has not changed', async () => {
  await verifyAllNetworks(network.context);
  await verifyAllNetworks(network.context);
  expect(await network.listRecords('verifications')).toMatchObject([
    { affiliationCount: 0 },
  ]);
});

test('the nightly job keeps reporting a difference until it is repaired', async () => {
  await handoverLine.delete();
  await verifyAllNetworks(network.context);
  expect(await verifyAllNetworks(network.context)).toBe(4);
});
