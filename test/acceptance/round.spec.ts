import {
  expect,
  expectItems,
  getButton,
  getByTestId,
  getCheckbox,
  getField,
  openTab,
  test,
} from './fixtures';

test.beforeEach(async ({ network }) => {
  await network.addAffiliation(await network.addAgent('Fanta Keïta'), {
    cashDebt: '9000000',
    openedAt: '2025-02-01T00:00:00Z',
  });
  await network.addAffiliation(await network.addAgent('Ousmane Ɓaari'), {
    cashDebt: '1000000',
    openedAt: '2025-03-01T00:00:00Z',
    sims: [{ msisdn: '620000731', uvStock: '1000' }],
    lowStockThreshold: '500000',
  });
});

test('Home orders by largest debt, longest unpaid and lowest stock', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.manager);
  for (const [order, expectedCards] of [
    ['Largest debt', ['Fanta', 'Mariama', 'Ousmane']],
    ['Longest unpaid', ['Mariama', 'Fanta', 'Ousmane']],
    ['Lowest stock', ['Low stock on ••• •• 07 31', '3,000,000', '3,000,000']],
  ]) {
    await getCheckbox(page, order).click();
    await expectItems(getByTestId(page, 'affiliation-card'), expectedCards);
  }
});

test('search finds a name typed without its special letters', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.administrator);
  await page.getByRole('searchbox').fill('BAAR');
  await expect(getByTestId(page, 'affiliation-card')).toHaveText([
    /Ousmane Ɓaari/,
  ]);
});

test('a manager collects from two cards, and the administrator validates both at once', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.manager);
  const totalDebt = getByTestId(
    getByTestId(page, 'scope-totals'),
    'large-amount'
  );
  await expect(totalDebt).toHaveText('12,000,000');
  for (const [name, amount] of [
    ['Fanta', '4000000'],
    ['Mariama', '1500000'],
  ]) {
    const card = getByTestId(page, 'affiliation-card').filter({
      hasText: name,
    });
    await getButton(card, 'Collect').click();
    await getField(page, 'Amount').fill(amount);
    await page.getByText('Once validated').waitFor();
    await getButton(page, 'Save').click();
    await expect(card).toContainText('awaits validation');
  }
  await expect(page.getByRole('tab', { name: 'Movements' })).not.toContainText(
    '2'
  );

  const administratorPage = await openApp(network.administrator);
  await expect(
    administratorPage.getByRole('tab', { name: 'Movements' })
  ).toContainText('2');
  await openTab(administratorPage, 'Movements');
  await getButton(administratorPage, 'Validate several').click();
  await getCheckbox(administratorPage, 'Select all').click();
  await getButton(administratorPage, 'Validate 2 movements').click();
  await expect(
    getByTestId(administratorPage, 'validation-outcome')
  ).toContainText(['Validated', 'Validated']);
  await expect(totalDebt).toHaveText('6,500,000');
});
