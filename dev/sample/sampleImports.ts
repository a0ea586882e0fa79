import { addDays, getDay } from '../../domain/calendar';
import { groupBy } from '../../domain/collections';
import { sumAmounts } from '../../domain/money';
import type {
  OperatorAccount,
  OperatorRow,
} from '../../domain/operatorFiles/operatorFile';
import { getStockChange } from '../../domain/transactions/transactionEffect';
import { importFile } from '../network/imports';
import type { EmulatorContext } from '../stack/emulatorContext';
import {
  addMinutes,
  HISTORY_DAY_COUNT,
  OPENING_STOCK,
  SAMPLE_TIMEZONE,
  type PlannedEvent,
} from './activityPlan';
import type { SampleNetwork, SampleSim } from './sampleMembers';

const HEAD_ACCOUNT = '620000001';
const COMMISSION_RATES = { send: 0.0019, receive: 0.0057875 };
/** These SIMs each receive a supply that nobody records. */
const SIMS_WITH_ANOMALY = ['620004512', '620006247'];

function isOrangeSim({ number }: SampleSim): boolean {
  return number.startsWith('62');
}

function buildReference(
  sim: SampleSim,
  { type, at }: PlannedEvent,
  index: number
): string {
  const serial = sim.number.slice(-2) + String(index).padStart(3, '0');
  if (!isOrangeSim(sim)) {
    return `910000${serial}`;
  }
  const prefix = { send: 'CI', receive: 'CO' }[type as string] ?? 'PP';
  const digits = at.toISOString().replace(/\D/g, '');
  return `${prefix}${digits.slice(2, 8)}.${digits.slice(8, 12)}.${'ABCD'[index % 4]}${serial}`;
}

function buildRow(
  sim: SampleSim,
  event: PlannedEvent,
  index: number
): OperatorRow {
  const transfer = event.type === 'supply' || event.type === 'return';
  const direction =
    event.type === 'send' || event.type === 'return' ? 'send' : 'receive';
  const commissionRate =
    transfer || !isOrangeSim(sim) ? 0 : COMMISSION_RATES[direction];
  const customer =
    sim.number.slice(0, 2) +
    String(1_000_000 + (((index + 1) * 734_117) % 9_000_000));
  return {
    reference: buildReference(sim, event, index),
    account: sim.number,
    direction,
    transfer,
    amount: String(event.amount),
    commission: (event.amount * commissionRate).toFixed(2),
    counterpart: transfer ? HEAD_ACCOUNT : customer,
    status: 'succeeded',
    at: event.at.toISOString(),
    currency: 'GNF',
  };
}

function listRows(sim: SampleSim): OperatorRow[] {
  const events = sim.events.filter(({ type }) => type !== 'payment');
  const lastTime = events.at(-1)?.at ?? new Date();
  const failed = {
    type: 'send',
    amount: 75_000,
    at: addMinutes(lastTime, 21),
  } as const;
  const unrecorded = {
    type: 'supply',
    amount: 2_000_000,
    at: addMinutes(lastTime, 48),
  } as const;
  return [
    ...events.map((event, index) => buildRow(sim, event, index)),
    {
      ...buildRow(sim, failed, events.length),
      status: 'failed',
      commission: '0.00',
    },
    ...(SIMS_WITH_ANOMALY.includes(sim.number)
      ? [buildRow(sim, unrecorded, events.length + 1)]
      : []),
  ];
}

function buildAccount(sim: SampleSim): OperatorAccount {
  const today = getDay(new Date(), SAMPLE_TIMEZONE);
  const changes = listRows(sim)
    .filter(({ status }) => status === 'succeeded')
    .map(getStockChange);
  return {
    account: sim.number,
    isHeadAccount: false,
    period: {
      start: addDays(today, -HISTORY_DAY_COUNT),
      end: addDays(today, -1),
    },
    closingBalance: isOrangeSim(sim)
      ? sumAmounts([BigInt(OPENING_STOCK), ...changes]).toString()
      : null,
  };
}

export async function importSampleRows(
  context: EmulatorContext,
  { balances, administrator }: SampleNetwork
): Promise<void> {
  const simsByFile = groupBy(
    balances.flatMap(({ sims }) => sims),
    (sim) => (isOrangeSim(sim) ? 'orange-money.xls' : 'mtn-momo.csv')
  );
  for (const [fileName, sims] of simsByFile) {
    await importFile(context, administrator, {
      fileName,
      rows: sims.flatMap(listRows),
      accounts: sims.map(buildAccount),
    });
  }
}
