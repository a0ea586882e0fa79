import {
  expect,
  getButton,
  getByTestId,
  getText,
  listDeviceEvents,
  openTab,
  setSwitch,
  test,
} from './fixtures';

test('with no push service, no notification permission is requested', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.agent);
  await getByTestId(page, 'affiliation-card').waitFor();
  expect(await listDeviceEvents(page, 'requestNotificationPermission')).toEqual(
    []
  );
});

test('a push message is shown as a notification', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.agent);
  await setSwitch(page, 'push', 'on');
  await page.reload();
  await expect
    .poll(() => listDeviceEvents(page, 'showNotification'))
    .toEqual(['Guinzé: Notification de test']);
});

test('a screen that crashes offers a way back to Home', async ({
  network,
  openApp,
}) => {
  const { id } = await network.addValidatedMovement({
    type: 'cashHandover',
    amount: '1',
  });
  await network.context.database
    .getReference('movements', id)
    .update({ status: 'pending', amount: 'corrupt' });
  const page = await openApp(network.agent);
  await openTab(page, 'Movements');
  await expect(getText(page, 'This screen stopped working')).toBeVisible();
  await getButton(page, 'Back to Home').click();
  await expect(getByTestId(page, 'affiliation-card')).toBeVisible();
});
