import {
  chooseOption,
  expect,
  getButton,
  getByTestId,
  getField,
  getText,
  openTab,
  signIn,
  test,
} from './fixtures';

const COMMIT_URL = /documents:commit/;
const FIRESTORE_REST_URL = /\/documents:/;

test.describe('an agent’s top-up of 500000', () => {
  let page;

  test.beforeEach(async ({ network, openApp }) => {
    page = await openApp(network.agent);
    await getButton(page, 'Top-up').click();
    await getField(page, 'Amount').fill('500000');
  });

  test('check 6: as a collection with no source agent, it is refused with a field error', async ({
    network,
  }) => {
    await openTab(page, 'Collection');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText(
      'Choose the agent collected from.'
    );
    expect(await network.listRecords('movements')).toEqual([]);
  });

  test('check 7: it appears as pending, and an audit entry exists', async ({
    network,
  }) => {
    await getButton(page, 'Save').click();
    await openTab(page, 'Movements');
    await getByTestId(page, 'movement').getByRole('button').click();
    await expect(getByTestId(page, 'movement-facts')).toContainText(
      'Pending500,000'
    );
    await expect
      .poll(() =>
        network.listRecords('auditEntries', { action: 'movement.create' })
      )
      .toMatchObject([
        { actorId: network.agent.userId, deviceId: network.agent.deviceId },
      ]);
  });

  test('Save tapped twice makes one movement', async ({ network }) => {
    await getButton(page, 'Save').evaluate((button) => [
      button.click(),
      button.click(),
    ]);
    await getText(page, 'Saved: Top-up').waitFor();
    expect(await network.listRecords('movements')).toHaveLength(1);
  });

  test('a lost reply ends with the member told that it was saved', async ({
    network,
  }) => {
    await page.route(COMMIT_URL, (route) =>
      route.fetch().then(() => route.abort())
    );
    await getButton(page, 'Save').click();
    await expect(getText(page, 'Saved: Top-up of 500,000')).toBeVisible();
    expect(await network.listRecords('movements')).toHaveLength(1);
  });

  test('a restart before the reply ends with the member told that it was saved', async ({
    network,
  }) => {
    await page.route(COMMIT_URL, (route) => route.fetch());
    await getButton(page, 'Save').click();
    await expect.poll(() => network.listRecords('movements')).toHaveLength(1);
    await page.reload();
    await expect(getText(page, 'Saved: Top-up of 500,000')).toBeVisible();
    expect(await network.listRecords('movements')).toHaveLength(1);
  });

  test('with the server unreachable, the input is kept and nothing is written later', async ({
    network,
  }) => {
    await getText(page, 'Once validated').waitFor();
    await page.route(COMMIT_URL, async (route) => {
      await page.route(FIRESTORE_REST_URL, (laterRoute) => laterRoute.abort());
      await route.abort();
    });
    await getButton(page, 'Save').click();
    await expect(getText(page, 'No connection')).toBeVisible();
    await expect(getField(page, 'Amount')).not.toBeEditable();

    await page.unrouteAll();
    await expect(getText(page, 'This movement was not saved')).toBeVisible();
    await expect(getField(page, 'Amount')).toHaveValue('500,000');
    expect(await network.listRecords('movements')).toEqual([]);
  });

  test('starting another movement asks before dropping the draft', async () => {
    await getButton(page, 'Close').click();
    await getButton(page, 'Hand over').click();
    await getButton(page, 'Finish it').click();
    await expect(getField(page, 'Amount')).toHaveValue('500,000');
  });

  test('its draft is not shown to the next member on the device', async ({
    network,
  }) => {
    const { manager, agent, builder } = network;
    await builder.addDevice(manager.userId, agent.deviceId, 'Shared phone');
    await getButton(page, 'Close').click();
    await getButton(page, 'Profile').click();
    await getButton(page, 'Sign out').click();
    await getField(page, 'Workspace code').waitFor();
    await signIn(page, { ...manager, deviceId: agent.deviceId });
    await openTab(page, 'Movements');
    await getButton(page, 'New movement').click();
    await expect(getField(page, 'Amount')).toHaveValue('');
  });
});

test('check 9: with the network off, the form shows the banner and Save is disabled', async ({
  context,
  network,
  openApp,
}) => {
  const page = await openApp(network.agent);
  await getButton(page, 'Top-up').waitFor();
  await context.setOffline(true);
  await getButton(page, 'Top-up').click();
  await expect(getText(page, 'No connection')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('with two affiliations, the usual top-up takes the amount and two taps', async ({
  network,
  openApp,
}) => {
  await network.addAffiliation(network.agent, { operatorName: 'MTN MoMo' });
  const page = await openApp(network.agent);
  await getButton(page, 'Top-up').click();
  await getButton(page, '1,000,000').click();
  await chooseOption(page, 'Affiliation', 'MTN MoMo');
  await getButton(page, 'Save').click();

  await getButton(page, 'Top-up').click();
  await expect(getField(page, 'Amount')).toBeFocused();
  await page.keyboard.type('750000');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => network.listRecords('movements', { amount: '750000' }))
    .toMatchObject([{ operatorName: 'MTN MoMo' }]);
});

test('a manager records a stock adjustment from "More"', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.manager);
  await openTab(page, 'Movements');
  await getButton(page, 'New movement').click();
  await openTab(page, 'More');
  await page.getByRole('radio', { name: 'Adjustment' }).click();
  await getField(page, 'Amount').fill('20000');
  await openTab(page, 'UV stock');
  await chooseOption(page, 'Agent', 'Mariama Diallo');
  await getField(page, 'Reason').fill('Wrong opening stock');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => network.listRecords('movements'))
    .toMatchObject([
      {
        adjustment: { figure: 'uvStock', direction: 'decrease' },
        simId: network.simId,
      },
    ]);
});

test.describe('the form warns', () => {
  test.use({ networkOptions: { affiliation: { creditLimit: '5000000' } } });

  for (const [button, amount, warning] of [
    ['Top-up', '3000001', 'This passes the credit limit of 5,000,000'],
    [
      'Hand over',
      '2000001',
      'This payment is larger than the debt of 2,000,000',
    ],
    ['Hand over', '400000', 'Alpha Camara recorded the same amount'],
  ]) {
    test(warning, async ({ network, openApp }) => {
      await network.addMovement({
        type: 'collection',
        amount: '400000',
        by: network.manager,
      });
      const page = await openApp(network.agent);
      await getButton(page, button).click();
      await getField(page, 'Amount').fill(amount);
      await expect(getText(page, warning)).toBeVisible();
    });
  }
});
