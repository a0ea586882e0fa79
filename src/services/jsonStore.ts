import type { KeyValueStore } from '../types/services';

export async function readJson<T>(
  store: KeyValueStore,
  key: string
): Promise<T | null> {
  const text = await store.getItem(key);
  return text === null ? null : (JSON.parse(text) as T);
}

export function writeJson(
  store: KeyValueStore,
  key: string,
  value: unknown
): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}
