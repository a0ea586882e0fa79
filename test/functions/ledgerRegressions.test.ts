// The smallest cases of faults that lost or doubled francs, or broke a pair.
import { withClock } from '../../dev/stack/emulatorContext';
import { recordTransferMovement } from '../../functions/transactions/recordTransferMovement';
import { acceptConflictingRow } from '../../functions/transactions/settleConflict';
import { markOwnTransfer } from '../../functions/transactions/settleTransfer';
import { setUpNetwork } from '../support/networkFixture';
import { buildRow, buildSupply } from '../support/rows';

const TOP_UP = { type: 'topUp', amount: '5000000' };

const network = setUpNetwork();

function reverseMovement({ id, amount }) {
  return network.addValidatedMovement({
    type: 'reversal',
    amount,
    reversesId: id,
    note: 'Erreur de saisie',
  });
}

test('a replaced row leaves no fraction of its commission behind', async () => {
  // The agent's share of each row is 0.60.
  const row = buildRow({ commission: '0.75' });
  await network.importRows([row]);
  await network.importRows([{ ...row, status: 'failed' }]);
  const [conflict] = await network.listRecords('transactions', {
    status: 'anomaly',
  });
  await acceptConflictingRow(network.context, network.manager, {
    transactionId: conflict.id,
  });

  await network.importRows([buildRow({ commission: '0.75' })]);

  expect(await network.getFigures()).toMatchObject({ cashDebt: '2000000' });
});

test('a reversed period commission leaves no fraction behind', async () => {
  // The agent's share is 0.80.
  const commission = {
    type: 'periodCommission',
    amount: '1',
    commissionMonth: '2025-02',
    by: network.manager,
  };
  await reverseMovement(await network.addValidatedMovement(commission));

  await network.addValidatedMovement(commission);

  expect(await network.getFigures()).toMatchObject({ cashDebt: '2000000' });
});

test('a top-up that loses its supply days later takes the other one of its day', async () => {
  await network.importRows([
    buildSupply({ reference: 'MORNING', at: '2025-03-10T09:00:00.000Z' }),
    buildSupply({ reference: 'AFTERNOON', at: '2025-03-10T15:00:00.000Z' }),
  ]);
  const topUp = await network.addValidatedMovement({
    ...TOP_UP,
    at: '2025-03-10T09:05:00Z',
  });

  await network.addValidatedMovement({
    ...TOP_UP,
    at: '2025-03-14T09:00:00Z',
    operatorReference: 'MORNING',
  });

  expect(
    await network.listRecords('transactions', { reference: 'AFTERNOON' })
  ).toMatchObject([{ status: 'validated', movementIds: [topUp.id] }]);
});

test('a top-up recorded days after its supply regains it once it is free', async () => {
  await network.importRows([buildSupply({ at: '2025-03-10T09:00:00.000Z' })]);
  const [supply] = await network.listRecords('transactions');
  const { movementId } = await recordTransferMovement(
    withClock(network.context, new Date('2025-03-14T09:00:00Z')),
    network.manager,
    { transactionId: supply.id, requestId: 'request-1' }
  );
  const typedTopUp = await network.addValidatedMovement({
    ...TOP_UP,
    at: '2025-03-18T09:00:00Z',
    operatorReference: supply.transferReference,
  });

  await reverseMovement(typedTopUp);

  expect(await network.getRecord('transactions', supply.id)).toMatchObject({
    status: 'pending',
    movementIds: [movementId],
  });
});

test('a return with the same reference does not hide an earlier supply', async () => {
  await network.importRows([
    buildSupply({ reference: 'SHARED', at: '2025-03-10T10:00:00.000Z' }),
    buildSupply({
      reference: 'SHARED',
      at: '2025-03-15T10:00:00.000Z',
      direction: 'send',
    }),
  ]);

  const { id } = await network.addValidatedMovement({
    ...TOP_UP,
    at: '2025-03-15T13:00:00Z',
    operatorReference: 'SHARED',
  });

  expect(await network.getRecord('movements', id)).toMatchObject({
    unpaired: false,
  });
});

test('a second top-up with the same reference and amount is refused', async () => {
  const topUp = { ...TOP_UP, operatorReference: 'SUPPLY' };
  await network.addValidatedMovement(topUp);

  await expect(network.addValidatedMovement(topUp)).rejects.toMatchObject({
    reason: 'transferAlreadyPosted',
  });
});

test("a top-up that names the agent's own transfer is refused", async () => {
  await network.importRows([buildSupply({ reference: 'SUPPLY' })]);
  const [supply] = await network.listRecords('transactions');
  await markOwnTransfer(network.context, network.manager, {
    transactionId: supply.id,
  });

  await expect(
    network.addValidatedMovement({ ...TOP_UP, operatorReference: 'SUPPLY' })
  ).rejects.toMatchObject({ reason: 'transferAlreadyPosted' });
});

test.each(['2024-12', '2025-04'])(
  'a period commission for %s, recorded in March, is refused',
  async (commissionMonth) => {
    const commission = {
      type: 'periodCommission',
      amount: '1000',
      commissionMonth,
      by: network.manager,
      at: '2025-03-10T10:00:00Z',
    };

    await expect(
      network.addValidatedMovement(commission)
    ).rejects.toMatchObject({ reason: 'commissionMonthOutOfRange' });
  }
);

test.each([
  { first: '0.00', second: '1000.00', outcome: 'conflict' },
  { first: '1000.00', second: '0.00', outcome: 'skipped' },
])(
  'a row with commission $first, then $second, counts as $outcome',
  async ({ first, second, outcome }) => {
    const row = buildRow({ commission: first });
    await network.importRows([row]);

    expect(
      await network.importRows([{ ...row, commission: second }])
    ).toMatchObject({ [outcome]: 1 });
  }
);
