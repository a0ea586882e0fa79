import {
  getDay,
  getInstant,
  getTimeOfDay,
  isValidDay,
} from '../../domain/calendar';
import { useSession } from '../../src/hooks';

interface LocalTime {
  /** The current minute, as a `datetime-local` input holds it. */
  localNow: string;
  /** Returns an ISO timestamp, or `''` for an incomplete value. */
  toTimestamp(localTime: string): string;
}

/** Reads `datetime-local` values in the workspace's time zone, not the browser's. */
export function useLocalTime(): LocalTime {
  const { timezone } = useSession().workspace;
  const now = new Date();
  return {
    localNow: `${getDay(now, timezone)}T${getTimeOfDay(now, timezone)}`,
    toTimestamp(localTime) {
      const [day = '', time = ''] = localTime.split('T');
      return isValidDay(day)
        ? getInstant(day, time, timezone).toISOString()
        : '';
    },
  };
}
