import {
  getDay,
  getTimeOfDay,
  type Day,
  type Month,
  type Period,
} from './calendar';
import type { Language } from './language';

const LOCALES: Record<Language, string> = { fr: 'fr-FR', en: 'en-GB' };

const DAY_STYLES = {
  short: { day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing a formatter is slow on Android, so each is built once.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDay(
  day: Day,
  language: Language,
  style: keyof typeof DAY_STYLES = 'full'
): string {
  const key = `${language}.${style}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], {
      ...DAY_STYLES[style],
      timeZone: 'UTC',
    });
  formatters.set(key, formatter);
  const text = formatter.format(new Date(`${day}T12:00:00Z`));
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatMonth(month: Month, language: Language): string {
  return formatDay(`${month}-01`, language, 'month');
}

/** `weekday` is 1 for Monday through 7 for Sunday. */
export function formatWeekday(weekday: number, language: Language): string {
  // 1 January 2024 was a Monday.
  return formatDay(`2024-01-0${weekday}`, language, 'weekday');
}

export function formatPeriod(
  { start, end }: Period,
  language: Language
): string {
  return start === end
    ? formatDay(start, language)
    : `${formatDay(start, language)} – ${formatDay(end, language)}`;
}

export function formatInstant(
  instant: Date,
  timezone: string,
  language: Language
): string {
  const day = formatDay(getDay(instant, timezone), language);
  return `${day}, ${getTimeOfDay(instant, timezone)}`;
}
