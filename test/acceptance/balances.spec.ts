import { readPdfRows } from '../support/pdf';
import { buildRow } from '../support/rows';
import {
  chooseOption,
  expect,
  getButton,
  getByTestId,
  getText,
  openTab,
  readDownload,
  test,
} from './fixtures';

async function openBalanceDetail(page) {
  await getByTestId(page, 'affiliation-card').getByRole('button').click();
  await getByTestId(page, 'breakdown-closing').waitFor();
}

test('check 3: Home shows one card whose cash debt matches the database', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.agent);
  const { cashDebt } = await network.getFigures();
  await expect(
    getByTestId(getByTestId(page, 'affiliation-card'), 'large-amount')
  ).toHaveText([Number(cashDebt).toLocaleString('en')]);
});

test('a negative debt reads "The network owes you"', async ({
  network,
  openApp,
}) => {
  await network.addValidatedMovement({
    type: 'cashHandover',
    amount: '2504410',
  });
  const page = await openApp(network.agent);
  await expect(getByTestId(page, 'affiliation-card')).toContainText(
    'The network owes you504,410'
  );
});

test('three top-ups of 1,000,000,000 are exact and whole on a narrow screen', async ({
  network,
  openApp,
}) => {
  await network.addValidatedMovement({
    type: 'cashHandover',
    amount: '2000000',
  });
  for (let count = 0; count < 3; count += 1) {
    await network.addValidatedMovement({ type: 'topUp', amount: '1000000000' });
  }
  const page = await openApp(network.agent);
  await page.setViewportSize({ width: 320, height: 568 });
  const debt = getByTestId(page, 'large-amount');
  await expect(debt).toHaveText('3,000,000,000');
  await expect(debt).toBeInViewport({ ratio: 1 });
  await expect
    .poll(async () => (await debt.boundingBox()).height)
    .toBeLessThan(50);
});

test('a launch with no server shows cached figures and their age', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.agent);
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Orange Money')
  );
  await page.route(
    (url) => !page.url().startsWith(url.origin),
    (route) => route.abort()
  );
  await page.reload();
  await expect(getByTestId(page, 'large-amount')).toHaveText('2,000,000');
  await expect(getText(page, 'Last updated: Today')).toBeVisible();
});

test('a tablet opens with the first card’s detail beside it', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.agent);
  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(getByTestId(page, 'affiliation-card')).toBeInViewport();
  await expect(getByTestId(page, 'breakdown-closing')).toBeInViewport();
});

test('Balance detail opens the statement of its month', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.agent);
  await openBalanceDetail(page);
  await chooseOption(page, '\\w+ 20\\d\\d$', 'January 2025');
  await getButton(page, 'Statement of this month').click();
  expect(
    readPdfRows(await readDownload(page, getButton(page, 'Save')))
  ).toContain('Account statement · 1 Jan 2025 – 31 Jan 2025');
});

test.describe('with a movement and a transaction this month', () => {
  test.beforeEach(async ({ network }) => {
    await network.addValidatedMovement({ type: 'topUp', amount: '500000' });
    await network.importRows([
      buildRow({
        reference: 'CI.A1',
        commission: '1900.00',
        at: new Date().toISOString(),
      }),
    ]);
  });

  test('check 4: the breakdown lines sum to the closing figure, with no mismatch', async ({
    network,
    openApp,
  }) => {
    const page = await openApp(network.agent);
    await openBalanceDetail(page);
    for (const [figure, rows, closing] of [
      ['Cash debt', ['2,000,000', '+500,000', '−1,520', '+152'], '2,498,632'],
      ['Savings', ['50,000', '0', '+152'], '50,152'],
      ['UV stock', ['3,000,000', '+400,000'], '3,400,000'],
    ]) {
      await openTab(page, figure);
      await expect(getByTestId(page, 'breakdown-amount')).toHaveText(rows);
      await expect(getByTestId(page, 'breakdown-closing')).toHaveText(closing);
      await expect(getText(page, 'Breakdown mismatch')).toHaveCount(0);
    }
  });

  test('a line opens its transaction', async ({ network, openApp }) => {
    const page = await openApp(network.agent);
    await openBalanceDetail(page);
    await getByTestId(page, 'balance-line')
      .filter({ hasText: '−1,520' })
      .click();
    await expect(getByTestId(page, 'transaction-amounts')).toContainText(
      'Agent’s commission1,520'
    );
  });

  test('a deleted line shows "Breakdown mismatch"', async ({
    network,
    openApp,
  }) => {
    const [line] = await network.listRecords('balanceLines', {
      kind: 'commission',
    });
    await network.context.database
      .getReference('balanceLines', line.id)
      .delete();
    const page = await openApp(network.agent);
    await openBalanceDetail(page);
    await expect(getText(page, 'Breakdown mismatch')).toBeVisible();
  });

  test('a changed stored figure shows "Breakdown mismatch"', async ({
    network,
    openApp,
  }) => {
    await network.context.database
      .getReference('affiliations', network.affiliation.id)
      .update({ cashDebt: '1' });
    const page = await openApp(network.agent);
    await openBalanceDetail(page);
    await expect(getText(page, 'Breakdown mismatch')).toBeVisible();
  });

  test('a past month closes on its own figure', async ({
    network,
    openApp,
  }) => {
    const page = await openApp(network.agent);
    await openBalanceDetail(page);
    await chooseOption(page, '\\w+ 20\\d\\d$', 'January 2025');
    await expect(getByTestId(page, 'breakdown-closing')).toHaveText(
      '2,000,000'
    );
    await expect(getText(page, 'Breakdown mismatch')).toHaveCount(0);
  });
});
