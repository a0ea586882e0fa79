import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type * as v from 'valibot';
import type { Period } from '../../../domain/calendar';
import { useForm, useToday } from '../../hooks';
import { DayField } from './DayField';
import { FormDialog } from './FormDialog';

interface PeriodDialogProps {
  schema: v.GenericSchema<Period>;
  onSelect(period: Period): void;
  onDismiss(): void;
}

export function PeriodDialog({
  schema,
  onSelect,
  onDismiss,
}: PeriodDialogProps): ReactElement {
  const { t } = useTranslation();
  const { today, currentMonth } = useToday();
  const form = useForm({
    initialValues: { start: `${currentMonth}-01`, end: today },
    schema,
    onSubmit: async (period) => {
      onDismiss();
      onSelect(period);
    },
  });
  return (
    <FormDialog
      title={t('periods.custom')}
      confirmLabel={t('common.continue')}
      needsConnection={false}
      form={{ ...form, isDirty: false }}
      onDismiss={onDismiss}
    >
      <DayField
        label={t('periods.from')}
        maximum={today}
        {...form.bindField('start')}
      />
      <DayField
        label={t('periods.to')}
        maximum={today}
        {...form.bindField('end')}
      />
    </FormDialog>
  );
}
