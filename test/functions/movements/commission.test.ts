import { acceptConflictingRow } from '../../../functions/transactions/settleConflict';
import { setUpNetwork } from '../../support/networkFixture';
import { buildRow } from '../../support/rows';

const network = setUpNetwork();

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
  await network.reverseMovement(await network.addValidatedMovement(commission));

  await network.addValidatedMovement(commission);

  expect(await network.getFigures()).toMatchObject({ cashDebt: '2000000' });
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
