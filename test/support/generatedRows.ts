import seedrandom from 'seedrandom';
import { getTimeRange, SECOND_MS, type Period } from '../../domain/calendar';
import { CURRENCY } from '../../domain/money';
import type { OperatorRow } from '../../domain/operatorFiles/operatorFile';

export interface RowOptions {
  seed: string | number;
  rowCount: number;
  accounts?: readonly string[];
  period?: Period;
  timezone?: string;
  /** Shares of the rows, from 0 to 1. */
  failedRatio?: number;
  transferRatio?: number;
  /** False for rows that an MTN file must hold. */
  hasCommission?: boolean;
}

export const DEFAULT_TIMEZONE = 'Africa/Conakry';
export const DEFAULT_PERIOD = { start: '2027-01-05', end: '2027-01-05' };

/** Returns rows in time order, with references that are unique for a seed. */
export function generateOperatorRows({
  seed,
  rowCount,
  accounts = ['620000002'],
  period = DEFAULT_PERIOD,
  timezone = DEFAULT_TIMEZONE,
  failedRatio = 0.1,
  transferRatio = 0.02,
  hasCommission = true,
}: RowOptions): OperatorRow[] {
  const random = seedrandom(String(seed));
  const pickInteger = (limit: number) => Math.floor(random() * limit);
  const { from, until } = getTimeRange(period, timezone);
  const secondCount = (until.getTime() - from.getTime()) / SECOND_MS;
  const series = 100_000 + pickInteger(900_000);
  return Array.from({ length: rowCount }, (_unused, index) => {
    const second = Math.floor(((index + random()) * secondCount) / rowCount);
    const at = new Date(from.getTime() + second * SECOND_MS).toISOString();
    const direction = random() < 0.5 ? 'send' : 'receive';
    const transfer = random() < transferRatio;
    const status = random() < failedRatio ? 'failed' : 'succeeded';
    const amount = 500 * (1 + pickInteger(4_000));
    const earnsCommission =
      hasCommission && !transfer && status === 'succeeded';
    const prefix = transfer ? 'PP' : { send: 'CI', receive: 'CO' }[direction];
    const timestamp = at.slice(2, 16).replace(/[-:]/g, '').replace('T', '.');
    return {
      reference: `${prefix}${timestamp}.A${series}${index}`,
      account: accounts[pickInteger(accounts.length)]!,
      direction,
      transfer,
      amount: String(amount),
      commission: (earnsCommission ? amount * 0.0019 : 0).toFixed(2),
      counterpart: String(621_000_000 + pickInteger(1_000_000)),
      status,
      at,
      currency: CURRENCY,
    };
  });
}
