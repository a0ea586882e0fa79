import { isValidDay, type Day } from '../calendar';
import { foldText } from '../search';

const MONTH_NAMES = [
  ['janvier', 'january'],
  ['fevrier', 'february'],
  ['mars', 'march'],
  ['avril', 'april'],
  ['mai', 'may'],
  ['juin', 'june'],
  ['juillet', 'july'],
  ['aout', 'august'],
  ['septembre', 'september'],
  ['octobre', 'october'],
  ['novembre', 'november'],
  ['decembre', 'december'],
];

// These match folded text, in which every separator is one space.
const WEEKDAY_PREFIX = /^([a-z]+(di|day)|dimanche) /;
const DAY_PATTERNS = [
  /^(?<day>\d\d?)(er)? (?<month>\d\d?|[a-z]{3,}) (20)?(?<year>\d\d)$/,
  /^20(?<year>\d\d) (?<month>\d\d?) (?<day>\d\d?)$/,
  /^(?<month>[a-z]{3,}) (?<day>\d\d?) 20(?<year>\d\d)$/,
];
// 27-01-05 may start with the year or with the day.
const SHORT_DASHED_DATE = /^\d\d-\d\d-\d\d$/;
const DAY_IN_EVERY_MONTH = /-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])$/;
const TIME_OF_DAY =
  /^(\d\d?) ?[:h] ?([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)? ?([ap]m)?$/i;

/** Returns 0 unless `name` abbreviates exactly one month. */
function getMonthNumber(name: string): number {
  const [month, otherMonth] = MONTH_NAMES.filter((names) =>
    names.some((fullName) => fullName.startsWith(name))
  );
  return month && !otherMonth ? MONTH_NAMES.indexOf(month) + 1 : 0;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Parses a day from 2000 to 2099. A numeric date is day first or year first. */
export function parseDay(text: string): Day | null {
  const foldedText = foldText(text).replace(WEEKDAY_PREFIX, '');
  const pattern = DAY_PATTERNS.find((candidate) => candidate.test(foldedText));
  const parts = pattern?.exec(foldedText)?.groups;
  if (parts?.month === undefined || SHORT_DASHED_DATE.test(text)) {
    return null;
  }
  const month = padNumber(Number(parts.month) || getMonthNumber(parts.month));
  const day = `20${parts.year}-${month}-${padNumber(Number(parts.day))}`;
  // The pattern spares most rows the cost of isValidDay.
  return DAY_IN_EVERY_MONTH.test(day) || isValidDay(day) ? day : null;
}

/** Parses `8:15`, `08h15` or `8:15:02 PM` to `HH:mm:ss`. */
export function parseTimeOfDay(text: string): string | null {
  const match = TIME_OF_DAY.exec(text);
  if (match === null) {
    return null;
  }
  const [, hourText, minutes, seconds = '00', meridiem] = match;
  let hour = Number(hourText);
  if (hour > (meridiem === undefined ? 23 : 12)) {
    return null;
  }
  if (meridiem !== undefined) {
    hour = (hour % 12) + (meridiem.toLowerCase() === 'pm' ? 12 : 0);
  }
  return `${padNumber(hour)}:${minutes}:${seconds}`;
}
