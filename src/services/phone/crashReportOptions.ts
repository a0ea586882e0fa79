import type { ReactNativeOptions } from '@sentry/react-native';
import { buildCrashEvent } from './crashEvent';

export const CRASH_REPORT_OPTIONS = {
  beforeSend: buildCrashEvent,
  maxBreadcrumbs: 0,
  sendDefaultPii: false,
  sendClientReports: false,
  enableAutoSessionTracking: false,
  // Events that the native SDKs create skip `beforeSend`, so those SDKs only
  // store and deliver. AndroidManifest.xml turns off ANR events as well.
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
} satisfies ReactNativeOptions;
