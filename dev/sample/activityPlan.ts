import seedrandom from 'seedrandom';
import {
  addDays,
  addMilliseconds,
  getInstant,
  getWeekday,
  MINUTE_MS,
  type Day,
} from '../../domain/calendar';
import type { Direction } from '../../domain/records';

export const SAMPLE_TIMEZONE = 'Africa/Conakry';
export const HISTORY_DAY_COUNT = 62;
export const OPENING_STOCK = 3_000_000;

const RESUPPLY_BELOW_STOCK = 2_000_000;
const SUNDAY = 7;

export interface PlannedEvent {
  type: 'supply' | 'return' | 'payment' | Direction;
  at: Date;
  amount: number;
}

/** Plans one SIM's history up to yesterday. The same seed gives the same plan. */
export function planActivity(seed: string, today: Day): PlannedEvent[] {
  const random = seedrandom(seed);
  const pickInteger = (min: number, max: number): number =>
    min + Math.floor(random() * (max - min + 1));
  const events: PlannedEvent[] = [];
  let stock = OPENING_STOCK;
  let cash = 0;

  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset < 0; dayOffset += 1) {
    const day = addDays(today, dayOffset);
    if (getWeekday(day) === SUNDAY) {
      continue;
    }
    const addEvent = (
      type: PlannedEvent['type'],
      hour: number,
      amount: number
    ): void => {
      const offsetMs = Math.round((hour * 60 + random() * 55) * 60) * 1000;
      events.push({
        type,
        amount,
        at: addMilliseconds(
          getInstant(day, '00:00', SAMPLE_TIMEZONE),
          offsetMs
        ),
      });
    };
    if (stock < RESUPPLY_BELOW_STOCK) {
      const amount = pickInteger(3, 6) * 1_000_000;
      addEvent('supply', 7, amount);
      stock += amount;
    }
    for (const hour of [9, 12, 16].slice(0, pickInteger(1, 3))) {
      const isDeposit = random() < 0.75;
      const amount = pickInteger(10, isDeposit ? 260 : 120) * 5_000;
      const stockChange = isDeposit ? -amount : amount;
      if (stock + stockChange >= 0) {
        addEvent(isDeposit ? 'send' : 'receive', hour, amount);
        stock += stockChange;
        cash -= stockChange;
      }
    }
    if (
      stock > OPENING_STOCK &&
      !events.some(({ type }) => type === 'return')
    ) {
      addEvent('return', 17, 1_000_000);
      stock -= 1_000_000;
    }
    if (cash > 2_500_000 && random() < 0.7) {
      const amount = Math.floor(cash / 100_000) * 100_000;
      addEvent('payment', 18, amount);
      cash -= amount;
    }
  }
  return events;
}

export function addMinutes(instant: Date, minuteCount: number): Date {
  return addMilliseconds(instant, minuteCount * MINUTE_MS);
}
