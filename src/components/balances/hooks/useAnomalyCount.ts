import { buildAnomaliesQuery } from '../../../../domain/queries/transactions';
import { useScreenQuery, useServices, useSession } from '../../../hooks';

export function useAnomalyCount(): number {
  const { backend } = useServices();
  const { actor } = useSession();
  const { data = 0 } = useScreenQuery({
    queryKey: ['transactions', 'anomalyCount'],
    queryFn: () => backend.countRecords(buildAnomaliesQuery(actor)),
  });
  return data;
}
