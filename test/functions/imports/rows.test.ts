import { importFile } from '../../../dev/network/imports';
import { getMonthPeriod, getTimeRange } from '../../../domain/calendar';
import {
  buildTransactionPageQuery,
  NO_TRANSACTION_FILTERS,
} from '../../../domain/queries/transactions';
import { moveSim } from '../../../functions/administration/affiliations/moveSim';
import {
  completeImport,
  startImport,
} from '../../../functions/imports/fileImport';
import {
  acceptConflictingRow,
  discardConflictingRow,
} from '../../../functions/transactions/settleConflict';
import { createSecondInstance } from '../../support/network';
import { setUpNetwork } from '../../support/networkFixture';
import { getOutcome } from '../../support/refusals';
import { buildRow } from '../../support/rows';

const ROW = buildRow({ commission: '100.00' });
const FIGURES_AFTER_250_ROWS = {
  uvStock: '2750000',
  cashDebt: '1996511',
  savings: '50387',
};

const network = setUpNetwork();

function buildRows(rowCount) {
  return Array.from({ length: rowCount }, () =>
    buildRow({ amount: '1000', commission: '19.38' })
  );
}

async function getStock() {
  return (await network.getFigures()).uvStock;
}

async function listFilteredReferences(filters) {
  const spec = buildTransactionPageQuery(network.agent, {
    ...NO_TRANSACTION_FILTERS,
    ...filters,
  });
  const references = [];
  for await (const page of network.context.database.iteratePages(spec)) {
    references.push(...page.map(({ reference }) => reference));
  }
  return references;
}

describe('each row posts once', () => {
  test('when a day’s file is followed by the month’s', async () => {
    const rows = buildRows(250);
    await network.importRows(rows.slice(40, 60));
    expect(await network.importRows(rows)).toMatchObject({
      loaded: 230,
      skipped: 20,
    });
    expect(await network.getFigures()).toEqual(FIGURES_AFTER_250_ROWS);
  });

  test('when the import is interrupted and run again', async () => {
    const rows = buildRows(250);
    const { database } = network.context;
    const runTransaction = database.runTransaction.bind(database);
    jest
      .spyOn(database, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error('Connection reset'));
    await expect(network.importRows(rows)).rejects.toThrow('Connection reset');
    expect(await network.importRows(rows)).toMatchObject({
      loaded: 150,
      skipped: 100,
    });
    expect(await network.getFigures()).toEqual(FIGURES_AFTER_250_ROWS);
  });

  test('when two imports run at once', async () => {
    const rows = buildRows(250);
    await Promise.all([
      network.importRows(rows),
      importFile(createSecondInstance(network.context), network.administrator, {
        rows,
      }),
    ]);
    expect(await network.getFigures()).toEqual(FIGURES_AFTER_250_ROWS);
  });

  test('when one file repeats it under another spelling of the number', async () => {
    expect(
      await network.importRows([ROW, { ...ROW, account: '+224 620 00 00 02' }])
    ).toMatchObject({ loaded: 1, skipped: 1 });
  });
});

describe('the operator’s status', () => {
  test.each([
    ['failed', 'rejected'],
    ['pending', 'pending'],
  ])('%s is stored as %s and posts nothing', async (operatorStatus, status) => {
    await network.importRows([{ ...ROW, status: operatorStatus }]);
    expect(await network.listRecords('transactions')).toMatchObject([
      { status, operatorStatus },
    ]);
    expect(await getStock()).toBe('3000000');
  });

  test('a later file settles a pending row', async () => {
    await network.importRows([{ ...ROW, status: 'pending' }]);
    expect(await network.importRows([ROW])).toMatchObject({ settled: 1 });
    expect(await getStock()).toBe('2900000');
  });

  test('pending never replaces a final status', async () => {
    await network.importRows([ROW]);
    expect(
      await network.importRows([{ ...ROW, status: 'pending' }])
    ).toMatchObject({ skipped: 1 });
  });

  test('a failed row may have an amount of 0', async () => {
    expect(
      await network.importRows([{ ...ROW, status: 'failed', amount: '0' }])
    ).toMatchObject({ loaded: 1 });
  });
});

