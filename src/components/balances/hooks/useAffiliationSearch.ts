import { useQueryClient } from '@tanstack/react-query';
import { replaceById } from '../../../../domain/collections';
import {
  buildAffiliationsByIdQuery,
  buildAffiliationSearchQuery,
} from '../../../../domain/queries/affiliations';
import type { Affiliation } from '../../../../domain/records';
import {
  toListState,
  useScreenQuery,
  useServices,
  useSession,
  type LiveList,
} from '../../../hooks';

/** Finds one page of affiliations by agent or point of sale. Empty text reads nothing. */
export function useAffiliationSearch(
  searchText: string
): LiveList<Affiliation> {
  const { backend } = useServices();
  const { actor } = useSession();
  const queryClient = useQueryClient();
  const queryKey = ['affiliations', 'search', searchText] as const;
  const query = useScreenQuery({
    queryKey,
    enabled: searchText !== '',
    queryFn: async () => {
      const entries = await backend.listRecords(
        buildAffiliationSearchQuery(actor, searchText)
      );
      const ids = entries.map((entry) => entry.id);
      return ids.length === 0
        ? []
        : backend.listRecords(buildAffiliationsByIdQuery(actor, ids));
    },
  });
  return {
    ...toListState(query),
    replaceRecords: (changed) => {
      queryClient.setQueryData<Affiliation[]>(
        queryKey,
        (matches) => matches && replaceById(matches, changed)
      );
    },
  };
}
