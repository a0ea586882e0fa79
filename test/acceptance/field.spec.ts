import { addDays, getDay, getWeekday } from '../../domain/calendar';
import { setKpiTargets } from '../../functions/field/setKpiTargets';
import { ALL_HOURS, POSITION } from '../support/field';
import {
  chooseOption,
  confirmDialog,
  expect,
  getButton,
  getByTestId,
  getCheckbox,
  getField,
  getText,
  listDeviceEvents,
  openTab,
  setSwitch,
  signIn,
  test,
} from './fixtures';

async function checkInFirstTime(page) {
  await getButton(page, 'Check in').click();
  await confirmDialog(page, 'Continue');
}

async function countLocationRequests(page) {
  const requests = [
    await listDeviceEvents(page, 'requestLocationPermission'),
    await listDeviceEvents(page, 'getFix'),
  ];
  return requests.flat().length;
}

async function fillTicketForm(page) {
  await openTab(page, 'Tickets');
  await getButton(page, 'Create ticket').click();
  await getField(page, 'Title').fill('Sign blown down');
}

test.describe('outside working hours', () => {
  const workday = addDays(getDay(new Date(), 'Africa/Conakry'), 3);
  test.use({
    networkOptions: {
      agent: {
        workingHours: [
          { weekday: getWeekday(workday), start: '08:00', end: '18:00' },
        ],
      },
    },
  });

  test('check 10: the check-in button is disabled, with its caption', async ({
    network,
    openApp,
  }) => {
    const page = await openApp(network.agent);
    await openTab(page, 'Field');
    await expect(getButton(page, 'Check in')).toBeDisabled();
    await expect(getText(page, 'Outside your working hours')).toBeVisible();
  });

  test('location is not read even if the phone’s clock is inside a slot', async ({
    page,
    network,
  }) => {
    await page.clock.install({ time: `${workday}T10:00Z` });
    await signIn(page, network.agent);
    await openTab(page, 'Field');
    await checkInFirstTime(page);
    await expect(page.getByRole('alert')).toContainText(
      'Outside your working hours'
    );
    expect(await countLocationRequests(page)).toBe(0);
  });

  test('a ticket is saved without reading location', async ({
    network,
    openApp,
  }) => {
    const page = await openApp(network.agent);
    await openTab(page, 'Field');
    await fillTicketForm(page);
    await expect(getCheckbox(page, 'Attach my position')).toBeDisabled();
    await getButton(page, 'Save').click();
    await expect(getByTestId(page, 'ticket')).toContainText('Sign blown down');
    expect(await countLocationRequests(page)).toBe(0);
  });
});

