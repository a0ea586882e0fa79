import { useEffect, useState } from 'react';
import {
  addMilliseconds,
  countSecondsUntil,
  SECOND_MS,
} from '../../../../domain/calendar';

/** Counts `seconds` down to 0, and starts again when `restartKey` changes. */
export function useCountdown(seconds: number, restartKey: unknown): number {
  const [secondsLeft, setSecondsLeft] = useState(seconds);
  useEffect(() => {
    const deadline = addMilliseconds(new Date(), seconds * SECOND_MS);
    setSecondsLeft(seconds);
    const timer = setInterval(
      () => setSecondsLeft(countSecondsUntil(deadline, new Date())),
      SECOND_MS
    );
    return () => clearInterval(timer);
  }, [seconds, restartKey]);
  return secondsLeft;
}
