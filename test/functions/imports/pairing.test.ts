import { rejectMovement } from '../../../functions/movements/rejectMovement';
import { validateMovement } from '../../../functions/movements/validateMovement';
import { linkTransfers } from '../../../functions/transactions/linkTransfers';
import { recordTransferMovement } from '../../../functions/transactions/recordTransferMovement';
import {
  dismissTransfer,
  markOwnTransfer,
} from '../../../functions/transactions/settleTransfer';
import { setUpNetwork } from '../../support/networkFixture';
import { getOutcome } from '../../support/refusals';
import { buildAccount, buildSupply } from '../../support/rows';

const SUPPLY = buildSupply({
  reference: 'PP250310.1700.A1',
  at: '2025-03-10T17:00:00.000Z',
});
const TOP_UP = { type: 'topUp', amount: '5000000', at: '2025-03-10T08:00Z' };
const NEXT_DAY_TOP_UP = { ...TOP_UP, at: '2025-03-11T08:00Z' };

const network = setUpNetwork();

async function getTransfer() {
  const [transfer] = await network.listRecords('transactions', {
    reference: SUPPLY.reference,
  });
  return transfer;
}

async function settleTransfer(runUseCase, actor = network.manager) {
  const input = {
    transactionId: (await getTransfer()).id,
    requestId: 'r1',
    reason: 'Test by the operator',
  };
  return runUseCase(network.context, actor, input);
}

async function linkAllRecords() {
  const listIds = async (collection) =>
    (await network.listRecords(collection)).map(({ id }) => id);
  return linkTransfers(network.context, network.manager, {
    transactionIds: await listIds('transactions'),
    movementIds: await listIds('movements'),
  });
}

describe.each([
  ['the same day', TOP_UP, SUPPLY, 'validated'],
  [
    '5 hours apart across midnight',
    { ...TOP_UP, at: '2025-03-11T02:00Z' },
    { ...SUPPLY, at: '2025-03-10T21:00:00.000Z' },
    'validated',
  ],
  [
    'a month apart with the reference',
    { ...TOP_UP, at: '2025-04-10T08:00Z', operatorReference: SUPPLY.reference },
    SUPPLY,
    'validated',
  ],
  [
    'a return and a UV return',
    { ...TOP_UP, type: 'uvReturn' },
    { ...SUPPLY, direction: 'send' },
    'validated',
  ],
  ['15 hours apart across midnight', NEXT_DAY_TOP_UP, SUPPLY, 'anomaly'],
  ['another amount', { ...TOP_UP, amount: '500000' }, SUPPLY, 'anomaly'],
  [
    'another reference',
    { ...TOP_UP, operatorReference: 'OTHER' },
    SUPPLY,
    'anomaly',
  ],
  [
    'a supply and a UV return',
    { ...TOP_UP, type: 'uvReturn' },
    SUPPLY,
    'anomaly',
  ],
])('%s', (_name, movement, row, expectedStatus) => {
  test(`movement first: ${expectedStatus}`, async () => {
    await network.addValidatedMovement(movement);
    await network.importRows([row]);
    expect((await getTransfer()).status).toBe(expectedStatus);
  });

  test(`file first: ${expectedStatus}`, async () => {
    await network.importRows([row]);
    await network.addValidatedMovement(movement);
    expect((await getTransfer()).status).toBe(expectedStatus);
  });
});

