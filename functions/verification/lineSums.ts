import type { Transaction } from 'firebase-admin/firestore';
import type { Month } from '../../domain/calendar';
import { FIGURE_KINDS } from '../../domain/ledger/breakdown';
import { sumAmounts } from '../../domain/money';
import {
  buildAllLinesQuery,
  buildLineGroupQuery,
} from '../../domain/queries/reports';
import type { LineGroup } from '../../domain/records';
import type { Database } from '../services/database';

export interface LineSums {
  /** The months known to have lines. */
  months: Month[];
  sumGroup(group: LineGroup): Promise<bigint>;
}

function getGroupKey({ figure, month, kind, simId }: LineGroup): string {
  return [figure, month, kind, simId].join();
}

/** Reads every line, and adds the decimal strings. */
export async function readLineSums(
  database: Database,
  snapshot: Transaction,
  affiliationId: string
): Promise<LineSums> {
  const sums = new Map<string, bigint>();
  const months = new Set<Month>();
  for await (const lines of database.iteratePages(
    buildAllLinesQuery(affiliationId),
    snapshot
  )) {
    for (const { figure, month, kind, simId, amount } of lines) {
      const groups: LineGroup[] = [
        { figure, month: null, kind: null, simId: null },
        { figure, month: null, kind: null, simId },
        { figure, month, kind: null, simId: null },
        { figure, month, kind, simId: null },
      ];
      for (const key of new Set(groups.map(getGroupKey))) {
        sums.set(key, (sums.get(key) ?? 0n) + BigInt(amount));
      }
      months.add(month);
    }
  }
  return {
    months: [...months],
    sumGroup: async (group) => sums.get(getGroupKey(group)) ?? 0n,
  };
}

/** Has Firestore add the integer copies, for one read per 1,000 lines. */
export function aggregateLineSums(
  database: Database,
  snapshot: Transaction,
  affiliationId: string
): LineSums {
  const sums = new Map<string, Promise<bigint>>();
  async function sumGroup(group: LineGroup): Promise<bigint> {
    if (group.month !== null && group.kind === null) {
      const kinds = FIGURE_KINDS[group.figure];
      return sumAmounts(
        await Promise.all(kinds.map((kind) => sumGroup({ ...group, kind })))
      );
    }
    const key = getGroupKey(group);
    const sum =
      sums.get(key) ??
      database.sumLines(buildLineGroupQuery(affiliationId, group), snapshot);
    sums.set(key, sum);
    return sum;
  }
  return { months: [], sumGroup };
}
