import 'react-native-get-random-values';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { getBrand, getModel, getUniqueId } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { DeviceService, KeyValueStore } from '../../types/services';
import { formatDeviceId, loadDeviceSecret } from '../deviceIdentity';

export function createPhoneDevice(secureStorage: KeyValueStore): DeviceService {
  // The app probes its own server, so NetInfo's polling would only cost data.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getIdentity: async () => ({
      deviceId: formatDeviceId(await getUniqueId()),
      deviceSecret: await loadDeviceSecret(secureStorage),
      deviceLabel: `${getBrand()} ${getModel()}`,
    }),
    getLanguageTag: () => getLocales()[0]?.languageTag ?? '',
    watchConnectivity: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false)
      ),
    copyText: async (text) => Clipboard.setString(text),
  };
}
