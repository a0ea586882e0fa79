import { randomUUID } from 'node:crypto';
import { tickTask } from '../../dev/network/tasks';
import { withClock } from '../../dev/stack/emulatorContext';
import { DAY_MS } from '../../domain/calendar';
import { checkIn } from '../../functions/field/checkIn';
import { createTask } from '../../functions/field/createTask';
import { createTicket } from '../../functions/field/createTicket';
import { deleteExpiredPositions } from '../../functions/field/deleteExpiredPositions';
import { registerTaskTick } from '../../functions/field/registerTaskTick';
import { setKpiTargets } from '../../functions/field/setKpiTargets';
import {
  assignTicket,
  commentOnTicket,
  setTicketStatus,
} from '../../functions/field/updateTicket';
import { POSITION } from '../support/field';
import { createIsolatedContext, createTestNetwork } from '../support/network';
import { setUpNetwork } from '../support/networkFixture';
import { getOutcome } from '../support/refusals';
import { buildRow, buildSupply } from '../support/rows';

const MONDAY_MORNING = new Date('2025-03-10T10:00Z');
const MONDAY_EVENING = new Date('2025-03-10T20:00Z');

const network = setUpNetwork(() =>
  createTestNetwork(withClock(createIsolatedContext(), MONDAY_MORNING), {
    agent: { workingHours: [{ weekday: 1, start: '08:00', end: '18:00' }] },
  })
);

function getDaysLater(dayCount) {
  return new Date(MONDAY_MORNING.getTime() + dayCount * DAY_MS);
}

function addCheckIn(now = MONDAY_MORNING, requestId = randomUUID()) {
  return checkIn(withClock(network.context, now), network.agent, {
    requestId,
    position: POSITION,
  });
}

function addTicket(now = MONDAY_MORNING, title = 'Sign') {
  const input = {
    requestId: 'r1',
    posId: network.posId,
    title,
    description: '',
    position: POSITION,
  };
  return createTicket(withClock(network.context, now), network.agent, input);
}

function addTask(creator = network.manager) {
  const input = {
    requestId: 'r1',
    assigneeId: network.agent.userId,
    title: 'Count',
    dueDate: '2025-03-11',
  };
  return createTask(network.context, creator, input);
}

function runCleanupAfter(dayCount) {
  return deleteExpiredPositions(
    withClock(network.context, getDaysLater(dayCount))
  );
}

async function getKpiValues() {
  const kpis = await network.listRecords('kpis', {
    userId: network.agent.userId,
  });
  return Object.fromEntries(kpis.map(({ name, value }) => [name, value]));
}

async function listCollectionsWithPosition() {
  const collections =
    await network.context.database.firestore.listCollections();
  const contents = await Promise.all(
    collections.map(({ id }) =>
      network.context.database.listRecords({ collection: id, filters: [] })
    )
  );
  return collections
    .filter((_collection, index) =>
      JSON.stringify(contents[index]).includes(POSITION.lat)
    )
    .map(({ id }) => id);
}

describe('a check-in', () => {
  test('is refused at 20:00 by the server’s clock', async () => {
    expect(await getOutcome(addCheckIn(MONDAY_EVENING))).toBe(
      'outsideWorkingHours'
    );
  });

  test('is saved and audited once when its call is repeated', async () => {
    await addCheckIn(MONDAY_MORNING, 'r1');
    await addCheckIn(MONDAY_MORNING, 'r1');
    expect(await network.listRecords('checkIns')).toMatchObject([
      { ...POSITION, expiresAt: getDaysLater(30) },
    ]);
    expect(
      await network.listRecords('auditEntries', { action: 'checkIn.create' })
    ).toHaveLength(1);
  });
});

describe('a ticket', () => {
  test('created outside working hours is saved with no position', async () => {
    await addTicket(MONDAY_EVENING);
    expect(await network.listRecords('tickets')).toHaveLength(1);
    expect(await listCollectionsWithPosition()).toEqual([]);
  });

  test('rewritten under the same requestId is not lost', async () => {
    await addTicket();
    await addTicket(MONDAY_MORNING, 'Another problem');
    expect(await network.listRecords('tickets')).toHaveLength(2);
  });

  test('is not assigned by an agent', async () => {
    const input = { ...(await addTicket()), assigneeId: network.agent.userId };
    expect(
      await getOutcome(assignTicket(network.context, network.agent, input))
    ).toBe('forbidden');
  });

  test('is not assigned to a member who cannot read it', async () => {
    const input = {
      ...(await addTicket()),
      assigneeId: (await network.addAgent('Fanta')).userId,
    };
    expect(
      await getOutcome(assignTicket(network.context, network.manager, input))
    ).toBe('assigneeOutOfScope');
  });

  test.each([
    [199, 'accepted'],
    [200, 'tooManyComments'],
  ])(
    'with %d comments answers one more with %s',
    async (commentCount, expected) => {
      const { ticketId } = await addTicket();
      await network.context.database
        .getReference('tickets', ticketId)
        .update({ comments: Array(commentCount).fill({ text: 'Earlier' }) });
      const input = { ticketId, requestId: 'r2', text: 'Done' };
      expect(
        await getOutcome(commentOnTicket(network.context, network.agent, input))
      ).toBe(expected);
    }
  );
});

