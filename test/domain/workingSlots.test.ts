import 'moment-timezone';
import {
  findCurrentOrNextSlot,
  isWithinWorkingHours,
} from '../../domain/field/workingSlots';

const SUNDAY_NIGHT = [{ weekday: 7, start: '22:00', end: '06:00' }];
const MONDAY = [{ weekday: 1, start: '08:00', end: '18:00' }];

test.each([
  [
    'Monday 01:00 is inside a Sunday night slot',
    SUNDAY_NIGHT,
    '2027-01-04T01:00Z',
    'Africa/Conakry',
    true,
  ],
  [
    'Sunday 01:00 is outside a Sunday night slot',
    SUNDAY_NIGHT,
    '2027-01-03T01:00Z',
    'Africa/Conakry',
    false,
  ],
  ['the start is inside', MONDAY, '2027-01-04T08:00Z', 'Africa/Conakry', true],
  ['the end is outside', MONDAY, '2027-01-04T18:00Z', 'Africa/Conakry', false],
  [
    '06:30 UTC is before 08:00 in a Paris winter',
    MONDAY,
    '2027-01-04T06:30Z',
    'Europe/Paris',
    false,
  ],
  [
    '06:30 UTC is after 08:00 in a Paris summer',
    MONDAY,
    '2027-07-05T06:30Z',
    'Europe/Paris',
    true,
  ],
  [
    'a member with no slots is never working',
    [],
    '2027-01-04T10:00Z',
    'Africa/Conakry',
    false,
  ],
])('%s', (_name, slots, instant, timezone, expected) => {
  expect(isWithinWorkingHours(slots, new Date(instant), timezone)).toBe(
    expected
  );
});

test('after the only weekly slot, the next one is a week later', () => {
  const slot = findCurrentOrNextSlot(
    MONDAY,
    new Date('2027-01-04T19:00Z'),
    'Africa/Conakry'
  );
  expect(slot.from).toEqual(new Date('2027-01-11T08:00Z'));
});
