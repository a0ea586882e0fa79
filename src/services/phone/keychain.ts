import * as Keychain from 'react-native-keychain';
import type { KeyValueStore } from '../../types/services';

// One keychain service per key: Firebase writes and removes a probe key at
// every start, which would erase an entry that keys shared.
function getServiceName(key: string): string {
  return `com.guinze.app.${key}`;
}

export const keychainStore: KeyValueStore = {
  async getItem(key) {
    const entry = await Keychain.getGenericPassword({
      service: getServiceName(key),
    });
    return entry === false ? null : entry.password;
  },

  async setItem(key, value) {
    await Keychain.setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: getServiceName(key) });
  },
};
