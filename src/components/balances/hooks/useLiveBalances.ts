import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useDebouncedCallback } from 'use-debounce';
import { getLatest } from '../../../../domain/calendar';
import { chunk } from '../../../../domain/collections';
import {
  AFFILIATION_PAGE_SIZE,
  buildChangedAffiliationsQuery,
} from '../../../../domain/queries/affiliations';
import type { Affiliation } from '../../../../domain/records';
import { useInvalidation, useRecordListener, useSession } from '../../../hooks';
import { SCOPE_TOTALS_KEY } from './useScopeTotals';

const RELOAD_DEBOUNCE_MS = 500;

/**
 * Replaces loaded affiliations in place as they change. Each listener asks only
 * for changes since its page was read, so attaching it transfers no document.
 */
export function useLiveBalances(affiliations: Affiliation[]): void {
  const { actor } = useSession();
  const queryClient = useQueryClient();
  const invalidateCollections = useInvalidation();
  const reloadDependents = useDebouncedCallback(() => {
    queryClient.invalidateQueries({ queryKey: SCOPE_TOTALS_KEY });
    invalidateCollections(['movements', 'transactions', 'monthTotals']);
  }, RELOAD_DEBOUNCE_MS);

  const specs = chunk(affiliations, AFFILIATION_PAGE_SIZE).map((page) =>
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
    const replaceChanged = (page: Affiliation[]): Affiliation[] =>
      page.map(
        (loaded) => changed.find(({ id }) => id === loaded.id) ?? loaded
      );
    queryClient.setQueriesData<InfiniteData<Affiliation[]>>(
      { queryKey: ['affiliations', 'pages'] },
      (data) => data && { ...data, pages: data.pages.map(replaceChanged) }
    );
    queryClient.setQueriesData<Affiliation[]>(
      { queryKey: ['affiliations', 'list'] },
      (page) => page && replaceChanged(page)
    );
    reloadDependents();
  });
}
