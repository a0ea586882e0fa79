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
