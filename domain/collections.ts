export function chunk<T>(items: readonly T[], size: number): T[][] {
  return Array.from(
    { length: Math.ceil(items.length / size) },
    (_unused, index) => items.slice(index * size, (index + 1) * size)
  );
}

// Map.groupBy is missing from Node 20 and from Hermes.
export function groupBy<T, Key>(
  items: readonly T[],
  getKey: (item: T) => Key
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function toggleItem<T>(items: readonly T[], item: T): T[] {
  return items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
}

/** Of records with the same id, keeps the last, at the position of the first. */
export function indexById<T extends { id: string }>(
  records: readonly T[]
): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

export function replaceById<T extends { id: string }>(
  records: readonly T[],
  replacements: readonly T[]
): T[] {
  const replacementsById = indexById(replacements);
  return records.map((record) => replacementsById.get(record.id) ?? record);
}
