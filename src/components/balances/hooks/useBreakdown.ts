import type { UseQueryResult } from '@tanstack/react-query';
import type { Month } from '../../../../domain/calendar';
import type { Breakdown } from '../../../../domain/ledger/breakdown';
import type { Affiliation, Figure } from '../../../../domain/records';
import { useScreenQuery, useServices, useSession } from '../../../hooks';
import { loadBreakdown } from '../../../services/loadBreakdown';

export function useBreakdown(
  affiliation: Affiliation,
  month: Month,
  figure: Figure
): UseQueryResult<Breakdown> {
  const { backend } = useServices();
  const { actor } = useSession();
  const selectionKey = [affiliation.id, month, figure].join();
  return useScreenQuery({
    queryKey: ['balanceLines', 'breakdown', selectionKey, affiliation.version],
    queryFn: () =>
      loadBreakdown(backend, actor, { affiliation, month, figure }),
    // Keeps the figures on screen while a new version of them loads.
    placeholderData: (previous, previousQuery) =>
      previousQuery?.queryKey[2] === selectionKey ? previous : undefined,
  });
}
