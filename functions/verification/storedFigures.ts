import type { Month } from '../../domain/calendar';
import { getMonthTotalId, listKindTotals } from '../../domain/ledger/breakdown';
import {
  FIGURES,
  type Affiliation,
  type LineGroup,
  type MonthTotal,
  type Sim,
} from '../../domain/records';

/** A stored value, and the lines whose sum it must equal. */
export interface StoredFigure extends LineGroup {
  location: string;
  stored: string;
}

const ANY_LINE = { month: null, kind: null, simId: null };

export function listBalanceFigures(
  affiliation: Affiliation,
  sims: Sim[]
): StoredFigure[] {
  const path = `affiliations/${affiliation.id}`;
  const totals = FIGURES.flatMap((figure) =>
    ([figure, `${figure}Value`] as const).map((field) => ({
      ...ANY_LINE,
      figure,
      location: `${path} ${field}`,
      stored: String(affiliation[field]),
    }))
  );
  const stocks = Object.values(affiliation.sims).flatMap(
    ({ id, uvStock }): StoredFigure[] => {
      const group = { ...ANY_LINE, figure: 'uvStock', simId: id } as const;
      return [
        { ...group, location: `${path} sims.${id}.uvStock`, stored: uvStock },
        {
          ...group,
          location: `sims/${id} uvStock`,
          stored: sims.find((sim) => sim.id === id)?.uvStock ?? '0',
        },
      ];
    }
  );
  return [...totals, ...stocks];
}

export function listMonthFigures(
  affiliationId: string,
  month: Month,
  total: MonthTotal | undefined
): StoredFigure[] {
  const path = `monthTotals/${getMonthTotalId(affiliationId, month)}`;
  return FIGURES.flatMap((figure) => [
    {
      ...ANY_LINE,
      figure,
      month,
      location: `${path} ${figure}`,
      stored: String(total?.[figure] ?? 0),
    },
    ...listKindTotals(total, figure).map(({ kind, amount }) => ({
      ...ANY_LINE,
      figure,
      month,
      kind,
      location: `${path} kinds.${figure}.${kind}`,
      stored: amount,
    })),
  ]);
}
