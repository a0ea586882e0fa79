import { formatWeekday } from '../dateText';
import type { Language } from '../language';
import type { WorkingSlot } from '../records';

/** Returns `1 08:00–18:00, 2 …`: an audit entry's details hold no arrays. */
export function serializeSlots(slots: readonly WorkingSlot[]): string {
  return slots
    .map(({ weekday, start, end }) => `${weekday} ${start}–${end}`)
    .sort()
    .join(', ');
}

/** Replaces the weekday numbers in the result of `serializeSlots` with names. */
export function formatSerializedSlots(
  serializedSlots: string,
  language: Language
): string {
  return serializedSlots.replace(/[1-7](?= )/g, (weekday) =>
    formatWeekday(Number(weekday), language)
  );
}

/** Rewrites `8:30`, `8h30` and `8h` as `HH:mm`. Other text is left for the schema to refuse. */
export function normalizeTime(text: string): string {
  const [, hours, minutes = '00'] =
    /^(\d{1,2})(?: ?[:h] ?(\d{2})?)?$/i.exec(text.trim()) ?? [];
  return hours === undefined ? text : `${hours.padStart(2, '0')}:${minutes}`;
}
