import { useRef } from 'react';
import {
  buildMovementPageQuery,
  buildOwnPendingMovementsQuery,
  buildPendingMovementsQuery,
} from '../../../../domain/queries/movements';
import { isSupervisor } from '../../../../domain/scope';
import {
  useInvalidation,
  useRecordListener,
  useScreenQuery,
  useServices,
  useSession,
} from '../../../hooks';

/** Counts the pending movements that the member may decide. */
export function useDecidableCount(): number {
  const { backend } = useServices();
  const { actor } = useSession();
  const invalidateCollections = useInvalidation();
  const newestIdRef = useRef<string | null>(undefined);

  // Watching only the newest pending movement announces each arrival for one read.
  const newestPendingSpec = {
    ...buildMovementPageQuery(actor, 'pending'),
    limit: 1,
  };
  useRecordListener(
    isSupervisor(actor) ? [newestPendingSpec] : [],
    ([newest]) => {
      const previousId = newestIdRef.current;
      newestIdRef.current = newest?.id ?? null;
      if (previousId !== undefined && previousId !== newestIdRef.current) {
        invalidateCollections(['movements']);
      }
    }
  );

  const { data = 0 } = useScreenQuery({
    queryKey: ['movements', 'decidableCount'],
    enabled: isSupervisor(actor),
    queryFn: async () => {
      const [pendingCount, ownCount] = await Promise.all([
        backend.countRecords(buildPendingMovementsQuery(actor)),
        backend.countRecords(buildOwnPendingMovementsQuery(actor)),
      ]);
      return Math.max(0, pendingCount - ownCount);
    },
  });
  return data;
}