test('an agent cannot create a task', async () => {
  expect(await getOutcome(addTask(network.agent))).toBe('forbidden');
});

test('a manager cannot set targets', async () => {
  expect(
    await getOutcome(
      setKpiTargets(network.context, network.manager, {
        userId: null,
        targets: {},
      })
    )
  ).toBe('forbidden');
});

describe('indicators', () => {
  test('count customers’ succeeded transactions, once', async () => {
    const rows = [
      buildRow({ commission: '190.00' }),
      buildRow({ direction: 'receive' }),
      buildRow({ status: 'failed' }),
      buildSupply(),
    ];
    await network.importRows(rows);
    await network.importRows(rows);
    expect(await getKpiValues()).toEqual({
      volume: 200_000,
      transactions: 2,
      commission: 152,
    });
  });

  test('count days, not check-ins', async () => {
    await addCheckIn();
    await addCheckIn();
    await addCheckIn(getDaysLater(7));
    expect(await getKpiValues()).toEqual({ daysCheckedIn: 2 });
  });

  test('keep their days when check-ins are deleted', async () => {
    await addCheckIn();
    await runCleanupAfter(31);
    expect(await getKpiValues()).toEqual({ daysCheckedIn: 1 });
  });

  test.each([
    [['resolved', 'resolved', 'closed'], 1],
    [['resolved', 'open'], 0],
    [['resolved', 'open', 'closed'], 0],
  ])(
    'count a ticket that goes through %j as %d resolved',
    async (statuses, expected) => {
      const { ticketId } = await addTicket();
      for (const status of statuses) {
        await setTicketStatus(network.context, network.agent, {
          ticketId,
          status,
        });
      }
      expect(await getKpiValues()).toEqual({ ticketsResolved: expected });
    }
  );

  test('count a tick delivered twice once', async () => {
    const { taskId } = await addTask();
    await registerTaskTick(
      network.context,
      await tickTask(network.context, taskId, true)
    );
    expect(await getKpiValues()).toEqual({ tasksDone: 1 });
  });

  test('drop an unticked task, even if its tick is delivered late', async () => {
    const { taskId } = await addTask();
    const tick = await tickTask(network.context, taskId, true);
    await tickTask(network.context, taskId, false);
    await registerTaskTick(network.context, tick);
    expect(await getKpiValues()).toEqual({ tasksDone: 0 });
  });
});

describe('retention', () => {
  beforeEach(() => Promise.all([addCheckIn(), addTicket()]));

  test('positions are in two collections alone', async () => {
    expect(await listCollectionsWithPosition()).toEqual([
      'checkIns',
      'ticketPositions',
    ]);
  });

  test('check 12: a check-in dated 31 days ago is gone after the cleanup job', async () => {
    await runCleanupAfter(31);
    expect(await network.listRecords('checkIns')).toEqual([]);
  });

  test('no position is left after 31 days, even with the field module off', async () => {
    await network.context.database
      .getReference('workspaces', network.workspace.id)
      .update({ fieldEnabled: false });
    await runCleanupAfter(31);
    expect(await listCollectionsWithPosition()).toEqual([]);
  });

  test('one run removes 5,000 expired positions and keeps one of 29 days', async () => {
    const { firestore } = network.context.database;
    const batch = firestore.batch();
    for (let index = 0; index < 5_000; index += 1) {
      batch.create(firestore.collection('checkIns').doc(), {
        networkId: network.workspace.id,
        expiresAt: MONDAY_MORNING,
      });
    }
    await batch.commit();
    expect(await runCleanupAfter(29)).toBe(5_000);
    expect(await network.listRecords('checkIns')).toMatchObject([
      { at: MONDAY_MORNING },
    ]);
  });
});
