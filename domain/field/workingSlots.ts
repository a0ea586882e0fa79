import {
  addDays,
  getDay,
  getInstant,
  getWeekday,
  type Day,
  type TimeRange,
} from '../calendar';
import type { WorkingSlot } from '../records';

// From yesterday, whose slot may run past midnight, to the same day next week.
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

function listSlotRanges(
  slots: readonly WorkingSlot[],
  day: Day,
  timezone: string
): TimeRange[] {
  const weekday = getWeekday(day);
  return slots
    .filter((slot) => slot.weekday === weekday)
    .map(({ start, end }) => ({
      from: getInstant(day, start, timezone),
      until: getInstant(end > start ? day : addDays(day, 1), end, timezone),
    }));
}

/** Returns the slot that contains `now`, or else the next one to start. */
export function findCurrentOrNextSlot(
  slots: readonly WorkingSlot[],
  now: Date,
  timezone: string
): TimeRange | undefined {
  const today = getDay(now, timezone);
  return DAY_OFFSETS.flatMap((offset) =>
    listSlotRanges(slots, addDays(today, offset), timezone)
  )
    .sort((left, right) => left.from.getTime() - right.from.getTime())
    .find(({ until }) => now < until);
}

export function hasStarted(slot: TimeRange | undefined, now: Date): boolean {
  return slot !== undefined && slot.from <= now;
}

export function isWithinWorkingHours(
  slots: readonly WorkingSlot[],
  now: Date,
  timezone: string
): boolean {
  return hasStarted(findCurrentOrNextSlot(slots, now, timezone), now);
}
