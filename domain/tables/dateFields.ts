import {
  addMilliseconds,
  DAY_MS,
  getInstant,
  getTimeOfDay,
  getTimeRange,
  type Day,
  type TimeRange,
} from '../calendar';
import { parseDateSerial, UNIX_EPOCH_SERIALS } from './dateSerial';
import { parseDay, parseTimeOfDay } from './dateSpellings';
import { getCellText, isEmptyCell, type Cell, type Field } from './sheet';
import { createFieldError } from './TableError';
import { readText, requireValue } from './textFields';

// The day, the time and a UTC offset.
const DATE_WITH_TIME =
  /^(.+?)(?:T|,? (?:à |at |- )?)(\d\d? ?[:h].*?) ?(Z|UTC|GMT|[+-](?:0\d|1[0-4]):?[0-5]\d)?$/i;

interface DateParts {
  day: Day;
  time: string | null;
  /** `Z` or `±HH:mm`, if the text states one. */
  utcOffset: string | null;
}

/** `timeField` supplies the time of day unless it is absent or empty. */
export type InstantReader = (dateField: Field, timeField?: Field) => Date;

/** A date cell that lost its format is a number; its fraction is the time. */
function resolveSerial(field: Field): Cell {
  const { cell } = requireValue(field);
  if (typeof cell !== 'number') {
    return typeof cell === 'string' ? readText(field) : cell;
  }
  // 8.15 or 815 typed as a time would be a day in 1900 or 1902.
  const isSerial = cell < 1 || cell >= UNIX_EPOCH_SERIALS.from1900;
  return (
    (isSerial && parseDateSerial(cell, UNIX_EPOCH_SERIALS.from1900)) || cell
  );
}

function requireTime(text: string, field: Field): string {
  const time = parseTimeOfDay(text);
  if (time === null) {
    throw createFieldError('invalidTime', field);
  }
  return time;
}

function formatUtcOffset(text: string): string {
  return /^[+-]/.test(text) ? `${text.slice(0, 3)}:${text.slice(-2)}` : 'Z';
}

function readDateParts(field: Field): DateParts {
  const text = getCellText(resolveSerial(field));
  const [, dayText = text, timeText, offsetText] =
    DATE_WITH_TIME.exec(text) ?? [];
  const day = parseDay(dayText);
  if (day === null) {
    throw createFieldError('invalidDate', field);
  }
  return {
    day,
    time: timeText === undefined ? null : requireTime(timeText, field),
    utcOffset: offsetText === undefined ? null : formatUtcOffset(offsetText),
  };
}

export function readDay(field: Field): Day {
  return readDateParts(field).day;
}

/** Returns `HH:mm:ss`. */
function readTimeOfDay(field: Field): string {
  const cell = resolveSerial(field);
  const text = typeof cell === 'object' ? cell.time : getCellText(cell);
  return requireTime(text ?? '', field);
}

/**
 * Times are local to `timezone` unless they state a UTC offset. A time that
 * occurs twice at a daylight-saving change is its first occurrence.
 */
export function createInstantReader(timezone: string): InstantReader {
  // A time-zone conversion costs more than the rest of a row, so it is done
  // once for each day, except on the days when the offset changes.
  const dayRanges = new Map<Day, TimeRange>();

  function findLocalInstant(day: Day, time: string): Date | null {
    const range =
      dayRanges.get(day) ?? getTimeRange({ start: day, end: day }, timezone);
    dayRanges.set(day, range);
    if (range.until.getTime() - range.from.getTime() === DAY_MS) {
      return addMilliseconds(range.from, Date.parse(`1970-01-01T${time}Z`));
    }
    const instant = getInstant(day, time, timezone);
    return time.startsWith(getTimeOfDay(instant, timezone)) ? instant : null;
  }

  return (dateField, timeField) => {
    const { day, time: dateTime, utcOffset } = readDateParts(dateField);
    const hasTimeField =
      timeField !== undefined && !isEmptyCell(timeField.cell);
    const time = hasTimeField ? readTimeOfDay(timeField) : dateTime;
    if (time === null) {
      throw createFieldError('missingTime', dateField);
    }
    if (utcOffset !== null) {
      return new Date(`${day}T${time}${utcOffset}`);
    }
    const instant = findLocalInstant(day, time);
    if (instant === null) {
      const field = hasTimeField ? timeField : dateField;
      throw createFieldError('nonexistentTime', field, timezone);
    }
    return instant;
  };
}
