import { useEffect, useState } from 'react';
import { getTimeRange, type Period } from '../../../../domain/calendar';
import { buildAffiliationHistoryQuery } from '../../../../domain/queries/reports';
import {
  buildTransactionPageQuery,
  type TransactionFilters,
} from '../../../../domain/queries/transactions';
import type {
  Affiliation,
  OperatorTransaction,
} from '../../../../domain/records';
import { isSupervisor } from '../../../../domain/scope';
import {
  usePagedRecords,
  useRecords,
  useSearchText,
  useSession,
  type ListState,
  type SearchText,
} from '../../../hooks';
import type { TabRoutes } from '../../../types/navigation';

export interface ChipFilters extends Omit<
  TransactionFilters,
  'range' | 'reference'
> {
  period: Period | null;
}

export interface TransactionList {
  list: ListState<OperatorTransaction>;
  search: SearchText;
  filters: ChipFilters;
  updateFilters(changes: Partial<ChipFilters>): void;
  /** Where the SIM filter's choices come from. */
  affiliations: Affiliation[];
}

const NO_FILTERS: ChipFilters = {
  period: null,
  direction: null,
  status: null,
  simId: null,
  agentId: null,
};

/** `requestedFilters` replaces the filters each time that another screen passes it. */
export function useTransactionList(
  requestedFilters: TabRoutes['Transactions']
): TransactionList {
  const { actor, workspace } = useSession();
  const search = useSearchText();
  const [filters, setFilters] = useState<ChipFilters>({
    ...NO_FILTERS,
    ...requestedFilters,
  });
  const setSearchText = search.field.onChange;
  useEffect(() => {
    if (requestedFilters !== undefined) {
      setFilters({ ...NO_FILTERS, ...requestedFilters });
      setSearchText('');
    }
  }, [requestedFilters, setSearchText]);

  const list = usePagedRecords(
    buildTransactionPageQuery(actor, {
      ...filters,
      range: filters.period && getTimeRange(filters.period, workspace.timezone),
      reference: search.searchText,
    })
  );
  const agentId = isSupervisor(actor) ? filters.agentId : actor.userId;
  const { data: affiliations = [] } = useRecords(
    'affiliations',
    agentId === null ? null : buildAffiliationHistoryQuery(actor, agentId),
    { staleTime: Infinity }
  );
  return {
    list,
    search,
    filters,
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
    affiliations,
  };
}
