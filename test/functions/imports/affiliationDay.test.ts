import { readFileSync } from 'node:fs';
import { withClock } from '../../../dev/stack/emulatorContext';
import { validateMovement } from '../../../functions/movements/validateMovement';
import { recordTransferMovement } from '../../../functions/transactions/recordTransferMovement';
import {
  createIsolatedContext,
  createTestNetwork,
} from '../../support/network';
import { setUpNetwork } from '../../support/networkFixture';
import { readOperatorBytes } from '../../support/operatorFiles';

const ORANGE_FILE = readOperatorBytes(
  readFileSync('test/fixtures/operatorFiles/orange-daily.xls')
);
const AFTER_IMPORT = {
  uvStock: '7285000',
  cashDebt: '6995590',
  savings: '50489',
};

const network = setUpNetwork(() =>
  createTestNetwork(
    withClock(createIsolatedContext(), new Date('2027-01-06T08:00Z'))
  )
);

function importOrangeFile() {
  return network.importRows(ORANGE_FILE.rows, ORANGE_FILE.accounts);
}

async function getOperatorGap() {
  return (await network.getRecord('sims', network.simId)).operatorGap.amount;
}

async function postTopUpFromAnomaly() {
  const { context, manager, administrator } = network;
  const [supply] = await network.listRecords('transactions', {
    status: 'anomaly',
  });
  const recorded = await recordTransferMovement(context, manager, {
    transactionId: supply.id,
    requestId: 'r1',
  });
  await validateMovement(context, administrator, recorded);
}

test('one affiliation’s day gives the expected figures after each step', async () => {
  const steps = [];
  const recordStep = async () =>
    steps.push(Object.values(await network.getFigures()).map(Number));

  const topUp = await network.addMovement({
    type: 'topUp',
    amount: '5000000',
    at: '2027-01-05T07:55Z',
  });
  await recordStep();
  await validateMovement(network.context, network.manager, {
    movementId: topUp.id,
  });
  await recordStep();
  await importOrangeFile();
  await recordStep();
  await importOrangeFile();
  await recordStep();
  await network.addValidatedMovement({
    type: 'cashHandover',
    amount: '4000000',
  });
  await recordStep();
  const { id, amount } = await network.addValidatedMovement({
    type: 'collection',
    amount: '3500000',
    by: network.manager,
  });
  await recordStep();
  await network.addValidatedMovement({
    type: 'reversal',
    reversesId: id,
    amount,
    note: 'Wrong agent',
  });
  await recordStep();

  expect(steps).toEqual([
    [3_000_000, 2_000_000, 50_000],
    [8_000_000, 7_000_000, 50_000],
    [7_285_000, 6_995_590, 50_489],
    [7_285_000, 6_995_590, 50_489],
    [7_285_000, 2_995_590, 50_489],
    [7_285_000, -504_410, 50_489],
    [7_285_000, 2_995_590, 50_489],
  ]);
});

test('importing first and recording the top-up from the anomaly gives the same figures', async () => {
  await importOrangeFile();
  await postTopUpFromAnomaly();
  expect(await network.getFigures()).toEqual(AFTER_IMPORT);
});

test('the gap to the closing balance lasts until the missing top-up is validated', async () => {
  await importOrangeFile();
  expect(await getOperatorGap()).toBe('5000000');
  await postTopUpFromAnomaly();
  expect(await getOperatorGap()).toBe('0');
});

test('a supply that nobody recorded is one anomaly and no debt', async () => {
  const other = await network.addAffiliation(
    await network.addAgent('Fanta Keïta'),
    {
      sims: [{ msisdn: '620000003', uvStock: '0' }],
      commissionShareBps: 0,
    }
  );
  await importOrangeFile();
  expect(
    await network.listRecords('transactions', {
      affiliationId: other.id,
      status: 'anomaly',
    })
  ).toMatchObject([{ amount: '2000000', anomalyReason: 'unmatchedSupply' }]);
  expect((await network.getFigures(other)).cashDebt).toBe('2000000');
});

test('the result accounts for every row of the file', async () => {
  expect(await importOrangeFile()).toEqual({
    loaded: 8,
    unknownAccount: 4,
    settled: 0,
    conflict: 0,
    skipped: 0,
    notHeldAtThatTime: 0,
  });
});
