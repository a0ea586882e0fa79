import Geolocation from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { Geolocator } from '../../types/services';
import { takeFreshFix } from './freshFix';

// Android 12 requires both in one request, and may grant the coarse one alone.
const LOCATION_PERMISSIONS =
  Platform.OS === 'android'
    ? [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];

export const geolocator: Geolocator = {
  async requestPermission() {
    const statuses = await requestMultiple(LOCATION_PERMISSIONS);
    return Object.values(statuses).includes(RESULTS.GRANTED);
  },

  getFix(timeoutMs) {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      // Also works indoors. Without Play Services the library uses GPS.
      locationProvider: 'playServices',
    });
    return takeFreshFix(
      { geolocation: Geolocation, appState: AppState, platform: Platform.OS },
      timeoutMs
    );
  },

  openSettings: () => openSettings('application'),
};
