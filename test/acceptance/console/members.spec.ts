import { chooseOption, expect, getButton, getText, test } from '../fixtures';
import { requestCode } from '../../functions/administration/support';
import { confirmDialog, getRow, openLink } from './support';

test('a locked agent is shown as locked, and unlocked', async ({
  network,
  openConsole,
}) => {
  const guess = { ...network.agent, password: 'wrong' };
  await Promise.allSettled(
    Array.from({ length: 5 }, () => requestCode(network, guess))
  );
  const page = await openConsole(network.administrator);
  await openLink(page, 'Mariama Diallo');
  await expect(getText(page, /^Locked$/)).toBeVisible();
  await getButton(page, 'Unlock').click();
  await confirmDialog(page, 'Unlock');
  await expect(getText(page, /^Locked$/)).toHaveCount(0);
});

test('a moved agent has the balance at the new point of sale', async ({
  network,
  openConsole,
}) => {
  await network.builder.addPointOfSale(network.branchId, 'Kipé Centre');
  const page = await openConsole(network.administrator);
  await openLink(page, 'Mariama Diallo');
  await getButton(page, 'Role and scope').click();
  await chooseOption(page, 'Point of sale', 'Kipé Centre');
  await confirmDialog(page, 'Save');
  await expect(getRow(page, 'Kipé Centre')).toContainText('2,000,000');
  await expect(getRow(page, 'Madina Marché')).toContainText('Closed');
});
