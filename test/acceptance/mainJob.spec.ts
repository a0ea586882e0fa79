import {
  expect,
  getButton,
  getByTestId,
  getDialog,
  getField,
  getText,
  openTab,
  test,
} from './fixtures';

test('a top-up validated in another window changes the agent’s Home and is explained', async ({
  network,
  openApp,
}) => {
  const agentPage = await openApp(network.agent);
  const managerPage = await openApp(network.manager);
  await openTab(managerPage, 'Movements');

  await getButton(agentPage, 'Top-up').click();
  await getField(agentPage, 'Amount').pressSequentially('500000');
  await expect(
    getText(agentPage, 'cash debt goes from 2,000,000 to 2,500,000')
  ).toBeVisible();
  await getButton(agentPage, 'Save').click();
  const card = getByTestId(agentPage, 'affiliation-card');
  await expect(card).toContainText('Top-up of 500,000 awaits validation');

  await getButton(managerPage, 'Validate').click();
  await expect(getDialog(managerPage)).toContainText(
    'from 2,000,000 to 2,500,000'
  );
  await getButton(getDialog(managerPage), 'Validate').click();

  await expect(getByTestId(card, 'large-amount')).toHaveText('2,500,000');
  await card.getByRole('button').click();
  await expect(getByTestId(agentPage, 'breakdown-amount')).toHaveText([
    '2,000,000',
    '+500,000',
    '0',
    '0',
  ]);
  await expect(getByTestId(agentPage, 'balance-line')).toContainText(
    'Alpha Camara'
  );
});
