import { setMemberDisabled } from '../../functions/administration/members/setMemberDisabled';
import { readPdfRows } from '../support/pdf';
import { buildRow, buildSupply } from '../support/rows';
import {
  chooseOption,
  confirmDialog,
  expect,
  expectItems,
  getButton,
  getByTestId,
  getCheckbox,
  getText,
  listDeviceEvents,
  openTab,
  readDownload,
  test,
} from './fixtures';

test.beforeEach(({ network }) =>
  network.importRows([
    buildRow({ reference: 'CI251001.0000.A1', at: '2025-10-01T00:00:00.000Z' }),
    buildRow({ reference: 'CI250930.2359.B2', at: '2025-09-30T23:59:59.000Z' }),
    buildRow({
      reference: 'CO250915.1000.C3',
      at: '2025-09-15T10:00:00.000Z',
      direction: 'receive',
    }),
    buildSupply({
      reference: 'PP250910.1700.D4',
      at: '2025-09-10T17:00:00.000Z',
    }),
    buildSupply({
      reference: 'PP250909.1700.E5',
      at: '2025-09-09T17:00:00.000Z',
      direction: 'send',
    }),
  ])
);

async function submitPeriod(page, start, end) {
  for (const [label, day] of [
    ['From', start],
    ['To', end],
  ]) {
    await page
      .getByRole('button', { name: new RegExp(`^${label} \\d`) })
      .click();
    await page.locator('input[type=date]').fill(day);
    await getButton(page, 'Done').click();
  }
  await confirmDialog(page, 'Continue');
}

test.describe('an agent’s list', () => {
  let page;
  let rows;

  test.beforeEach(async ({ network, openApp }) => {
    page = await openApp(network.agent);
    rows = getByTestId(page, 'transaction');
    await openTab(page, 'Transactions');
  });

  test('check 5: filtered by anomaly, it has only anomalies, each with its reason', async () => {
    await chooseOption(page, 'Status', 'Anomaly');
    await expectItems(rows, [
      /No top-up matches this supplyAnomaly/,
      /No UV return matches this transferAnomaly/,
    ]);
  });

  test('combines period, type and SIM, by the workspace’s days', async () => {
    await chooseOption(page, 'Period', 'Custom period');
    await submitPeriod(page, '2025-09-10', '2025-09-30');
    await chooseOption(page, 'Type', 'Send');
    await chooseOption(page, 'SIM', '00 02');
    await expect(rows).toHaveText([/23:59 · CI250930/]);
  });

  test('finds a reference by its start, its end or a part', async () => {
    for (const [text, reference] of [
      ['co25', /C3/],
      ['00.d4', /D4/],
      ['2359', /B2/],
    ]) {
      await page.getByRole('searchbox').fill(text);
      await expect(rows).toHaveText([reference]);
    }
  });

  test('on a tablet, shows the first match of a new filter beside it', async () => {
    await page.setViewportSize({ width: 1024, height: 768 });
    await getByTestId(page, 'transaction-amounts').waitFor();
    await chooseOption(page, 'Status', 'Anomaly');
    await expect(getByTestId(page, 'transaction-amounts')).toContainText(
      'Anomaly'
    );
  });

  test('says when a period has no transactions', async () => {
    await chooseOption(page, 'Period', 'Today');
    await expect(getText(page, 'No transactions in this period')).toBeVisible();
  });
});

test('a manager filters by agent', async ({ network, openApp }) => {
  await network.addAffiliation(await network.addAgent('Fanta Keïta'), {
    sims: [{ msisdn: '620000003', uvStock: '0' }],
  });
  await network.importRows([buildRow({ account: '620000003' })]);
  const page = await openApp(network.manager);
  await openTab(page, 'Transactions');
  await chooseOption(page, 'Agent', 'Fanta Keïta');
  await expect(getByTestId(page, 'transaction')).toHaveText([/Fanta Keïta/]);
});

test('a manager’s Home counts the open anomalies, and leads to them', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.manager);
  await getText(page, '2 anomalies to settle').click();
  await expectItems(getByTestId(page, 'transaction'), [/Anomaly/, /Anomaly/]);
});

test('a disabled agent’s statements stay available to the manager', async ({
  network,
  openApp,
}) => {
  await setMemberDisabled(network.context, network.administrator, {
    userId: network.agent.userId,
    disabled: true,
  });
  const page = await openApp(network.manager);
  await openTab(page, 'Statements');
  await expect(getText(page, 'October 2025')).toBeVisible();
});

test('an anomaly offers the top-up typed the next morning, and links to it', async ({
  network,
  openApp,
}) => {
  await network.addValidatedMovement({
    type: 'topUp',
    amount: '5000000',
    at: '2025-09-11T08:00Z',
  });
  const page = await openApp(network.manager);
  await openTab(page, 'Transactions');
  await getText(page, 'No top-up matches this supply').click();
  await getButton(page, 'Link to a top-up').click();
  await getCheckbox(page, '5,000,000').click();
  await confirmDialog(page, 'Link');
  await expect(getByTestId(page, 'transaction-amounts')).toContainText(
    'Validated'
  );
});

test.describe('a statement for a custom period', () => {
  let page;

  test.beforeEach(async ({ network, openApp }) => {
    page = await openApp(network.manager);
    await openTab(page, 'Statements');
    await getButton(page, 'Custom period').click();
    await submitPeriod(page, '2025-09-20', '2025-09-30');
    await page.getByAltText('Page 1').waitFor();
  });

  test('is saved as a PDF of that period', async () => {
    expect(
      readPdfRows(await readDownload(page, getButton(page, 'Save')))
    ).toContain('Opening | 2,000,000 | 50,000 | 3,100,000');
  });

  test('is shared with an audit entry', async ({ network }) => {
    await getButton(page, 'Share').click();
    await expect
      .poll(() => listDeviceEvents(page, 'shareDocument'))
      .toEqual([
        'guinze_mariama-diallo_orange-money_2025-09-20_2025-09-30.pdf',
      ]);
    expect(
      await network.listRecords('auditEntries', { action: 'statement.share' })
    ).toHaveLength(1);
  });

  test('joins the months with lines in the list', async () => {
    await getButton(page, 'Back').click();
    await expect(getByTestId(page, 'statement')).toHaveText([
      /20 Sept 2025 – 30 Sept 2025/,
      /October/,
      /September/,
      /January/,
    ]);
  });
});