test.describe('inside working hours', () => {
  test.use({ networkOptions: { agent: { workingHours: ALL_HOURS } } });
  let page;

  test.beforeEach(async ({ network, openApp }) => {
    page = await openApp(network.agent);
    await openTab(page, 'Field');
  });

  test('check 11: with permission denied, an explanation is shown and nothing is saved', async ({
    network,
  }) => {
    await setSwitch(page, 'permission', 'denied');
    await checkInFirstTime(page);
    await expect(page.getByRole('alert')).toContainText(
      'Your location shows that you are on site'
    );
    await expect(getButton(page, 'Open settings')).toBeVisible();
    expect(await network.listRecords('checkIns')).toEqual([]);
  });

  test('location is not read without a tap, nor before the explanation is accepted', async () => {
    await getButton(page, 'Check in').click();
    await confirmDialog(page, 'Not now');
    await fillTicketForm(page);
    await getCheckbox(page, 'Attach my position').click();
    await expect(getText(page, 'How your location is used')).toBeVisible();
    expect(await countLocationRequests(page)).toBe(0);
  });

  test('an old position is never reused once location is off', async ({
    network,
  }) => {
    await checkInFirstTime(page);
    await getByTestId(page, 'check-in').waitFor();
    await setSwitch(page, 'position', 'unavailable');
    await getButton(page, 'Check in').click();
    await expect(getButton(page.getByRole('alert'), 'Retry')).toBeVisible();
    expect(await network.listRecords('checkIns')).toHaveLength(1);
  });

  test('no fix in 15 s gives a message and no record', async ({ network }) => {
    await page.clock.install();
    await setSwitch(page, 'position', 'timeout');
    await checkInFirstTime(page);
    await expect.poll(() => listDeviceEvents(page, 'getFix')).toHaveLength(1);
    await page.clock.fastForward('00:15');
    await expect(page.getByRole('alert')).toContainText(
      'Your position was not found'
    );
    expect(await network.listRecords('checkIns')).toEqual([]);
  });

  test('a fix worse than 100 m is saved with a warning', async () => {
    await setSwitch(page, 'position', 'imprecise');
    await checkInFirstTime(page);
    await expect(getText(page, 'may be off by more than 100 m')).toBeVisible();
    await expect(getByTestId(page, 'check-in')).toContainText('450 m');
  });

  test('a mocked fix is flagged for the manager', async ({
    network,
    openApp,
  }) => {
    await setSwitch(page, 'position', 'mocked');
    await checkInFirstTime(page);
    await getByTestId(page, 'check-in').waitFor();
    const managerPage = await openApp(network.manager);
    await openTab(managerPage, 'Field');
    await expect(getByTestId(managerPage, 'check-in')).toContainText(
      /Mariama Diallo.*simulated position/
    );
  });

  test('no position is stored on the phone', async () => {
    await checkInFirstTime(page);
    await getByTestId(page, 'check-in').waitFor();
    await fillTicketForm(page);
    await getCheckbox(page, 'Attach my position').click();
    await getButton(page, 'Save').click();
    await getByTestId(page, 'ticket').click();
    await page.getByRole('img', { name: 'Position on the map' }).waitFor();
    await chooseOption(page, 'Change status', 'In progress');
    const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(readStorage).toContain('inProgress');
    expect(await readStorage()).not.toContain(String(POSITION.lat));
  });

  test('a field day moves the indicators', async ({ network, openApp }) => {
    const targets = { daysCheckedIn: 20, ticketsResolved: 2, tasksDone: 1 };
    await setKpiTargets(network.context, network.administrator, {
      userId: null,
      targets,
    });
    const managerPage = await openApp(network.manager);
    await openTab(managerPage, 'Field');
    await openTab(managerPage, 'Tasks');
    await getButton(managerPage, 'New task').click();
    await getField(managerPage, 'Title').fill('Count the cash');
    await chooseOption(managerPage, 'Assigned to', 'Mariama Diallo');
    await confirmDialog(managerPage, 'Save');

    await checkInFirstTime(page);
    await getByTestId(page, 'check-in').waitFor();
    await openTab(page, 'Tasks');
    await getCheckbox(page, 'Count the cash').click();
    await fillTicketForm(page);
    await getButton(page, 'Save').click();
    await getByTestId(page, 'ticket').click();
    await chooseOption(page, 'Change status', 'Resolved');
    await expect
      .poll(() => network.listRecords('kpis', { value: 1 }))
      .toHaveLength(3);

    await openTab(managerPage, 'Indicators');
    await chooseOption(managerPage, 'Member', 'Mariama Diallo');
    await expect(getByTestId(managerPage, 'indicator')).toContainText([
      'Days checked in5%',
      'Tickets resolved50%',
      'Tasks done100%',
    ]);
  });
});

test.describe('with the field module off', () => {
  test.use({ networkOptions: { workspace: { fieldEnabled: false } } });

  test('the Field tab is gone', async ({ network, openApp }) => {
    const page = await openApp(network.agent);
    await expect(page.getByRole('tab')).toHaveText([
      /Home/,
      /Transactions/,
      /Movements/,
      /Statements/,
    ]);
  });
});
