import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getLatest, SECOND_MS } from '../../../../domain/calendar';
import { buildLatestChangeQuery } from '../../../../domain/queries/affiliations';
import type { Affiliation } from '../../../../domain/records';
import { useInvalidation, useServices, useSession } from '../../../hooks';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Every 30 s while Home is on screen, asks the server whether anything in scope
 * has changed, and reloads the balances if so. Returns the time of the last answer.
 */
export function usePeriodicRefresh(affiliations: Affiliation[]): number {
  const { backend } = useServices();
  const { actor } = useSession();
  const invalidateCollections = useInvalidation();
  const isFocused = useIsFocused();
  const lastChangeRef = useRef<Date>(null);
  const [checkedAtMs, setCheckedAtMs] = useState(0);

  const checkForChanges = useEffectEvent(async () => {
    if (!focusManager.isFocused()) {
      return;
    }
    const since =
      lastChangeRef.current ??
      getLatest(...affiliations.map(({ updatedAt }) => updatedAt));
    try {
      const [latest] = await backend.listRecords(
        buildLatestChangeQuery(actor, since)
      );
      lastChangeRef.current = latest?.updatedAt ?? since;
      if (latest === undefined) {
        setCheckedAtMs(Date.now());
      } else {
        await invalidateCollections([
          'affiliations',
          'movements',
          'transactions',
        ]);
      }
    } catch {
      // The reload puts the failure on the screen.
      await invalidateCollections(['affiliations']);
    }
  });

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const timer = setInterval(() => checkForChanges(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused]);

  return checkedAtMs;
}
