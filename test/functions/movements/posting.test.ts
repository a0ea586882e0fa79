import { validateMovement } from '../../../functions/movements/validateMovement';
import {
  createSecondInstance,
  createTestNetwork,
  OPENED_AT,
} from '../../support/network';
import { setUpNetwork } from '../../support/networkFixture';
import { countParallelOutcomes, getOutcome } from '../../support/refusals';

const OPENING = { uvStock: '3000000', cashDebt: '2000000', savings: '50000' };
const COMMISSION = {
  type: 'periodCommission',
  commissionMonth: '2025-03',
  amount: '10000',
};

const network = setUpNetwork();

function buildAdjustment(figure, direction) {
  return {
    type: 'adjustment',
    adjustment: { figure, direction },
    note: 'Loss',
  };
}

function buildReversal({ id, amount }) {
  return { type: 'reversal', reversesId: id, amount, note: 'Extra zero' };
}

async function validateTwoAtOnce(options) {
  const movements = [
    await network.addMovement(options),
    await network.addMovement(options),
  ];
  const instances = [network.context, createSecondInstance(network.context)];
  return countParallelOutcomes(2, (index) =>
    validateMovement(instances[index], network.manager, {
      movementId: movements[index].id,
    })
  );
}

describe.each([
  [{ type: 'topUp' }, { uvStock: '3010000', cashDebt: '2010000' }],
  [{ type: 'cashHandover' }, { cashDebt: '1990000' }],
  [{ type: 'collection' }, { cashDebt: '1990000' }],
  [{ type: 'uvReturn' }, { uvStock: '2990000', cashDebt: '1990000' }],
  [{ type: 'cashAdvance' }, { cashDebt: '2010000' }],
  [{ type: 'savingsPayout' }, { savings: '40000' }],
  [COMMISSION, { cashDebt: '1992800', savings: '50800' }],
  [buildAdjustment('cashDebt', 'decrease'), { cashDebt: '1990000' }],
  [buildAdjustment('uvStock', 'increase'), { uvStock: '3010000' }],
])('%j of 10,000', (options, expectedChanges) => {
  test(`posts ${JSON.stringify(expectedChanges)}`, async () => {
    await network.addValidatedMovement({ ...options, amount: '10000' });
    expect(await network.getFigures()).toEqual({
      ...OPENING,
      ...expectedChanges,
    });
  });

  test('is undone by its reversal', async () => {
    const original = await network.addValidatedMovement({
      ...options,
      amount: '10000',
    });
    await network.addValidatedMovement(buildReversal(original));
    expect(await network.getFigures()).toEqual(OPENING);
  });
});

test('a pending movement posts nothing', async () => {
  await network.addMovement({ type: 'topUp', amount: '10000' });
  expect(await network.getFigures()).toEqual(OPENING);
});

test('a line falls in the month of the workspace’s time zone', async () => {
  const parisNetwork = await createTestNetwork(undefined, {
    workspace: { timezone: 'Europe/Paris' },
  });
  const { id } = await parisNetwork.addValidatedMovement({
    type: 'cashAdvance',
    amount: '1',
    at: '2025-06-30T22:30Z',
  });
  expect(
    await parisNetwork.listRecords('balanceLines', { movementId: id })
  ).toMatchObject([{ month: '2025-07' }]);
});

test('a reversed movement keeps its status and shows the link', async () => {
  const original = await network.addValidatedMovement({
    type: 'topUp',
    amount: '10000',
  });
  const reversal = await network.addValidatedMovement(buildReversal(original));
  expect(await network.getRecord('movements', original.id)).toMatchObject({
    status: 'validated',
    reversedById: reversal.id,
  });
});

test('a reversed payment no longer counts as the last payment', async () => {
  await network.addValidatedMovement(
    buildReversal(
      await network.addValidatedMovement({ type: 'cashHandover', amount: '1' })
    )
  );
  expect(await network.listRecords('affiliations')).toMatchObject([
    { lastPaymentAt: new Date(OPENED_AT) },
  ]);
});

test('two reversals of one movement cannot both post', async () => {
  const original = await network.addValidatedMovement({
    type: 'topUp',
    amount: '10000',
  });
  expect(await validateTwoAtOnce(buildReversal(original))).toEqual({
    accepted: 1,
    notReversible: 1,
  });
});

test('two payouts that together pass the savings cannot both post', async () => {
  expect(
    await validateTwoAtOnce({ type: 'savingsPayout', amount: '30000' })
  ).toEqual({ accepted: 1, aboveSavings: 1 });
});

test('a SIM gets one period commission a month', async () => {
  expect(await validateTwoAtOnce(COMMISSION)).toEqual({
    accepted: 1,
    commissionAlreadyPosted: 1,
  });
});

test('reversing a period commission frees its month', async () => {
  await network.addValidatedMovement(
    buildReversal(await network.addValidatedMovement(COMMISSION))
  );
  expect(await getOutcome(network.addValidatedMovement(COMMISSION))).toBe(
    'accepted'
  );
});
