import { WEEKDAYS } from '../../domain/calendar';

export const ALL_HOURS = WEEKDAYS.flatMap((weekday) => [
  { weekday, start: '00:00', end: '12:00' },
  { weekday, start: '12:00', end: '00:00' },
]);

export const POSITION = {
  lat: 9.54712,
  lng: -13.67214,
  accuracyM: 12,
  mocked: false,
};
