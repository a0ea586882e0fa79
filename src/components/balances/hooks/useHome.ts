import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  buildAffiliationPageQuery,
  type AffiliationOrder,
} from '../../../../domain/queries/affiliations';
import type { Affiliation } from '../../../../domain/records';
import {
  useInvalidation,
  usePagedRecords,
  useSearchText,
  useSession,
  type FieldBinding,
  type ListState,
} from '../../../hooks';
import { useAffiliationSearch } from './useAffiliationSearch';
import { useLiveBalances } from './useLiveBalances';
import { usePeriodicRefresh } from './usePeriodicRefresh';
import { useScopeTotals, type ScopeTotals } from './useScopeTotals';

export interface Home {
  list: ListState<Affiliation>;
  totals: UseQueryResult<ScopeTotals>;
  order: FieldBinding<AffiliationOrder>;
  search: FieldBinding<string>;
  isSearching: boolean;
}

export function useHome(): Home {
  const { actor } = useSession();
  const invalidateCollections = useInvalidation();
  const [order, setOrder] = useState<AffiliationOrder>('largestDebt');
  const { field: search, searchText } = useSearchText();
  const pages = usePagedRecords(buildAffiliationPageQuery(actor, order), {
    isLive: true,
  });
  const matches = useAffiliationSearch(searchText);
  const totals = useScopeTotals();
  const isSearching = searchText !== '';
  const list = isSearching ? matches : pages;

  useLiveBalances(list);
  const checkedAtMs = usePeriodicRefresh(pages.records ?? []);

  return {
    list: {
      ...list,
      updatedAtMs: list.error
        ? list.updatedAtMs
        : Math.max(list.updatedAtMs, checkedAtMs),
      refresh: () =>
        Promise.all([
          list.refresh(),
          totals.isEnabled && totals.refetch(),
          invalidateCollections(['transactions']),
        ]),
    },
    totals,
    order: { value: order, onChange: setOrder },
    search,
    isSearching,
  };
}
