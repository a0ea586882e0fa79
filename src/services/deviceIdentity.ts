import type { KeyValueStore } from '../types/services';

const DEVICE_SECRET_KEY = 'deviceSecret';
const DEVICE_SECRET_BYTE_COUNT = 32;
const DEVICE_ID_LENGTH = 12;

// Browsers have it built in; on the phone, react-native-get-random-values.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

/** Returns the random value stored under `key`, creating it on first use. */
export async function loadRandomValue(
  store: KeyValueStore,
  key: string
): Promise<string> {
  const stored = await store.getItem(key);
  if (stored !== null) {
    return stored;
  }
  const bytes = crypto.getRandomValues(
    new Uint8Array(DEVICE_SECRET_BYTE_COUNT)
  );
  const value = Array.from(bytes, (byte) =>
    byte.toString(16).padStart(2, '0')
  ).join('');
  await store.setItem(key, value);
  return value;
}

export function loadDeviceSecret(
  secureStorage: KeyValueStore
): Promise<string> {
  return loadRandomValue(secureStorage, DEVICE_SECRET_KEY);
}

/** Shortens a hexadecimal identifier to `A1B2-C3D4-E5F6`, to be read out loud. */
export function formatDeviceId(uniqueId: string): string {
  return uniqueId
    .toUpperCase()
    .replace(/[^0-9A-F]/g, '')
    .padEnd(DEVICE_ID_LENGTH, '0')
    .slice(0, DEVICE_ID_LENGTH)
    .replace(/(.{4})(?=.)/g, '$1-');
}
