interface StoredDocument {
  id: string;
  data(): object | undefined;
}

function decodeValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(decodeValue);
  }
  // The lite, full and admin SDKs each have their own Timestamp class.
  if ('toDate' in value && typeof value.toDate === 'function') {
    return value.toDate();
  }
  return decodeFields(value);
}

function decodeFields(fields: object): object {
  return Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [key, decodeValue(value)])
  );
}

/** Converts a document snapshot to a record: adds `id`, and Dates for Timestamps. */
export function decodeRecord<T>(document: StoredDocument): T {
  return { ...decodeFields(document.data() ?? {}), id: document.id } as T;
}
