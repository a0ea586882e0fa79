import type { TimeRange } from '../calendar';

/** Returns sorted, disjoint ranges; ranges that touch become one. */
export function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const sorted = [...ranges].sort(
    (left, right) => left.from.getTime() - right.from.getTime()
  );
  const merged: TimeRange[] = [];
  for (const { from, until } of sorted) {
    const last = merged.at(-1);
    if (last === undefined || from > last.until) {
      merged.push({ from, until });
    } else if (until > last.until) {
      last.until = until;
    }
  }
  return merged;
}

export function isCovered(
  range: TimeRange,
  mergedRanges: readonly TimeRange[]
): boolean {
  return mergedRanges.some(
    ({ from, until }) => from <= range.from && range.until <= until
  );
}
