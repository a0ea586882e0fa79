import { rejectMovement } from '../../functions/movements/rejectMovement';
import { readPdfRows } from '../support/pdf';
import {
  confirmDialog,
  expect,
  expectItems,
  getButton,
  getByTestId,
  getCheckbox,
  getDialog,
  getField,
  getText,
  listDeviceEvents,
  openTab,
  readDownload,
  test,
} from './fixtures';

const TOP_UP = { type: 'topUp', amount: '500000' };

async function openMovement(page, filter = 'Pending') {
  await openTab(page, 'Movements');
  await getCheckbox(page, filter).click();
  await getByTestId(page, 'movement').getByText('Top-up').click();
  await getByTestId(page, 'movement-facts').waitFor();
}

test('check 8: Validate is not offered to the manager who created the movement', async ({
  network,
  openApp,
}) => {
  await network.addMovement({ ...TOP_UP, by: network.manager });
  const page = await openApp(network.manager);
  await openMovement(page);
  await expect(getText(page, 'Someone else validates it')).toBeVisible();
  await expect(getButton(page, 'Validate')).toHaveCount(0);
});

test('a movement is validated from its detail, and its trail says who did what', async ({
  network,
  openApp,
}) => {
  await network.addMovement(TOP_UP);
  const page = await openApp(network.manager);
  await openMovement(page);
  await getButton(page, 'Validate').click();
  await confirmDialog(page, 'Validate');
  await expect(getByTestId(page, 'audit-trail')).toContainText(
    /recordedMariama Diallo.*validatedAlpha Camara/
  );
});

test('Reject requires a reason', async ({ network, openApp }) => {
  await network.addMovement(TOP_UP);
  const page = await openApp(network.manager);
  await openMovement(page);
  await getButton(page, 'Reject').click();
  await getButton(getDialog(page), 'Reject').click();
  await expect(getDialog(page).getByRole('alert')).toHaveText('Give a reason.');
});

test('a rejection shows on the agent’s Home until their next movement', async ({
  network,
  openApp,
}) => {
  const { id: movementId } = await network.addMovement(TOP_UP);
  await rejectMovement(network.context, network.manager, {
    movementId,
    reason: 'Wrong amount',
  });
  const page = await openApp(network.agent);
  await expect(getText(page, 'Rejected: Top-up of 500,000')).toBeVisible();
  await network.addMovement(TOP_UP);
  await expect(getText(page, 'Rejected: Top-up')).toHaveCount(0);
});

test('the slower of two managers is told who decided what', async ({
  network,
  openApp,
}) => {
  await network.addMovement(TOP_UP);
  const pages = [
    await openApp(network.manager),
    await openApp(network.administrator),
  ];
  for (const page of pages) {
    await openTab(page, 'Movements');
    await getButton(page, 'Validate').click();
  }
  await confirmDialog(pages[0], 'Validate');
  await getButton(getDialog(pages[1]), 'Validate').click();
  await expect(getDialog(pages[1])).toContainText(
    'Alpha Camara has already validated this movement'
  );
});

test('a note in markup is shown as text', async ({ network, openApp }) => {
  await network.addMovement({ ...TOP_UP, note: '<b>x</b> {{amount}}' });
  const page = await openApp(network.agent);
  await openMovement(page);
  await expect(getByTestId(page, 'movement-facts')).toContainText(
    '<b>x</b> {{amount}}'
  );
});

test('a failed query shows an error with Retry, not the empty message', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.agent);
  await getByTestId(page, 'affiliation-card').waitFor();
  await page.route(/runQuery/, (route) =>
    route.fulfill({ status: 500, json: {} })
  );
  await openTab(page, 'Movements');
  await expect(getText(page, 'Could not load')).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'No movement awaits validation')).toBeVisible();
});

test('a receipt says who, what, when, who validated and the debt after', async ({
  network,
  openApp,
}) => {
  await network.addValidatedMovement({ ...TOP_UP, at: '2025-03-10T08:05Z' });
  const page = await openApp(network.agent);
  await openMovement(page, 'Validated');
  await getButton(page, 'Share the receipt').click();
  await expect
    .poll(async () =>
      (await listDeviceEvents(page, 'shareText')).join().split('\n')
    )
    .toEqual([
      expect.stringMatching(/^Réseau Test · Receipt \w{8}$/),
      'Top-up · 500,000 GNF',
      'Mariama Diallo · Madina Marché · Orange Money',
      'Recorded by Mariama Diallo, 10 Mar 2025, 08:05',
      expect.stringMatching(/^Validated by Alpha Camara, /),
      'Cash debt after: 2,500,000 GNF',
    ]);
});

test('5,000,000 typed for 500,000 is corrected, down to the statement', async ({
  network,
  openApp,
}) => {
  await network.addValidatedMovement({ ...TOP_UP, amount: '5000000' });
  const page = await openApp(network.agent);
  await openMovement(page, 'Validated');
  await getButton(page, 'Reverse').click();
  await getField(page, 'Reason').fill('Extra zero');
  await expect(getText(page, 'from 7,000,000 to 2,000,000')).toBeVisible();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'New movement').click();
  await getField(page, 'Amount').fill('500000');
  await getButton(page, 'Save').click();

  const managerPage = await openApp(network.manager);
  await openTab(managerPage, 'Movements');
  for (const type of ['Reversal', 'Top-up']) {
    await getButton(
      getByTestId(managerPage, 'movement').filter({ hasText: type }),
      'Validate'
    ).click();
    await confirmDialog(managerPage, 'Validate');
  }

  await expectItems(getByTestId(page, 'movement'), [
    'Top-up500,000',
    'Reversal5,000,000',
    'Reversed',
  ]);
  expect(
    await network.listRecords('auditEntries', { targetType: 'movement' })
  ).toHaveLength(6);
  await openTab(page, 'Statements');
  await getByTestId(page, 'statement').first().click();
  const rows = readPdfRows(await readDownload(page, getButton(page, 'Save')));
  expect(rows).toContain(
    'Recorded by Mariama Diallo, validated by Alpha Camara · Extra zero'
  );
  expect(rows).toContain('Closing | 2,500,000 | 50,000 | 3,500,000');
});
