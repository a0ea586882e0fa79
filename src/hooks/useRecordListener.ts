import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { QuerySpec } from '../../domain/queries/querySpec';
import type { CollectionName, Collections } from '../../domain/records';
import { useIsOnline, useServices } from './contexts';
import { useInvalidation } from './useInvalidation';

/** Calls `onRecords` with the matches of a query, each time that they change. */
export function useRecordListener<Name extends CollectionName>(
  specs: QuerySpec<Name>[],
  onRecords: (records: Collections[Name][]) => void
): void {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const invalidateCollections = useInvalidation();
  const handleRecords = useEffectEvent(onRecords);
  const startListeners = useEffectEvent(() =>
    specs.map((spec) =>
      backend.watchRecords(spec, {
        onData: (records) => handleRecords(records),
        // The refetch puts the listener's failure on the screen.
        onError: () => invalidateCollections([spec.collection]),
      })
    )
  );
  const specsHash = hashKey(specs);

  useEffect(() => {
    const subscriptions = isOnline ? startListeners() : [];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isOnline, specsHash]);
}
