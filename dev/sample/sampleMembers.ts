import { addDays, getDay, getInstant, WEEKDAYS } from '../../domain/calendar';
import { maskPhoneNumber } from '../../domain/phoneNumber';
import type { Affiliation, WorkingSlot } from '../../domain/records';
import { NetworkBuilder, type Member } from '../network/NetworkBuilder';
import { withClock, type EmulatorContext } from '../stack/emulatorContext';
import {
  HISTORY_DAY_COUNT,
  OPENING_STOCK,
  planActivity,
  SAMPLE_TIMEZONE,
  type PlannedEvent,
} from './activityPlan';
import {
  SAMPLE_PASSWORD,
  SHARED_DEVICE_ID,
  type SampleAffiliation,
  type SampleWorkspace,
} from './logins';

const DAY_HOURS: WorkingSlot[] = WEEKDAYS.slice(0, 6).map((weekday) => ({
  weekday,
  start: '07:00',
  end: '19:00',
}));
// The first agent's, so that check-in can be tried at any hour.
const ALL_HOURS: WorkingSlot[] = WEEKDAYS.map((weekday) => ({
  weekday,
  start: '00:00',
  end: '23:59',
}));

export interface SampleSim {
  id: string;
  number: string;
  events: PlannedEvent[];
}

export interface SampleBalance {
  affiliation: Affiliation;
  agent: Member;
  manager: Member;
  sims: SampleSim[];
}

export interface SampleNetwork {
  members: Member[];
  administrator: Member;
  balances: SampleBalance[];
}

function findMember(
  members: Member[],
  isMatch: (member: Member) => boolean
): Member {
  const member = members.find(isMatch);
  if (member === undefined) {
    throw new Error(
      'dev/sample/logins.ts lacks an administrator or a branch manager'
    );
  }
  return member;
}

async function addMembers(
  builder: NetworkBuilder,
  sample: SampleWorkspace
): Promise<Member[]> {
  const branchIds = new Map<string | undefined, string>();
  const members: Member[] = [];
  for (const {
    login,
    name,
    role,
    address,
    branch,
    pointOfSale,
  } of sample.members) {
    if (branch !== undefined && !branchIds.has(branch)) {
      branchIds.set(branch, await builder.addBranch(branch));
    }
    const branchId = branchIds.get(branch);
    const member = await builder.addMember({
      login,
      role,
      address,
      branchId,
      displayName: name,
      password: SAMPLE_PASSWORD,
      posId:
        branchId &&
        pointOfSale &&
        (await builder.addPointOfSale(branchId, pointOfSale)),
      workingHours: members.length === 0 ? ALL_HOURS : DAY_HOURS,
    });
    await builder.addDevice(member.userId, SHARED_DEVICE_ID, 'Chromium');
    members.push(member);
  }
  return members;
}

async function addBalance(
  builder: NetworkBuilder,
  agent: Member,
  { operatorName, simNumbers }: SampleAffiliation
): Promise<Omit<SampleBalance, 'manager'>> {
  const affiliation = await builder.addAffiliation(agent, {
    operatorName,
    openedAt: builder.context.getNow().toISOString(),
    cashDebt: String(OPENING_STOCK * simNumbers.length),
    savings: '50000',
    sims: simNumbers.map((msisdn) => ({
      msisdn,
      uvStock: String(OPENING_STOCK),
    })),
    commissionShareBps: 8_000,
    savingsRateBps: 1_000,
    creditLimit: '20000000',
    lowStockThreshold: '2000000',
  });
  const today = getDay(new Date(), SAMPLE_TIMEZONE);
  const sims = Object.values(affiliation.sims).map(({ id, msisdnMasked }) => {
    const number =
      simNumbers.find(
        (candidate) => maskPhoneNumber(candidate) === msisdnMasked
      ) ?? '';
    return { id, number, events: planActivity(number, today) };
  });
  return { affiliation, agent, sims };
}

/** Creates a workspace, its members and their opening balances, two months ago. */
export async function createSampleMembers(
  context: EmulatorContext,
  sample: SampleWorkspace
): Promise<SampleNetwork> {
  const firstDay = addDays(
    getDay(new Date(), SAMPLE_TIMEZONE),
    -HISTORY_DAY_COUNT
  );
  const { code, name, fieldEnabled } = sample;
  const builder = await NetworkBuilder.create(
    withClock(context, getInstant(firstDay, '06:00', SAMPLE_TIMEZONE)),
    { code, name, fieldEnabled, timezone: SAMPLE_TIMEZONE }
  );
  const members = await addMembers(builder, sample);
  const balances: SampleBalance[] = [];
  for (const { login, affiliations = [] } of sample.members) {
    for (const affiliation of affiliations) {
      const agent = findMember(members, (member) => member.login === login);
      const manager = findMember(
        members,
        ({ role, branchId }) =>
          role === 'branchManager' && branchId === agent.branchId
      );
      balances.push({
        ...(await addBalance(builder, agent, affiliation)),
        manager,
      });
    }
  }
  const administrator = findMember(
    members,
    ({ role }) => role === 'networkAdmin'
  );
  return { members, administrator, balances };
}
