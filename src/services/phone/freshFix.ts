import type Geolocation from '@react-native-community/geolocation';
import type { GeolocationResponse } from '@react-native-community/geolocation';
import type { AppState, PlatformOSType } from 'react-native';
import type { PositionFix } from '../../../domain/position';

interface FixSources {
  geolocation: Pick<typeof Geolocation, 'watchPosition' | 'clearWatch'>;
  appState: Pick<typeof AppState, 'addEventListener'>;
  platform: PlatformOSType;
}

// Both native modules send `mocked`, which the library's types leave out.
type NativePosition = GeolocationResponse & { mocked?: boolean };

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: 0,
  distanceFilter: 0,
  interval: 1_000,
};

function toPositionFix({ coords, mocked }: NativePosition): PositionFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    mocked: mocked === true,
  };
}

/**
 * Resolves to the first fix measured after the call, or to null after
 * `timeoutMs` or when the app goes to the background.
 *
 * It watches because `getCurrentPosition` cannot be cancelled, ignores its
 * timeout with Play Services, and returns Core Location's cached fix on iOS.
 */
export function takeFreshFix(
  { geolocation, appState, platform }: FixSources,
  timeoutMs: number
): Promise<PositionFix | null> {
  const startedAtMs = Date.now();
  return new Promise((resolve) => {
    // No error callback: providers report "unavailable" while still searching.
    const watchId = geolocation.watchPosition(
      handlePosition,
      undefined,
      WATCH_OPTIONS
    );
    const timer = setTimeout(() => stopWatching(null), timeoutMs);
    const subscription = appState.addEventListener('change', (state) => {
      if (state === 'background') {
        stopWatching(null);
      }
    });

    function handlePosition(position: NativePosition): void {
      // Android enforces `maximumAge` itself, and may stamp a fix with
      // satellite time, which cannot be compared with the phone's clock.
      if (platform === 'android' || position.timestamp >= startedAtMs) {
        stopWatching(toPositionFix(position));
      }
    }

    function stopWatching(fix: PositionFix | null): void {
      geolocation.clearWatch(watchId);
      clearTimeout(timer);
      subscription.remove();
      resolve(fix);
    }
  });
}
