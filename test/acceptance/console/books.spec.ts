import { read, utils } from '@e965/xlsx';
import { verifyNetwork } from '../../../functions/verification/verifyNetwork';
import { buildOrangeFile } from '../../support/operatorFiles';
import { readPdfRows } from '../../support/pdf';
import { buildRow, buildSupply } from '../../support/rows';
import {
  confirmDialog,
  expect,
  expectItems,
  getButton,
  getByTestId,
  getField,
  getText,
  openTab,
  readDownload,
  test,
} from '../fixtures';
import { getRow, openLink } from './support';

const PLAIN_HEADER = 'Date;Référence;SIM;Sens;Montant';
const PLAIN_ROW = '10/03/2025 08:15;A1;620000002;envoi;1000';

let consolePage;

test.beforeEach(async ({ network, openConsole }) => {
  consolePage = await openConsole(network.administrator);
});

async function chooseFile(name, buffer) {
  await openLink(consolePage, 'Operator files');
  await consolePage
    .locator('input[type=file]')
    .setInputFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('an operator’s file reaches the agent’s balances, transactions and statement', async ({
  network,
  openApp,
}) => {
  const rows = [
    buildSupply({
      account: '620000001',
      direction: 'send',
      counterpart: '620000002',
      at: '2025-03-10T08:00:00.000Z',
    }),
    buildSupply({ at: '2025-03-10T08:00:00.000Z' }),
    buildRow({ amount: '1000000', commission: '1900.00' }),
  ];
  await chooseFile(
    'orange.xls',
    buildOrangeFile(rows, { format: 'xls', headAccount: '620000001' })
  );
  await expect(getRow(consolePage, '620000001')).toContainText(
    'Left out: the network’s head account'
  );
  await expect(getRow(consolePage, '620000002').getByRole('cell')).toHaveText([
    '620000002',
    'Mariama Diallo',
    '2',
    '1,000,000',
    '5,000,000',
    '1,900.00',
  ]);
  await getButton(consolePage, 'Import').click();
  await expect(getByTestId(consolePage, 'statistic')).toHaveText([
    'Loaded2',
    'Left out: not an agent’s SIM1',
  ]);
  await expect(getRow(consolePage, 'orange.xls')).toContainText('Completed');

  const page = await openApp(network.agent);
  await expect(getByTestId(page, 'affiliation-card')).toContainText(
    '1,998,632GNFSavings50,152UV stock2,000,000'
  );
  await openTab(page, 'Transactions');
  await expectItems(getByTestId(page, 'transaction'), [
    '620 •• •• 01',
    'No top-up matches this supply',
  ]);
  await openTab(page, 'Statements');
  await getText(page, 'March 2025').click();
  expect(
    readPdfRows(await readDownload(page, getButton(page, 'Save')))
  ).toContain('Closing | 1,998,632 | 50,152 | 2,000,000');
});

for (const [problem, badRow, cause] of [
  ['a fraction', '10/03/2025 08:20;A2;620000002;envoi;10,5', /whole/],
  [
    'a future date',
    '10/03/2099 08:20;A2;620000002;envoi;1000',
    /in the future/,
  ],
]) {
  test(`a file with ${problem} is refused with its row and cause`, async ({
    network,
  }) => {
    await chooseFile(
      'bad.csv',
      Buffer.from([PLAIN_HEADER, PLAIN_ROW, badRow, ''].join('\n'))
    );
    await expect(consolePage.getByRole('alert')).toContainText('Row 3');
    await expect(consolePage.getByRole('alert')).toContainText(cause);
    expect(await network.listRecords('transactions')).toEqual([]);
  });
}

test('an interrupted import is finished by running it again', async ({
  network,
}) => {
  await chooseFile('plain.csv', Buffer.from(`${PLAIN_HEADER}\n${PLAIN_ROW}\n`));
  await consolePage.route(/\/imports$/, (route) =>
    route.request().postData().includes('importRows')
      ? route.fetch().then(() => route.abort())
      : route.continue()
  );
  await getButton(consolePage, 'Import').click();
  await expect(getRow(consolePage, 'Not finished')).toBeVisible();
  await consolePage.unrouteAll();
  await getButton(consolePage, 'Import again to finish').click();
  await expect(getByTestId(consolePage, 'statistic')).toHaveText([
    'Already loaded1',
  ]);
  expect((await network.getFigures()).uvStock).toBe('2999000');
});

test('the month-end export has numbers as numbers and a member’s text as text', async ({
  network,
}) => {
  await network.addAffiliation(await network.addAgent('=1+1'), {
    cashDebt: '9000000',
  });
  await openLink(consolePage, 'Month-end');
  await expect(getRow(consolePage, 'Whole network')).toContainText(
    '11,000,000'
  );
  const sheet = read(
    await readDownload(consolePage, getButton(consolePage, 'Export to Excel'))
  ).Sheets['By agent'];
  expect(utils.sheet_to_json(sheet)[0]).toMatchObject({
    'Agent': '=1+1',
    'Cash debt · Closing': 9_000_000,
  });
  expect(sheet.A2.f).toBeUndefined();
});

test('a feed key is shown once, and can be revoked', async () => {
  await openLink(consolePage, 'Live feed');
  await getButton(consolePage, 'Issue a key').click();
  await confirmDialog(consolePage, 'Issue a key');
  await expect(getByTestId(consolePage, 'feed-key')).toContainText(/gz_\w{80}/);
  await getButton(consolePage, 'Revoke the key').click();
  await confirmDialog(consolePage, 'Revoke the key');
  await expect(getText(consolePage, 'There is no key')).toBeVisible();
});

test('targets are set for the network', async ({ network }) => {
  await openLink(consolePage, 'Targets');
  await getField(consolePage, 'Volume').fill('200 000 000');
  await getButton(consolePage, 'Save').click();
  await expect
    .poll(
      async () =>
        (await network.getRecord('workspaces', network.workspace.id)).kpiTargets
    )
    .toEqual({ volume: 200_000_000 });
});

test('the books check names a figure that differs from its lines', async ({
  network,
}) => {
  await network.context.database
    .getReference('affiliations', network.affiliation.id)
    .update({ savings: '7' });
  await verifyNetwork(network.context, network.workspace.id);
  await openLink(consolePage, 'Books check');
  await expect(
    getRow(consolePage, 'Orange Money').getByRole('cell')
  ).toHaveText(['Mariama Diallo · Orange Money', 'Savings', '7', '50,000']);
});
