import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WEEKDAYS } from '../../../domain/calendar';
import type { WorkingSlot } from '../../../domain/records';
import { useFormatters } from '../../hooks';
import { AppText, Card, DetailRow } from '../common';

interface WorkingHoursCardProps {
  slots: WorkingSlot[];
}

export function WorkingHoursCard({
  slots,
}: WorkingHoursCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  return (
    <Card>
      {slots.length === 0 && (
        <AppText tone="muted">{t('profile.noWorkingHours')}</AppText>
      )}
      {WEEKDAYS.map((weekday) => (
        <DetailRow
          key={weekday}
          label={formatWeekday(weekday)}
          value={slots
            .filter((slot) => slot.weekday === weekday)
            .map(({ start, end }) => `${start} – ${end}`)
            .sort()
            .join('\n')}
        />
      ))}
    </Card>
  );
}