describe('a row seen before with another amount', () => {
  const SECOND_VERSION = { ...ROW, amount: '300000', commission: '300.00' };

  beforeEach(() =>
    network.importRows([ROW]).then(() => network.importRows([SECOND_VERSION]))
  );

  async function settleConflict(runUseCase) {
    const [{ id }] = await network.listRecords('transactions', {
      status: 'anomaly',
    });
    await runUseCase(network.context, network.manager, { transactionId: id });
  }

  test('is one anomaly however often it is loaded', async () => {
    await network.importRows([SECOND_VERSION, SECOND_VERSION]);
    expect(
      await network.listRecords('transactions', { status: 'anomaly' })
    ).toMatchObject([{ amount: '300000' }]);
  });

  test('leaves the first standing when it is discarded', async () => {
    await settleConflict(discardConflictingRow);
    expect(await getStock()).toBe('2900000');
  });

  test('replaces the first when it is accepted', async () => {
    await settleConflict(acceptConflictingRow);
    expect(await network.getFigures()).toEqual({
      uvStock: '2700000',
      cashDebt: '1999784',
      savings: '50024',
    });
  });

  test('is itself replaced when a third version is accepted', async () => {
    await settleConflict(acceptConflictingRow);
    await network.importRows([{ ...ROW, status: 'failed' }]);
    await settleConflict(acceptConflictingRow);
    expect(await network.getFigures()).toEqual({
      uvStock: '3000000',
      cashDebt: '2000000',
      savings: '50000',
    });
  });
});

describe('a batch is refused whole', () => {
  test.each([
    ['currency', 'XAF'],
    ['amount', '10.5'],
    ['amount', '0'],
    ['at', '2999-01-01T00:00:00.000Z'],
    ['at', '2025-02-30T00:00:00.000Z'],
  ])('when a row’s %s is %s', async (field, value) => {
    await expect(
      network.importRows([ROW, buildRow({ [field]: value })])
    ).rejects.toMatchObject({
      details: { field: expect.stringMatching(`^rows.\\d.${field}$`) },
    });
    expect(await getStock()).toBe('3000000');
  });
});

test('a row from before the opening balance is left out', async () => {
  expect(
    await network.importRows([buildRow({ at: '2024-12-31T10:00:00.000Z' })])
  ).toMatchObject({ loaded: 0, notHeldAtThatTime: 1 });
});

test('a late row on a SIM that has moved reaches its successor', async () => {
  const target = await network.addAffiliation(
    await network.addAgent('Fanta Keïta'),
    { sims: [] }
  );
  await moveSim(network.context, network.administrator, {
    simId: network.simId,
    toAffiliationId: target.id,
  });
  await network.importRows([buildRow()]);
  expect([
    await getStock(),
    (await network.getFigures(target)).uvStock,
  ]).toEqual(['0', '2900000']);
});

test('an import that lacks rows cannot be completed', async () => {
  const { context, administrator } = network;
  const { importId } = await startImport(context, administrator, {
    requestId: 'r1',
    fileName: 'a.csv',
    rowCount: 1,
  });
  expect(
    await getOutcome(
      completeImport(context, administrator, { importId, accounts: [] })
    )
  ).toBe('importIncomplete');
});

test('no record that a member can read holds a customer’s number', async () => {
  await network.importRows([ROW]);
  const collections = [
    'transactions',
    'searchableTransactions',
    'balanceLines',
    'auditEntries',
    'imports',
  ];
  const storedText = JSON.stringify(
    await Promise.all(collections.map((name) => network.listRecords(name)))
  );
  expect(storedText).toContain('620 •• •• 01');
  expect(storedText).not.toContain(ROW.counterpart);
});

test('paging shows each of 120 transactions of the same second once', async () => {
  const rows = buildRows(120);
  await network.importRows(rows);
  expect((await listFilteredReferences({})).sort()).toEqual(
    rows.map(({ reference }) => reference).sort()
  );
});

test('23:59:59 on 30 September is in September’s filter', async () => {
  await network.importRows([
    buildRow({ reference: 'LAST', at: '2025-09-30T23:59:59.000Z' }),
    buildRow({ reference: 'NEXT', at: '2025-10-01T00:00:00.000Z' }),
  ]);
  const range = getTimeRange(getMonthPeriod('2025-09'), 'Africa/Conakry');
  expect(await listFilteredReferences({ range })).toEqual(['LAST']);
});
