import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import type { Collections } from '../../domain/records';
import { useIsWideWindow } from './useIsWideWindow';
import type { ListState } from './usePagedRecords';
import { getRecordKey } from './useRecords';
import { useStackNavigation } from './useStackNavigation';

const DETAIL_ROUTES = {
  affiliations: 'BalanceDetail',
  movements: 'MovementDetail',
  transactions: 'TransactionDetail',
  tickets: 'TicketDetail',
} as const;

export interface DetailSelection<T> {
  /** The record shown beside the list. Always null on a phone. */
  selectedId: string | null;
  openDetail(record: T): void;
}

/** Opens a record over its list on a phone. A tablet shows it beside, starting with the first. */
export function useDetailSelection<Name extends keyof typeof DETAIL_ROUTES>(
  collection: Name,
  { records }: ListState<Collections[Name]>
): DetailSelection<Collections[Name]> {
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const isSplitView = useIsWideWindow();
  const [tappedId, setTappedId] = useState<string | null>(null);
  const [defaultId, setDefaultId] = useState<string | null>(null);
  const route: (typeof DETAIL_ROUTES)[keyof typeof DETAIL_ROUTES] =
    DETAIL_ROUTES[collection];

  const openDetail = useCallback(
    (record: Collections[Name]) => {
      // The detail starts from the list's copy, so it opens without a read.
      queryClient.setQueryData(getRecordKey(collection, record.id), record);
      if (isSplitView) {
        setTappedId(record.id);
      } else {
        navigation.navigate(route, { id: record.id });
      }
    },
    [collection, isSplitView, navigation, queryClient, route]
  );

  // A new first record does not replace the default, whose detail may be in use.
  useEffect(() => {
    if (isSplitView && !records?.some(({ id }) => id === defaultId)) {
      setDefaultId(records?.[0]?.id ?? null);
    }
  }, [defaultId, isSplitView, records]);

  return {
    selectedId: isSplitView ? (tappedId ?? defaultId) : null,
    openDetail,
  };
}
