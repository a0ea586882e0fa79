import {
  createEmulatorContext,
  withClock,
} from '../../dev/stack/emulatorContext';
import { getMonthPeriod, MINUTE_MS } from '../../domain/calendar';
import { downloadStatement } from '../../functions/reports/downloadStatement';
import { getMonthEnd } from '../../functions/reports/getMonthEnd';
import { openStatement } from '../../functions/reports/openStatement';
import { shareStatement } from '../../functions/reports/shareStatement';
import { signOut } from '../../functions/signIn/signOut';
import { createTestNetwork } from '../support/network';
import { readPdfRows } from '../support/pdf';
import { getOutcome } from '../support/refusals';
import { buildRow, buildSupply } from '../support/rows';
import { getTestStack } from '../support/testStack';

const SEPTEMBER = getMonthPeriod('2025-09');

let network;

beforeAll(async () => {
  network = await createTestNetwork(createEmulatorContext(getTestStack()), {
    agent: { displayName: 'Ɓaari Keïta' },
  });
  await network.addValidatedMovement({
    type: 'topUp',
    amount: '5000000',
    note: '<b>x</b>',
    at: '2025-09-02T08:00Z',
  });
  await network.addValidatedMovement({
    type: 'cashHandover',
    amount: '4000000',
    at: '2025-10-01T00:00Z',
  });
  await network.importRows([
    buildSupply({ at: '2025-09-02T08:05:00.000Z' }),
    buildSupply({ amount: '70000', at: '2025-09-03T08:05:00.000Z' }),
    ...Array.from({ length: 100 }, () =>
      buildRow({ amount: '1000', at: '2025-09-20T10:00:00.000Z' })
    ),
    buildRow({
      reference: 'LAST',
      counterpart: '=1+1',
      commission: '1900.00',
      at: '2025-09-30T23:59:59.000Z',
    }),
  ]);
});

function requestStatement({
  period = SEPTEMBER,
  language = 'en',
  session = network.agent,
} = {}) {
  return openStatement(network.context, session, {
    affiliationId: network.affiliation.id,
    period,
    language,
  });
}

async function readStatement(options) {
  const { token } = await requestStatement(options);
  const response = await fetch(
    `${getTestStack().functionsUrl}/statementPdf?token=${token}`
  );
  return readPdfRows(Buffer.from(await response.arrayBuffer()));
}

describe('September’s statement', () => {
  let rows;

  beforeAll(async () => {
    rows = await readStatement({});
  });

  test.each([
    ['the agent’s name', 'Ɓaari Keïta'],
    ['the opening figures', 'Opening | 2,000,000 | 50,000 | 3,000,000'],
    ['the movements’ totals', 'Movements | +5,000,000 | 0 | +4,800,000'],
    ['the commissions', 'Commissions | −1,520 | – | –'],
    ['the savings contributions', 'Savings contributions | +152 | +152 | –'],
    ['the closing figures', 'Closing | 6,998,632 | 50,152 | 7,800,000'],
    [
      'who recorded and validated, and the note as text',
      'Recorded by Ɓaari Keïta, validated by Alpha Camara · <b>x</b>',
    ],
    [
      'the transaction of 23:59:59',
      '30/09/2025 23:59 | LAST | ••• •• 00 02 | =1+1 | −100,000 | 1,520 | 152',
    ],
    [
      'the transactions’ total, without the paired supply',
      'Total | −200,000 | 1,520 | 152',
    ],
  ])('shows %s', (_name, expectedRow) => {
    expect(rows).toContain(expectedRow);
  });

  test('numbers its pages', () => {
    expect(rows.flatMap((row) => row.match(/Page \d \/ \d/) ?? [])).toEqual([
      'Page 1 / 3',
      'Page 2 / 3',
      'Page 3 / 3',
    ]);
  });
});

test('one period’s closing is the next one’s opening', async () => {
  const earlier = await readStatement({
    period: { start: '2025-08-15', end: '2025-09-20' },
  });
  const later = await readStatement({
    period: { start: '2025-09-21', end: '2025-10-05' },
  });
  const closingRow = earlier.find((row) => row.startsWith('Closing'));
  expect(later).toContain(closingRow.replace('Closing', 'Opening'));
});

test('the latest statement, in French, closes on the stored figures', async () => {
  const rows = await readStatement({
    period: getMonthPeriod('2025-10'),
    language: 'fr',
  });
  const { cashDebt, savings, uvStock } = await network.getFigures();
  expect(rows.map((row) => row.replace(/\s/g, ''))).toContain(
    `Soldefinal|${cashDebt}|${savings}|${uvStock}`
  );
});

test('an agent of another point of sale cannot open it', async () => {
  expect(
    await getOutcome(
      requestStatement({ session: await network.addAgent('Fanta') })
    )
  ).toBe('notFound');
});

test('a repeated share is audited once', async () => {
  const input = { ...(await requestStatement()), requestId: 'r1' };
  await shareStatement(network.context, network.agent, input);
  await shareStatement(network.context, network.agent, input);
  expect(
    await network.listRecords('auditEntries', { action: 'statement.share' })
  ).toHaveLength(1);
});

describe('a statement link', () => {
  test('expires after 5 minutes', async () => {
    const { token } = await requestStatement();
    const later = withClock(
      network.context,
      new Date(Date.now() + 5 * MINUTE_MS)
    );
    expect(await getOutcome(downloadStatement(later, token))).toBe('forbidden');
  });

  test('cannot be altered', async () => {
    const { token } = await requestStatement();
    expect(
      await getOutcome(downloadStatement(network.context, `${token}0`))
    ).toBe('forbidden');
  });

  test('ends with its session', async () => {
    const { token } = await requestStatement({ session: network.manager });
    await signOut(network.context, network.manager);
    expect(await getOutcome(downloadStatement(network.context, token))).toBe(
      'sessionEnded'
    );
  });
});

describe('month-end', () => {
  test('agrees with the statement, and counts open anomalies', async () => {
    const { rows } = await getMonthEnd(network.context, network.administrator, {
      month: '2025-09',
    });
    expect(rows).toMatchObject([
      {
        branchName: 'Agence de Madina',
        anomalyCount: 1,
        breakdowns: {
          cashDebt: { closing: '6998632' },
          savings: { closing: '50152' },
          uvStock: { closing: '7800000' },
        },
      },
    ]);
  });

  test('is refused to a manager', async () => {
    expect(
      await getOutcome(
        getMonthEnd(network.context, network.manager, { month: '2025-09' })
      )
    ).toBe('forbidden');
  });
});
