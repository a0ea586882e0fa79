import type { ReactElement } from 'react';
import type { Day } from '../../../domain/calendar';
import { useFormatters, useServices, type FieldBinding } from '../../hooks';
import { PickerField } from './PickerField';

interface DayFieldProps extends FieldBinding<Day> {
  label: string;
  minimum?: Day;
  maximum?: Day;
}

export function DayField({
  error,
  onChange,
  ...pickerProps
}: DayFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const { formatDay } = useFormatters();
  return (
    <PickerField
      label={pickerProps.label}
      error={error}
      icon="calendar-outline"
      valueText={formatDay(pickerProps.value)}
      renderPicker={(closePicker) => (
        <DatePicker
          {...pickerProps}
          onDismiss={closePicker}
          onSelect={(day) => {
            closePicker();
            onChange(day);
          }}
        />
      )}
    />
  );
}
