// The build without zone data. The server imports the full package, which
// loads every zone into the same instance; clients register only their own.
import moment from 'moment-timezone/moment-timezone';

/** A calendar day in the workspace's time zone, `YYYY-MM-DD`. */
export type Day = string;
/** A calendar month in the workspace's time zone, `YYYY-MM`. */
export type Month = string;

/** Both days are included. */
export interface Period {
  start: Day;
  end: Day;
}

/** `from` is included and `until` is excluded. */
export interface TimeRange {
  from: Date;
  until: Date;
}

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** ISO numbering: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

const DAY_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';

export function registerTimezone(packedTimezone: string): void {
  moment.tz.add(packedTimezone);
}

export function isKnownTimezone(timezone: string): boolean {
  return moment.tz.zone(timezone) !== null;
}

function toZonedTime(time: Date | string, timezone: string): moment.Moment {
  // moment-timezone would only log, then answer in another zone.
  if (!isKnownTimezone(timezone)) {
    throw new RangeError(`timezone "${timezone}" is not loaded`);
  }
  return moment.tz(time, timezone);
}

export function isValidDay(text: string): boolean {
  return moment.utc(text, DAY_FORMAT, true).isValid();
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

type OptionalInstant = Date | null | undefined;

function toMilliseconds(instants: OptionalInstant[]): number[] {
  return instants.flatMap((instant) => (instant ? [instant.getTime()] : []));
}

/** Ignores missing values; at least one must be present. */
export function getEarliest(...instants: OptionalInstant[]): Date {
  return new Date(Math.min(...toMilliseconds(instants)));
}

/** Ignores missing values, and returns the epoch when there are only those. */
export function getLatest(...instants: OptionalInstant[]): Date {
  return new Date(Math.max(0, ...toMilliseconds(instants)));
}

export function countSecondsUntil(deadline: Date, now: Date): number {
  const remainingMs = deadline.getTime() - now.getTime();
  return Math.max(0, Math.ceil(remainingMs / SECOND_MS));
}

export function getDay(instant: Date, timezone: string): Day {
  return toZonedTime(instant, timezone).format(DAY_FORMAT);
}

export function getMonth(instant: Date, timezone: string): Month {
  return toZonedTime(instant, timezone).format(MONTH_FORMAT);
}

/** Returns the local time as `HH:mm`. */
export function getTimeOfDay(instant: Date, timezone: string): string {
  return toZonedTime(instant, timezone).format('HH:mm');
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(day: Day): number {
  return moment.utc(day, DAY_FORMAT).isoWeekday();
}

/** Converts a local day and time (`HH:mm` or `HH:mm:ss`) to an instant. */
export function getInstant(day: Day, time: string, timezone: string): Date {
  return toZonedTime(`${day}T${time}`, timezone).toDate();
}

export function addDays(day: Day, dayCount: number): Day {
  return moment.utc(day, DAY_FORMAT).add(dayCount, 'days').format(DAY_FORMAT);
}

export function addMonths(month: Month, monthCount: number): Month {
  return moment
    .utc(month, MONTH_FORMAT)
    .add(monthCount, 'months')
    .format(MONTH_FORMAT);
}

export function countDaysBetween(start: Day, end: Day): number {
  return moment.utc(end).diff(moment.utc(start), 'days');
}

/** Lists the months from `last` back to `first`, both included. */
export function listMonths(first: Month, last: Month): Month[] {
  const months: Month[] = [];
  for (let month = last; month >= first; month = addMonths(month, -1)) {
    months.push(month);
  }
  return months;
}

export function getMonthPeriod(month: Month): Period {
  return {
    start: `${month}-01`,
    end: addDays(`${addMonths(month, 1)}-01`, -1),
  };
}

/** Returns the calendar month that `period` is exactly, or null. */
export function findWholeMonth({ start, end }: Period): Month | null {
  const month = start.slice(0, MONTH_FORMAT.length);
  const monthPeriod = getMonthPeriod(month);
  return start === monthPeriod.start && end === monthPeriod.end ? month : null;
}

export function getTimeRange(period: Period, timezone: string): TimeRange {
  return {
    from: getInstant(period.start, '00:00', timezone),
    until: getInstant(addDays(period.end, 1), '00:00', timezone),
  };
}
