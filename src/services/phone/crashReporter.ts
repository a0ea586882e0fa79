import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../../types/services';
import { CRASH_REPORT_OPTIONS } from './crashReportOptions';

export function startCrashReporter(dsn: string): CrashReporter {
  Sentry.init({ dsn, ...CRASH_REPORT_OPTIONS });
  return {
    setContext(context) {
      Sentry.setTags({
        role: context?.role,
        workspaceId: context?.workspaceId,
      });
    },
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
