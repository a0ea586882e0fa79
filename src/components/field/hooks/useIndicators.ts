import { buildKpisQuery } from '../../../../domain/queries/field';
import { KPI_NAMES, type KpiName } from '../../../../domain/records';
import {
  toListState,
  useScreenQuery,
  useServices,
  useSession,
  useToday,
  type ListState,
} from '../../../hooks';

export interface Indicator {
  id: KpiName;
  value: number;
  /** 0 when none is set. */
  target: number;
}

export function useIndicators(userId: string): ListState<Indicator> {
  const { backend } = useServices();
  const { actor, workspace } = useSession();
  const { currentMonth } = useToday();
  const query = useScreenQuery({
    queryKey: ['kpis', userId, currentMonth],
    // A trigger counts a ticked task shortly after the tick.
    staleTime: 0,
    queryFn: async () => {
      const [kpis, user, { kpiTargets: defaultTargets }] = await Promise.all([
        backend.listRecords(buildKpisQuery(actor, userId, currentMonth)),
        backend.getRecord('users', userId),
        backend.getRecord('workspaces', workspace.id),
      ]);
      return KPI_NAMES.map((name) => ({
        id: name,
        value: kpis.find((kpi) => kpi.name === name)?.value ?? 0,
        target: user.kpiTargets?.[name] ?? defaultTargets?.[name] ?? 0,
      }));
    },
  });
  return toListState(query);
}
