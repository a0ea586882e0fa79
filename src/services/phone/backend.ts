import { getReactNativePersistence } from 'firebase/auth';
import type { Backend } from '../../types/backend';
import { createBackend } from '../firebase/backend';
import { createFirebaseClients } from '../firebase/clients';
import { keychainStore } from './keychain';
import { getFirebaseSettings } from './settings';

export const keychainPersistence = getReactNativePersistence(keychainStore);

export function createPhoneBackend(): Backend {
  return createBackend(
    createFirebaseClients(getFirebaseSettings(), keychainPersistence)
  );
}
