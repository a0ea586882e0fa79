import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Collections } from '../../domain/records';
import { useIsSplitView } from './useIsSplitView';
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

/** Opens a record beside its list on a tablet, and over it on a phone. */
export function useDetailSelection<Name extends keyof typeof DETAIL_ROUTES>(
  collection: Name
): DetailSelection<Collections[Name]> {
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const isSplitView = useIsSplitView();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const route: (typeof DETAIL_ROUTES)[keyof typeof DETAIL_ROUTES] =
    DETAIL_ROUTES[collection];

  return {
    selectedId: isSplitView ? selectedId : null,
    openDetail: (record) => {
      // The detail starts from the list's copy, so it opens without a read.
      queryClient.setQueryData(getRecordKey(collection, record.id), record);
      if (isSplitView) {
        setSelectedId(record.id);
      } else {
        navigation.navigate(route, { id: record.id });
      }
    },
  };
}