describe('an imported supply', () => {
  beforeEach(() => network.importRows([SUPPLY]));

  test('is pending while its top-up is', async () => {
    const { id } = await network.addMovement(TOP_UP);
    expect(await getTransfer()).toMatchObject({
      status: 'pending',
      movementIds: [id],
    });
  });

  test('prefers a validated top-up to a nearer pending one', async () => {
    await network.addMovement({ ...TOP_UP, at: SUPPLY.at });
    const { id } = await network.addValidatedMovement(TOP_UP);
    expect((await getTransfer()).movementIds).toEqual([id]);
  });

  test('is an anomaly again when its top-up is rejected', async () => {
    const { id } = await network.addMovement(TOP_UP);
    await rejectMovement(network.context, network.manager, {
      movementId: id,
      reason: 'Wrong SIM',
    });
    expect((await getTransfer()).status).toBe('anomaly');
  });

  test('raises the debt once when linked to the next day’s top-up', async () => {
    await network.addValidatedMovement(NEXT_DAY_TOP_UP);
    await linkAllRecords();
    expect((await getTransfer()).status).toBe('validated');
    expect((await network.getFigures()).cashDebt).toBe('7000000');
  });

  test('links to two top-ups that add up to it', async () => {
    await network.addValidatedMovement({
      ...NEXT_DAY_TOP_UP,
      amount: '2000000',
    });
    await network.addValidatedMovement({
      ...TOP_UP,
      amount: '3000000',
      at: '2025-06-01T08:00Z',
    });
    await linkAllRecords();
    expect((await getTransfer()).movementIds).toHaveLength(2);
  });

  test('links, with another supply, to one top-up', async () => {
    await network.importRows([buildSupply({ amount: '1000000' })]);
    await network.addValidatedMovement({ ...TOP_UP, amount: '6000000' });
    await linkAllRecords();
    expect(
      await network.listRecords('transactions', { status: 'validated' })
    ).toHaveLength(2);
  });

  test('does not link when the totals differ', async () => {
    await network.addValidatedMovement({ ...TOP_UP, amount: '4999999' });
    expect(await getOutcome(linkAllRecords())).toBe('linkNotBalanced');
  });

  test('is an anomaly again when its linked top-up is reversed', async () => {
    const { id, amount } = await network.addValidatedMovement({
      ...TOP_UP,
      at: '2025-06-01T08:00Z',
    });
    await linkAllRecords();
    await network.addValidatedMovement({
      type: 'reversal',
      reversesId: id,
      amount,
      note: 'Wrong SIM',
    });
    expect(await getTransfer()).toMatchObject({
      status: 'anomaly',
      resolution: null,
    });
  });

  test('bars the top-up recorded from it once another is validated', async () => {
    const recorded = await settleTransfer(recordTransferMovement);
    await network.addValidatedMovement(TOP_UP);
    expect(
      await getOutcome(
        validateMovement(network.context, network.administrator, recorded)
      )
    ).toBe('transferAlreadyPosted');
  });

  test('posts to stock alone, once, as the agent’s own transfer', async () => {
    await settleTransfer(markOwnTransfer);
    await settleTransfer(markOwnTransfer);
    expect(await network.getFigures()).toMatchObject({
      uvStock: '8000000',
      cashDebt: '2000000',
    });
  });

  test('is not settled a second way once dismissed', async () => {
    await settleTransfer(dismissTransfer);
    expect(await getOutcome(settleTransfer(markOwnTransfer))).toBe(
      'alreadySettled'
    );
  });

  test.each(['agent', 'branchManager'])(
    'is not settled by its own agent, with role %s',
    async (role) => {
      expect(
        await getOutcome(
          settleTransfer(markOwnTransfer, { ...network.agent, role })
        )
      ).toBe('forbidden');
    }
  );
});

describe('a validated top-up', () => {
  beforeEach(() => network.addValidatedMovement(TOP_UP));

  async function isFlaggedMissing() {
    const [topUp] = await network.listRecords('movements');
    return topUp.missingFromOperatorFile;
  }

  test('is flagged when its day’s file has only a failed supply', async () => {
    await network.importRows(
      [{ ...SUPPLY, status: 'failed' }],
      [buildAccount('2025-03-10')]
    );
    expect(await isFlaggedMissing()).toBe(true);
  });

  test('is not flagged by the files of the days around it', async () => {
    await network.importRows(
      [],
      [buildAccount('2025-03-09'), buildAccount('2025-03-11')]
    );
    expect(await isFlaggedMissing()).toBe(false);
  });

  test('loses its flag when its supply arrives', async () => {
    await network.importRows([], [buildAccount('2025-03-10')]);
    await network.importRows([SUPPLY]);
    expect(await isFlaggedMissing()).toBe(false);
  });
});
