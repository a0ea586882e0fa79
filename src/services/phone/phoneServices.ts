import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Backend } from '../../types/backend';
import type { AppServices } from '../../types/services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { startCrashReporter } from './crashReporter';
import { createPhoneDevice } from './device';
import { documents } from './documents';
import { geolocator } from './geolocator';
import { IosDatePicker } from './IosDatePicker';
import { keychainStore } from './keychain';
import { notifier } from './notifier';
import { PdfView } from './PdfView';
import { PositionMap } from './PositionMap';
import { SENTRY_DSN } from './settings';
import { shareText } from './sharing';

export function createPhoneServices(backend: Backend): AppServices {
  return {
    backend,
    crashReporter: SENTRY_DSN ? startCrashReporter(SENTRY_DSN) : undefined,
    // The default store is left out of iCloud backups; a named one is not.
    storage: AsyncStorage,
    secureStorage: keychainStore,
    device: createPhoneDevice(keychainStore),
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    shareText,
    geolocator,
    PositionMap,
    documents,
    PdfView,
    notifier,
  };
}
