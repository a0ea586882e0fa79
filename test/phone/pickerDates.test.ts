import {
  fromPickerDate,
  getPickerBounds,
  toPickerDate,
} from '../../src/services/phone/pickerDates';

describe('picker dates', () => {
  test("a day opens at noon in the phone's time zone", () => {
    expect(toPickerDate('2026-09-30')).toEqual(new Date(2026, 8, 30, 12));
  });

  test.each([
    [0, 0],
    [23, 59],
  ])('a selection at %i:%i keeps its day', (hours, minutes) => {
    expect(fromPickerDate(new Date(2026, 8, 30, hours, minutes))).toBe(
      '2026-09-30'
    );
  });

  test('bounds include the whole of both days', () => {
    expect(getPickerBounds('2026-09-01', '2026-09-30')).toEqual({
      minimumDate: new Date(2026, 8, 1),
      maximumDate: new Date(2026, 8, 30, 23, 59, 59),
    });
  });
});
