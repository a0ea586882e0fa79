import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import type { Period } from '../../../domain/calendar';
import { daySchema } from '../../../domain/schemas';
import {
  Button,
  ButtonRow,
  Chip,
  Dialog,
} from '../../../src/components/common';
import {
  useForm,
  useFormatters,
  useToday,
  type FieldBinding,
} from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { Columns, DateTimeField } from '../common';

const schema = v.object({ start: daySchema, end: daySchema });

export function PeriodChip({
  value,
  onChange,
}: FieldBinding<Period | null>): ReactElement {
  const t = useConsoleText();
  const { formatPeriod } = useFormatters();
  const { today } = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('console:auditLog.period');

  function selectPeriod(period: Period | null): void {
    setIsOpen(false);
    onChange(period);
  }

  const form = useForm({
    initialValues: { start: today, end: today },
    schema,
    onSubmit: async ({ start, end }) =>
      selectPeriod(start <= end ? { start, end } : { start: end, end: start }),
  });
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('console:auditLog.allDates')}
        onPress={() => selectPeriod(null)}
      />
      <Button label={t('console:auditLog.apply')} onPress={form.submit} />
    </ButtonRow>
  );
  return (
    <>
      <Chip
        hasMenu
        label={value === null ? label : formatPeriod(value)}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={label}
          footer={footer}
          onDismiss={() => setIsOpen(false)}
        >
          <Columns>
            <DateTimeField
              type="date"
              label={t('console:shared.start')}
              {...form.bindField('start')}
            />
            <DateTimeField
              type="date"
              label={t('console:shared.end')}
              {...form.bindField('end')}
            />
          </Columns>
        </Dialog>
      )}
    </>
  );
}
