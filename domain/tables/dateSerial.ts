import { DAY_MS, SECOND_MS } from '../calendar';
import type { DateCell } from './sheet';

/** The serial number of 1 January 1970 in each of Excel's date systems. */
export const UNIX_EPOCH_SERIALS = { from1900: 25_569, from1904: 24_107 };

/** Keeps the year below 10000, past which ISO text has another shape. */
const MAX_DATE_SERIAL = 2_900_000;

/** Converts a spreadsheet's count of days, to the nearest second. */
export function parseDateSerial(
  serial: number,
  unixEpochSerial: number
): DateCell | null {
  if (!(serial >= 0 && serial <= MAX_DATE_SERIAL)) {
    return null;
  }
  const seconds = Math.round(((serial - unixEpochSerial) * DAY_MS) / SECOND_MS);
  // Formatted in UTC, so that the process's time zone has no effect.
  const isoText = new Date(seconds * SECOND_MS).toISOString();
  return {
    day: serial < 1 ? null : isoText.slice(0, 10),
    time: isoText.slice(11, 19),
  };
}
