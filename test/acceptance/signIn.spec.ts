import {
  expect,
  getButton,
  getByTestId,
  getField,
  getText,
  listDeviceEvents,
  signIn,
  submitCode,
  submitCredentials,
  submitSignIn,
  submitWorkspace,
  test,
  waitUntilLoaded,
} from './fixtures';

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('check 1: an unknown workspace code shows "Workspace not found"', async ({
  page,
}) => {
  await page.goto('/app/');
  await submitWorkspace(page, { workspace: 'no-such-workspace' });
  await expect(page.getByRole('alert')).toContainText('Workspace not found');
  await expect(getField(page, 'Workspace code')).toBeVisible();
});

test('check 2: an unauthorised device is shown its ID and not Home', async ({
  page,
  network,
}) => {
  await submitSignIn(page, { ...network.agent, deviceId: '7C41-E09B-52AF' });
  await expect(
    getText(page, 'Device not authorised — ask your administrator')
  ).toBeVisible();
  await expect(getText(page, '7C41-E09B-52AF')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('five wrong passwords show a countdown, and its end allows another attempt', async ({
  page,
  network,
}) => {
  await page.clock.install();
  await page.goto('/app/');
  await submitWorkspace(page, network.agent);
  for (const message of [
    '4 attempts',
    '3 attempts',
    '2 attempts',
    '1 attempt',
    /Try again in 1[45]:\d\d/,
  ]) {
    await submitCredentials(page, { ...network.agent, password: 'wrong' });
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await expect(getButton(page, 'Sign in')).toBeDisabled();
  await page.clock.fastForward('15:00');
  await expect(getButton(page, 'Sign in')).toBeEnabled();
});

test('a new code can be requested, and signs in', async ({ page, network }) => {
  await page.clock.install();
  await page.goto(`/app/?device=${network.agent.deviceId}`);
  await submitWorkspace(page, network.agent);
  await submitCredentials(page, network.agent);
  await getText(page, 'Send a new code in').waitFor();
  await page.clock.fastForward('00:46');
  await getButton(page, 'Send a new code').click();
  await getText(page, 'Send a new code in').waitFor();
  await submitCode(page, network.agent);
  await expect(getByTestId(page, 'affiliation-card')).toBeVisible();
});

test('the session survives a restart', async ({ network, openApp }) => {
  const page = await openApp(network.agent);
  await page.reload();
  await expect(getByTestId(page, 'affiliation-card')).toBeVisible();
});

test('after 12 hours the app returns to Workspace', async ({
  page,
  network,
}) => {
  await page.clock.install();
  await signIn(page, network.agent);
  await page.clock.fastForward('12:00:05');
  await expect(getField(page, 'Workspace code')).toBeVisible();
});

test('a revoked session returns the app to Workspace and wipes what it cached', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.agent);
  await expect.poll(() => readStorage(page)).toContain('Orange Money');
  await network.revokeSessions(network.agent);
  await expect(getText(page, 'Your session has ended')).toBeVisible();
  await expect
    .poll(() => readStorage(page))
    .not.toMatch(/Orange Money|Mariama|refreshToken/);
  expect(await listDeviceEvents(page, 'deleteDownloads')).not.toEqual([]);
});

test('signing out ends the session on the server', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.agent);
  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await getField(page, 'Workspace code').waitFor();
  expect(await network.listRecords('sessions', { revoked: true })).toHaveLength(
    1
  );
});

test('signing out is not reported as an ended session', async ({
  network,
  openApp,
}) => {
  const page = await openApp(network.agent);
  await getButton(page, 'Profile').click();
  await getText(page, 'Agence de Madina').waitFor();
  // Delays the session check that the revocation triggers until after the sign-out.
  const sessionCheck = new Promise((resolve) =>
    page.route(/documents:batchGet/, resolve)
  );
  await getButton(page, 'Sign out').click();
  await getField(page, 'Workspace code').waitFor();
  await (await sessionCheck).fulfill({ status: 403, json: {} });
  await waitUntilLoaded(page);
  await expect(getText(page, 'Your session has ended')).toHaveCount(0);
});

test.describe('on a phone in another language', () => {
  test.use({ locale: 'pt-BR' });

  test('the app is in French', async ({ page }) => {
    await page.goto('/app/');
    await expect(page.getByRole('heading')).toHaveText(
      'Votre espace de travail'
    );
  });
});
