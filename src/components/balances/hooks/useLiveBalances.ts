import { useQueryClient } from '@tanstack/react-query';
import { useDebouncedCallback } from 'use-debounce';
import { getLatest } from '../../../../domain/calendar';
import { chunk } from '../../../../domain/collections';
import {
  AFFILIATION_PAGE_SIZE,
  buildChangedAffiliationsQuery,
} from '../../../../domain/queries/affiliations';
import type { Affiliation } from '../../../../domain/records';
import {
  useInvalidation,
  useRecordListener,
  useSession,
  type LiveList,
} from '../../../hooks';
import { SCOPE_TOTALS_KEY } from './useScopeTotals';

const RELOAD_DEBOUNCE_MS = 500;

/**
 * Replaces loaded affiliations in place as they change. Each listener asks only
 * for changes since its page was read, so attaching it transfers no document.
 */
export function useLiveBalances(list: LiveList<Affiliation>): void {
  const { actor } = useSession();
  const queryClient = useQueryClient();
  const invalidateCollections = useInvalidation();
  const reloadDependents = useDebouncedCallback(() => {
    queryClient.invalidateQueries({ queryKey: SCOPE_TOTALS_KEY });
    invalidateCollections(['movements', 'transactions', 'monthTotals']);
  }, RELOAD_DEBOUNCE_MS);

  const specs = chunk(list.records ?? [], AFFILIATION_PAGE_SIZE).map((page) =>
    buildChangedAffiliationsQuery(
      actor,
      page.map((affiliation) => affiliation.id),
      getLatest(...page.map(({ updatedAt }) => updatedAt))
    )
  );

  useRecordListener(specs, (changed) => {
    if (changed.length === 0) {
      return;
    }
    list.replaceRecords(changed);
    reloadDependents();
  });
}
