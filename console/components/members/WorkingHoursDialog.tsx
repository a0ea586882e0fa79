import type { ReactElement } from 'react';
import * as v from 'valibot';
import {
  MAX_SLOT_COUNT,
  workingHoursSchema,
} from '../../../domain/administration/memberSchemas';
import { WEEKDAYS } from '../../../domain/calendar';
import type { WorkingSlot } from '../../../domain/records';
import {
  Button,
  FormDialog,
  Hint,
  SelectField,
  type DismissProps,
} from '../../../src/components/common';
import { useForm, useFormatters } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { DateTimeField, RemovableRow } from '../common';

const schema = v.object({ slots: workingHoursSchema });

export interface WorkingHoursProps {
  title: string;
  slots: WorkingSlot[];
  onSave(slots: WorkingSlot[]): unknown;
}

export function buildDaySlot(weekday: number): WorkingSlot {
  return { weekday, start: '08:00', end: '18:00' };
}

function buildNextSlot(last: WorkingSlot | undefined): WorkingSlot {
  return last
    ? { ...last, weekday: (last.weekday % WEEKDAYS.length) + 1 }
    : buildDaySlot(1);
}

export function WorkingHoursDialog({
  title,
  slots: initialSlots,
  onSave,
  onDismiss,
}: WorkingHoursProps & DismissProps): ReactElement {
  const t = useConsoleText();
  const { formatWeekday } = useFormatters();
  const form = useForm({
    initialValues: { slots: initialSlots },
    schema,
    onSubmit: async (values) => {
      await onSave(values.slots);
      onDismiss();
    },
  });
  const { value: slots, onChange: setSlots } = form.bindField('slots');
  const weekdayOptions = WEEKDAYS.map((value) => ({
    value,
    label: formatWeekday(value),
  }));
  return (
    <FormDialog
      isWide
      confirmLabel={t('common.save')}
      {...{ title, form, onDismiss }}
    >
      <Hint text={t('console:member.hoursHint')} />
      {slots.map((slot, index) => (
        <RemovableRow
          key={index}
          removeLabel={t('console:member.removeSlot')}
          onRemove={() => setSlots(slots.toSpliced(index, 1))}
        >
          <SelectField
            label={t('console:member.weekday')}
            options={weekdayOptions}
            value={slot.weekday}
            onChange={(weekday) =>
              setSlots(slots.with(index, { ...slot, weekday }))
            }
          />
          <DateTimeField
            type="time"
            label={t('console:shared.start')}
            {...form.bindPath(`slots.${index}.start`)}
          />
          <DateTimeField
            type="time"
            label={t('console:shared.end')}
            {...form.bindPath(`slots.${index}.end`)}
          />
        </RemovableRow>
      ))}
      <Button
        variant="link"
        icon="plus"
        label={t('console:member.addSlot')}
        isDisabled={slots.length >= MAX_SLOT_COUNT}
        onPress={() => setSlots([...slots, buildNextSlot(slots.at(-1))])}
      />
    </FormDialog>
  );
}
