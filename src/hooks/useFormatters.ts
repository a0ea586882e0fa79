import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addDays,
  getDay,
  getTimeOfDay,
  type Day,
  type Month,
  type Period,
} from '../../domain/calendar';
import {
  formatDay,
  formatInstant,
  formatMonth,
  formatPeriod,
  formatWeekday,
} from '../../domain/dateText';
import {
  formatAmount,
  formatSignedAmount,
  type Amount,
} from '../../domain/money';
import { preventLineBreaks } from '../utils/text';
import { useSession } from './contexts';
import { useLanguage } from './useLanguage';

export interface Formatters {
  formatAmount(amount: Amount | bigint): string;
  formatSignedAmount(amount: Amount | bigint): string;
  formatCount(count: number): string;
  formatDay(day: Day): string;
  /** "Today", "Yesterday", or the date. */
  formatRelativeDay(day: Day): string;
  formatMonth(month: Month): string;
  formatPeriod(period: Period): string;
  formatWeekday(weekday: number): string;
  formatTime(instant: Date): string;
  formatInstant(instant: Date): string;
  formatRelativeInstant(instant: Date): string;
}

/** Formatters for the member's language and the workspace's time zone. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timezone } = useSession().workspace;

  return useMemo((): Formatters => {
    function formatRelativeDay(day: Day): string {
      const today = getDay(new Date(), timezone);
      const namedDays: Record<Day, string> = {
        [addDays(today, -1)]: t('common.yesterday'),
        [today]: t('common.today'),
        [addDays(today, 1)]: t('common.tomorrow'),
      };
      const isThisYear = day.slice(0, 4) === today.slice(0, 4);
      return (
        namedDays[day] ??
        formatDay(day, language, isThisYear ? 'short' : 'full')
      );
    }

    return {
      formatAmount: (amount) => formatAmount(amount, language),
      formatSignedAmount: (amount) => formatSignedAmount(amount, language),
      formatCount: (count) => formatAmount(BigInt(count), language),
      formatDay: (day) => formatDay(day, language),
      formatRelativeDay,
      formatMonth: (month) => formatMonth(month, language),
      formatPeriod: (period) => formatPeriod(period, language),
      formatWeekday: (weekday) => formatWeekday(weekday, language),
      formatTime: (instant) => getTimeOfDay(instant, timezone),
      formatInstant: (instant) => formatInstant(instant, timezone, language),
      formatRelativeInstant: (instant) =>
        preventLineBreaks(
          `${formatRelativeDay(getDay(instant, timezone))} ${getTimeOfDay(instant, timezone)}`
        ),
    };
  }, [language, t, timezone]);
}
