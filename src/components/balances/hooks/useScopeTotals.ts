import type { UseQueryResult } from '@tanstack/react-query';
import type { Amount } from '../../../../domain/money';
import {
  buildLowStockQuery,
  buildOpenAffiliationsQuery,
} from '../../../../domain/queries/affiliations';
import type { Figure } from '../../../../domain/records';
import { isSupervisor } from '../../../../domain/scope';
import { useScreenQuery, useServices, useSession } from '../../../hooks';

export const SCOPE_TOTALS_KEY = ['affiliations', 'totals'] as const;

export interface ScopeTotals extends Record<Figure, Amount> {
  lowStockCount: number;
}

/** Sums the figures of a supervisor's scope in the database. */
export function useScopeTotals(): UseQueryResult<ScopeTotals> {
  const { backend } = useServices();
  const { actor } = useSession();
  return useScreenQuery({
    queryKey: SCOPE_TOTALS_KEY,
    enabled: isSupervisor(actor),
    staleTime: Infinity,
    meta: { isPinned: true },
    queryFn: async () => {
      const [sums, lowStockCount] = await Promise.all([
        backend.sumRecords(buildOpenAffiliationsQuery(actor), [
          'cashDebtValue',
          'savingsValue',
          'uvStockValue',
        ]),
        backend.countRecords(buildLowStockQuery(actor)),
      ]);
      return {
        cashDebt: sums.cashDebtValue,
        savings: sums.savingsValue,
        uvStock: sums.uvStockValue,
        lowStockCount,
      };
    },
  });
}
