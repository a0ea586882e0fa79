import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Refusal } from '../../../domain/refusal';

const BUNDLE_FILE_NAMES = [
  'app:///index.android.bundle',
  'app:///main.jsbundle',
];
const ERROR_TYPE_PATTERN = /^([A-Za-z]*Error|Refusal)$/;

// The stack parser also turns lines of the error's message into frames.
function isBundleFrame({ filename = '', lineno }: StackFrame): boolean {
  return BUNDLE_FILE_NAMES.includes(filename) && lineno !== undefined;
}

function buildFrame(frame: StackFrame): StackFrame {
  return {
    filename: frame.filename,
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  };
}

function buildException({
  type = '',
  mechanism,
  stacktrace,
}: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.filter(isBundleFrame).map(buildFrame),
    },
  };
}

/**
 * Copies an allowlist of the fields of `event`. Error messages are not on it:
 * any of them may quote an amount, a position, a name or a signed link.
 */
export function buildCrashEvent(
  event: ErrorEvent,
  { originalException }: { originalException?: unknown }
): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(buildException) },
    tags: {
      role: event.tags?.role,
      workspaceId: event.tags?.workspaceId,
      refusalReason:
        originalException instanceof Refusal
          ? originalException.reason
          : undefined,
    },
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { model: device?.model },
    },
  };
}
