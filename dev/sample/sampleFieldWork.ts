import { randomUUID } from 'node:crypto';
import { addDays, getDay, getInstant } from '../../domain/calendar';
import type { Session, TicketStatus } from '../../domain/records';
import { checkIn } from '../../functions/field/checkIn';
import { createTask } from '../../functions/field/createTask';
import { createTicket } from '../../functions/field/createTicket';
import { isWorkingNow } from '../../functions/field/fieldAccess';
import { setKpiTargets } from '../../functions/field/setKpiTargets';
import {
  commentOnTicket,
  setTicketStatus,
} from '../../functions/field/updateTicket';
import { tickTask } from '../network/tasks';
import { withClock, type EmulatorContext } from '../stack/emulatorContext';
import { addMinutes, SAMPLE_TIMEZONE } from './activityPlan';
import type { SampleBalance, SampleNetwork } from './sampleMembers';

const CHECK_IN_DAY_COUNT = 7;
const POSITION = { lat: 9.54712, lng: -13.67214, accuracyM: 14, mocked: false };

const TICKETS: {
  title: string;
  description: string;
  reply: string;
  status: TicketStatus;
}[] = [
  {
    title: 'Enseigne arrachée par le vent',
    description:
      'Le panneau est tombé dans la nuit. Les clients ne voient plus le kiosque depuis la route.',
    reply: 'Le soudeur passe demain matin.',
    status: 'inProgress',
  },
  {
    title: 'SIM bloquée après trois codes faux',
    description: 'Il faut le code PUK.',
    reply: 'Code obtenu auprès de l’opérateur.',
    status: 'resolved',
  },
];

const TASKS = [
  { title: 'Compter la caisse à la fermeture', dueInDays: 0, done: true },
  {
    title: 'Afficher la nouvelle grille tarifaire',
    dueInDays: -2,
    done: false,
  },
  { title: 'Rapporter le registre à l’agence', dueInDays: 3, done: false },
];

function getMorningContext(
  context: EmulatorContext,
  daysAgo: number,
  minuteCount: number
): EmulatorContext {
  const day = addDays(getDay(context.getNow(), SAMPLE_TIMEZONE), -daysAgo);
  return withClock(
    context,
    addMinutes(getInstant(day, '07:30', SAMPLE_TIMEZONE), minuteCount)
  );
}

async function addCheckIns(
  context: EmulatorContext,
  agent: Session,
  agentIndex: number
): Promise<void> {
  for (let daysAgo = CHECK_IN_DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    const variation = (daysAgo * 17 + agentIndex * 7) % 40;
    const morning = getMorningContext(context, daysAgo, variation);
    if (await isWorkingNow(morning, agent)) {
      await checkIn(morning, agent, {
        requestId: randomUUID(),
        position: { ...POSITION, accuracyM: 8 + variation },
      });
    }
  }
}

async function addTickets(
  context: EmulatorContext,
  { agent, manager, affiliation }: SampleBalance
): Promise<void> {
  for (const [index, { reply, status, ...ticket }] of TICKETS.entries()) {
    const { ticketId } = await createTicket(
      getMorningContext(context, index * 3 + 1, 60),
      agent,
      {
        ...ticket,
        requestId: randomUUID(),
        posId: affiliation.posId,
        position: POSITION,
      }
    );
    const later = getMorningContext(context, index * 3 + 1, 200);
    await commentOnTicket(later, manager, {
      ticketId,
      requestId: randomUUID(),
      text: reply,
    });
    await setTicketStatus(later, agent, { ticketId, status });
  }
}

async function addTasks(
  context: EmulatorContext,
  { agent, manager }: SampleBalance
): Promise<void> {
  const today = getDay(context.getNow(), SAMPLE_TIMEZONE);
  for (const { title, dueInDays, done } of TASKS) {
    const { taskId } = await createTask(context, manager, {
      requestId: randomUUID(),
      assigneeId: agent.userId,
      title,
      dueDate: addDays(today, dueInDays),
    });
    if (done) {
      await tickTask(context, taskId, true, agent.deviceId);
    }
  }
}

export async function addSampleFieldWork(
  context: EmulatorContext,
  { balances, administrator }: SampleNetwork
): Promise<void> {
  await setKpiTargets(context, administrator, {
    userId: null,
    targets: {
      volume: 60_000_000,
      transactions: 100,
      commission: 150_000,
      daysCheckedIn: 24,
      ticketsResolved: 2,
      tasksDone: 3,
    },
  });
  const balancesByAgent = new Map(
    balances.map((balance) => [balance.agent, balance])
  );
  for (const [index, balance] of [...balancesByAgent.values()].entries()) {
    await addCheckIns(context, balance.agent, index);
    await addTasks(context, balance);
    if (index % 3 === 0) {
      await addTickets(context, balance);
    }
  }
}
