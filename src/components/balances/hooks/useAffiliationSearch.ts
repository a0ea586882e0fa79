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
  type ListState,
} from '../../../hooks';

/** Finds one page of affiliations by agent or point of sale. Empty text reads nothing. */
export function useAffiliationSearch(
  searchText: string
): ListState<Affiliation> {
  const { backend } = useServices();
  const { actor } = useSession();
  const query = useScreenQuery({
    queryKey: ['affiliations', 'list', searchText],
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
  return toListState(query);
}
