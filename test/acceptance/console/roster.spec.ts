import { readFile } from 'node:fs/promises';
import { readSpreadsheet } from '../../../console/services/readSpreadsheet';
import { ROSTER_TEXT } from '../../domain/roster/support';
import { requestCode } from '../../functions/administration/support';
import { expect, getButton, getByTestId, getText, test } from '../fixtures';
import { getRow } from './support';

function chooseRoster(page, text) {
  return page.locator('input[type=file]').setInputFiles({
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

let page;
test.beforeEach(async ({ network, openConsole }) => {
  page = await openConsole(network.administrator);
  await getButton(page, 'Import a roster').click();
});

test('problems in the file and conflicts with the network are listed by row', async () => {
  await chooseRoster(page, ROSTER_TEXT.replace('621000012', '62100'));
  await expect(getRow(page, '62100')).toHaveText(/^5Téléphone.*has 9 digits/);
  await chooseRoster(page, ROSTER_TEXT.replace('660000103', '620000002'));
  await expect(getRow(page, '620000002')).toHaveText(
    /^4Numéro SIM.*Another SIM has this number/
  );
});

test('an import whose reply is lost resumes, and its passwords work', async ({
  network,
}) => {
  await chooseRoster(page, ROSTER_TEXT);
  await expect(getByTestId(page, 'statistic').nth(3)).toContainText(
    '5,215,000'
  );
  await page.route(
    '**/administration',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  await getButton(page, 'Import 3 members').click();
  await getButton(page, 'Resume').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Download the passwords').click();
  const [{ rows }] = readSpreadsheet(
    await readFile(await (await download).path())
  );
  expect(rows).toHaveLength(4);
  const [login, password] = rows[1].cells.slice(-2);
  expect(await requestCode(network, { login, password })).toHaveProperty(
    'challengeId'
  );

  await getButton(page, 'Done').click();
  await chooseRoster(page, ROSTER_TEXT);
  await expect(
    getText(page, 'Everything in this file is already there')
  ).toBeVisible();
});
