import 'moment-timezone';
import fc from 'fast-check';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../../domain/calendar';
import {
  findCurrentOrNextSlot,
  isWithinWorkingHours,
} from '../../../domain/field/workingSlots';
import { assertProperty } from './assertProperty';

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
// `changedHour` is the local hour that the clock skips or repeats at `at`.
const CLOCK_CHANGES = [
  { timezone: 'Africa/Conakry', at: '2025-03-30T01:00Z', changedHour: null },
  { timezone: 'Europe/Paris', at: '2025-03-30T01:00Z', changedHour: '02' },
  { timezone: 'Europe/Paris', at: '2025-10-26T01:00Z', changedHour: '02' },
  { timezone: 'Africa/Cairo', at: '2025-04-24T22:00Z', changedHour: '00' },
  { timezone: 'Africa/Cairo', at: '2025-10-30T21:00Z', changedHour: '23' },
];

const times = fc
  .nat(47)
  .map((halfHours) =>
    new Date(halfHours * 30 * MINUTE_MS).toISOString().slice(11, 16)
  );

function buildSchedules(slotTimes) {
  const slots = fc
    .record({
      weekday: fc.integer({ min: 1, max: 7 }),
      start: slotTimes,
      end: slotTimes,
    })
    .filter(({ start, end }) => start !== end);
  return fc.array(slots, { minLength: 1, maxLength: 10 });
}

/** On a half hour or 1 ms before it, within four hours or four days of `at`. */
function buildInstants(at) {
  const halfHourCounts = fc.oneof(
    fc.integer({ min: -8, max: 8 }),
    fc.integer({ min: -192, max: 192 })
  );
  return fc
    .tuple(halfHourCounts, fc.constantFrom(0, -1))
    .map(([count, offsetMs]) =>
      addMilliseconds(new Date(at), count * 30 * MINUTE_MS + offsetMs)
    );
}

function parseMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Compares minutes of the week on the local clock, as Intl reads it. */
function isInsideByLocalClock(slots, now, clockFormat) {
  const [day, time] = clockFormat.format(now).split(' ');
  const nowMinutes =
    new Date(day).getUTCDay() * MINUTES_PER_DAY + parseMinutes(time);
  return slots.some(({ weekday, start, end }) => {
    const startMinutes = (weekday % 7) * MINUTES_PER_DAY + parseMinutes(start);
    const elapsed =
      (nowMinutes - startMinutes + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
    const duration =
      (parseMinutes(end) - parseMinutes(start) + MINUTES_PER_DAY) %
      MINUTES_PER_DAY;
    return elapsed < duration;
  });
}

describe.each(CLOCK_CHANGES)(
  'in $timezone around $at',
  ({ timezone, at, changedHour }) => {
    const instants = buildInstants(at);
    const schedules = buildSchedules(times);

    test('working hours follow the local clock, also past midnight', () => {
      const clockFormat = new Intl.DateTimeFormat('sv-SE', {
        timeZone: timezone,
        dateStyle: 'short',
        timeStyle: 'short',
      });
      // A bound within the changed hour names no instant, or two.
      const unambiguousTimes = times.filter(
        (time) => time.slice(0, 2) !== changedHour
      );
      assertProperty(
        [buildSchedules(unambiguousTimes), instants],
        (slots, now) => {
          expect(isWithinWorkingHours(slots, now, timezone)).toBe(
            isInsideByLocalClock(slots, now, clockFormat)
          );
        }
      );
    });

    test('day and night slots that meet leave no gap', () => {
      const bounds = fc.uniqueArray(times, { minLength: 2, maxLength: 2 });
      assertProperty(
        [bounds, instants],
        ([first, second], now) => {
          const slots = [1, 2, 3, 4, 5, 6, 7].flatMap((weekday) => [
            { weekday, start: first, end: second },
            { weekday, start: second, end: first },
          ]);
          expect(isWithinWorkingHours(slots, now, timezone)).toBe(true);
        },
        50
      );
    });

    test('there is always a slot that ends within the next nine days', () => {
      assertProperty(
        [schedules, instants],
        (slots, now) => {
          const remainingMs =
            findCurrentOrNextSlot(slots, now, timezone).until - now;
          expect(remainingMs).toBeGreaterThan(0);
          expect(remainingMs).toBeLessThan(9 * DAY_MS);
        },
        50
      );
    });

    test('no working time comes before the next slot', () => {
      const fractions = fc.constantFrom(0, 0.25, 0.5, 0.75, 1);
      assertProperty(
        [schedules, instants, fractions],
        (slots, now, fraction) => {
          const { from } = findCurrentOrNextSlot(slots, now, timezone);
          fc.pre(from > now);
          const earlier = addMilliseconds(now, (from - now - 1) * fraction);
          expect(isWithinWorkingHours(slots, earlier, timezone)).toBe(false);
        },
        50
      );
    });
  }
);
