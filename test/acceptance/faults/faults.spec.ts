import { ALL_HOURS } from '../../support/field';
import { expect, getField, getText, openSession, test } from '../fixtures';
import { TYPED_TEXT, WRITES } from './writes';

const WRITE_URL =
  /documents:commit|\/(\w+Movement|movements|anomalies|reports|field|account)$/;
const READ_OPERATIONS = ['confirmWorkingHours', 'openStatement'];

test.use({ networkOptions: { agent: { workingHours: ALL_HOURS } } });

/** Holds every write that the page sends, so that the test decides its fate. */
async function interceptWrites(page) {
  const routes = [];
  await page.route(WRITE_URL, (route) =>
    READ_OPERATIONS.includes(route.request().postDataJSON().data?.operation)
      ? route.continue()
      : routes.push(route)
  );
  return routes;
}

for (const write of WRITES) {
  const {
    action,
    name = action,
    role = 'manager',
    field,
    failureText = 'may or may not have been done',
  } = write;

  test.describe(name, () => {
    let routes;

    test.beforeEach(async ({ page, network }) => {
      await page.clock.install();
      await openSession(page, network[role]);
      await write.prepare?.(page);
      routes = await interceptWrites(page);
      await write.open(page, network);
      await typeText(page);
    });

    async function typeText(page) {
      if (field) {
        await getField(page, field).fill(TYPED_TEXT);
      }
    }

    /** Also checks that each request follows a tap. */
    async function submitAttempt(page, attemptNumber) {
      expect(routes).toHaveLength(attemptNumber - 1);
      await write.submit(page);
      await expect.poll(() => routes.length).toBe(attemptNumber);
      return routes.at(-1);
    }

    async function expectFailureAndRecovery(page) {
      await expect(getText(page, failureText)).toBeVisible();
      if (field) {
        await expect(getField(page, field)).toHaveValue(TYPED_TEXT);
      }
      await page.clock.fastForward('00:04');
      await expect(getText(page, 'No connection')).toHaveCount(0);
    }

    test('happens once after a lost request, a hang and a lost reply', async ({
      page,
      network,
    }) => {
      await (await submitAttempt(page, 1)).abort();
      await expectFailureAndRecovery(page);

      await submitAttempt(page, 2);
      await page.clock.fastForward('00:21');
      await expectFailureAndRecovery(page);

      const lastRoute = await submitAttempt(page, 3);
      await lastRoute.fetch();
      await lastRoute.abort();
      for (const lateRoute of routes.slice(0, 2)) {
        expect((await page.request.fetch(lateRoute.request())).ok()).toBe(true);
      }
      await expect
        .poll(() => network.listRecords('auditEntries', { action }))
        .toHaveLength(1);
      expect(routes).toHaveLength(3);
    });

    test('is not sent again after a reload, nor applied once the session has ended', async ({
      page,
      network,
    }) => {
      await submitAttempt(page, 1);
      await page.reload();
      await write.open(page, network);
      if (write.hasDraft) {
        await expect(getField(page, field)).toHaveValue(TYPED_TEXT);
      }
      await typeText(page);

      const route = await submitAttempt(page, 2);
      await network.revokeSessions(network[role]);
      expect((await route.fetch()).ok()).toBe(false);
      await expect(getText(page, 'Your session has ended')).toBeVisible();
      expect(await network.listRecords('auditEntries', { action })).toEqual([]);
    });
  });
}
