// The native pickers take and return instants, shown in the phone's time zone.
import { MINUTE_MS, type Day } from '../../../domain/calendar';

interface PickerBounds {
  minimumDate?: Date;
  maximumDate?: Date;
}

export function toPickerDate(day: Day, time = '12:00:00'): Date {
  return new Date(`${day}T${time}`);
}

export function fromPickerDate(date: Date): Day {
  const localTimeMs = date.getTime() - date.getTimezoneOffset() * MINUTE_MS;
  return new Date(localTimeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function getPickerBounds(minimum?: Day, maximum?: Day): PickerBounds {
  return {
    minimumDate: minimum ? toPickerDate(minimum, '00:00:00') : undefined,
    maximumDate: maximum ? toPickerDate(maximum, '23:59:59') : undefined,
  };
}
