import { listSeriousViolations } from '../../support/accessibility';
import { expect, getButton, getText, test } from '../fixtures';
import { getRow, openLink } from './support';

test('a manager is told that the console is not theirs, and can sign out', async ({
  network,
  openConsole,
}) => {
  const page = await openConsole(network.manager);
  await expect(getText(page, 'is for network administrators')).toBeVisible();
  await getButton(page, 'Sign out').click();
  await expect(getText(page, 'Your workspace')).toBeVisible();
});

test('an address survives Back and a reload', async ({
  network,
  openConsole,
}) => {
  const page = await openConsole(network.administrator);
  await page.getByRole('searchbox').fill('diallo');
  await expect(getRow(page, 'Alpha Camara')).toHaveCount(0);
  await openLink(page, 'Mariama Diallo');
  await expect(page).toHaveURL(
    new RegExp(`page=member&id=${network.agent.userId}`)
  );
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('diallo');
  await page.goForward();
  await page.reload();
  await expect(
    page.getByRole('heading', { name: 'Mariama Diallo' })
  ).toBeVisible();
});

test('a branch is created by keyboard alone', async ({
  network,
  openConsole,
}) => {
  const page = await openConsole(network.administrator);
  async function pressByKeyboard(target) {
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(target).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0], timeout: 20_000 });
    await page.keyboard.press('Enter');
  }
  await pressByKeyboard(page.getByRole('link', { name: 'Branches' }));
  await pressByKeyboard(getButton(page, 'New branch'));
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('<b>Kipé</b>\n');
  await expect(getRow(page, '<b>Kipé</b>')).toBeVisible();
});

test('a form with errors has no serious accessibility violation', async ({
  network,
  openConsole,
}) => {
  const page = await openConsole(network.administrator);
  await openLink(page, 'Affiliations');
  await getButton(page, 'New affiliation').click();
  await getButton(page, 'Create').click();
  await expect(getText(page, 'This is required.')).toHaveCount(2);
  expect(await listSeriousViolations(page)).toEqual([]);
});
