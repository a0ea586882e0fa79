import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../../types/services';
import { fromPickerDate, getPickerBounds, toPickerDate } from './pickerDates';

/**
 * Uses the imperative API: the library's component resets the open dialog to
 * `value` whenever a callback prop changes.
 */
export function AndroidDatePicker({
  value,
  minimum,
  maximum,
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  const selectDay = useEffectEvent(onSelect);
  const dismissPicker = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(value),
      ...getPickerBounds(minimum, maximum),
      onValueChange: (_event, date) => selectDay(fromPickerDate(date)),
      onDismiss: () => dismissPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [maximum, minimum, value]);
  return null;
}
