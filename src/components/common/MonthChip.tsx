import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listMonths, type Month } from '../../../domain/calendar';
import { useFormatters, useToday, type FieldBinding } from '../../hooks';
import { FilterChip } from './FilterChip';

interface MonthChipProps extends FieldBinding<Month> {
  /** The choices run from the current month back to this one. */
  firstMonth: Month;
}

export function MonthChip({
  firstMonth,
  ...binding
}: MonthChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const months = listMonths(firstMonth, useToday().currentMonth);
  return (
    <FilterChip
      label={t('common.month')}
      options={months.map((value) => ({ value, label: formatMonth(value) }))}
      {...binding}
    />
  );
}
