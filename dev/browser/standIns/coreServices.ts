import { browserLocalPersistence } from 'firebase/auth';
import { BrowserDatePicker } from '../../../console/components/common/BrowserDatePicker';
import { createBrowserDevice } from '../../../console/services/browserDevice';
import { createWebStore } from '../../../console/services/webStore';
import type { CoreServices, DeviceService } from '../../../src/types/services';
import { createEmulatorBackend } from '../../emulatorBackend';
import { SHARED_DEVICE_ID } from '../../sample/logins';
import { getStandInSecret, type StackAddresses } from '../../stack/types';
import { getSwitch } from '../switches';

declare const __STACK_ADDRESSES__: StackAddresses;

function failRequestsWhileOffline(): void {
  const browserFetch = window.fetch.bind(window);
  window.fetch = (input, init) =>
    getSwitch('network') === 'offline'
      ? Promise.reject(new TypeError('The network switch is set to offline'))
      : browserFetch(input, init);
}

function createStandInDevice(
  browser: DeviceService,
  deviceId: string
): DeviceService {
  return {
    ...browser,
    getIdentity: async () => ({
      deviceId,
      deviceSecret: getStandInSecret(deviceId),
      deviceLabel: 'Chromium',
    }),
    watchConnectivity(listener) {
      const reportState = (): void =>
        listener(navigator.onLine && getSwitch('network') === 'online');
      const unsubscribe = browser.watchConnectivity(reportState);
      window.addEventListener('storage', reportState);
      return () => {
        unsubscribe();
        window.removeEventListener('storage', reportState);
      };
    },
  };
}

/** `?device=ID` in the address makes the page another device, with its own storage. */
export function createCoreStandIns(pageName: 'app' | 'console'): CoreServices {
  const deviceId =
    new URLSearchParams(location.search).get('device') ?? SHARED_DEVICE_ID;
  const namespace = `${pageName}.${deviceId}`;
  const storage = createWebStore(localStorage, namespace);
  failRequestsWhileOffline();
  return {
    backend: createEmulatorBackend(
      __STACK_ADDRESSES__,
      browserLocalPersistence,
      namespace
    ),
    storage,
    secureStorage: createWebStore(localStorage, `${namespace}.secure`),
    device: createStandInDevice(createBrowserDevice(storage), deviceId),
    DatePicker: BrowserDatePicker,
  };
}
