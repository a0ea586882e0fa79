import type { UseQueryResult } from '@tanstack/react-query';
import type { Result } from '../../../domain/api';
import type { MonthEndRow } from '../../../domain/api/reports';
import { MINUTE_MS, type Month } from '../../../domain/calendar';
import { useScreenQuery, useServices } from '../../../src/hooks';

// The report reads every affiliation, so it is kept longer than a list is.
const REPORT_STALE_TIME_MS = 5 * MINUTE_MS;

export function useMonthEnd(month: Month): UseQueryResult<MonthEndRow[]> {
  const { backend } = useServices();
  return useScreenQuery({
    // Under `imports`: an import outdates it, and it is too large to be stored.
    queryKey: ['imports', 'monthEnd', month],
    staleTime: REPORT_STALE_TIME_MS,
    refetchOnWindowFocus: false,
    queryFn: async () => {
      const rows: MonthEndRow[] = [];
      let cursor: string | null = null;
      do {
        const page: Result<'getMonthEnd'> = await backend.callOperation(
          'getMonthEnd',
          { month, cursor }
        );
        rows.push(...page.rows);
        cursor = page.cursor;
      } while (cursor !== null);
      return rows;
    },
  });
}
