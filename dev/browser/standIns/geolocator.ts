import type { PositionFix } from '../../../domain/position';
import type { Geolocator } from '../../../src/types/services';
import { getSwitch } from '../switches';
import { recordDeviceEvent } from './deviceEvents';

const MADINA_MARKET: PositionFix = {
  lat: 9.54712,
  lng: -13.67214,
  accuracyM: 12,
  mocked: false,
};

const FIXES = {
  precise: MADINA_MARKET,
  imprecise: { ...MADINA_MARKET, accuracyM: 450 },
  mocked: { ...MADINA_MARKET, mocked: true },
  unavailable: null,
  timeout: null,
};

export const geolocator: Geolocator = {
  async requestPermission() {
    recordDeviceEvent('requestLocationPermission');
    return getSwitch('permission') === 'granted';
  },
  async getFix(timeoutMs) {
    recordDeviceEvent('getFix');
    const position = getSwitch('position');
    if (position === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, timeoutMs));
    }
    return FIXES[position];
  },
  async openSettings() {
    recordDeviceEvent('openSettings');
  },
};
