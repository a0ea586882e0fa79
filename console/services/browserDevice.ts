import {
  formatDeviceId,
  loadDeviceSecret,
  loadRandomValue,
} from '../../src/services/deviceIdentity';
import type { DeviceService, KeyValueStore } from '../../src/types/services';

export function createBrowserDevice(store: KeyValueStore): DeviceService {
  return {
    getIdentity: async () => ({
      deviceId: formatDeviceId(await loadRandomValue(store, 'deviceId')),
      deviceSecret: await loadDeviceSecret(store),
      deviceLabel: `Web · ${navigator.platform}`,
    }),
    getLanguageTag: () => navigator.language,
    watchConnectivity(listener) {
      const subscription = new AbortController();
      const reportState = (): void => listener(navigator.onLine);
      window.addEventListener('online', reportState, subscription);
      window.addEventListener('offline', reportState, subscription);
      reportState();
      return () => subscription.abort();
    },
    copyText: (text) => navigator.clipboard.writeText(text),
  };
}
