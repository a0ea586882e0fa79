import type { KeyValueStore } from '../types/services';
import type { LocalSession } from '../types/session';
import { readJson, writeJson } from './jsonStore';

const SESSION_KEY = 'session';

export function readStoredSession(
  secureStorage: KeyValueStore
): Promise<LocalSession | null> {
  return readJson(secureStorage, SESSION_KEY);
}

export function writeStoredSession(
  secureStorage: KeyValueStore,
  session: LocalSession
): Promise<void> {
  return writeJson(secureStorage, SESSION_KEY, session);
}

export function deleteStoredSession(
  secureStorage: KeyValueStore
): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}
