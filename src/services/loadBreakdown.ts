import { addMonths, getMonth, type Month } from '../../domain/calendar';
import {
  buildBreakdown,
  FIGURE_KINDS,
  hasMismatch,
  type Breakdown,
} from '../../domain/ledger/breakdown';
import type { Amount } from '../../domain/money';
import {
  buildEarlierTotalsQuery,
  buildLinesQuery,
} from '../../domain/queries/ledger';
import { FIGURES, type Affiliation, type Figure } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import type { Principal } from '../../domain/scope';
import type { Backend } from '../types/backend';

const MAX_READ_COUNT = 5;

interface BreakdownRequest {
  affiliation: Affiliation;
  month: Month;
  figure: Figure;
}

async function readBreakdown(
  backend: Backend,
  principal: Principal,
  { affiliation, month, figure }: BreakdownRequest
): Promise<Breakdown> {
  async function sumTotalsBefore(firstExcluded: Month): Promise<Amount> {
    const spec = buildEarlierTotalsQuery(
      affiliation.id,
      firstExcluded,
      principal
    );
    // Summing all three figures lets them share one index.
    return (await backend.sumRecords(spec, FIGURES))[figure];
  }
  // No line is dated after the last change, so the phone's clock is not needed.
  const isLatestMonth =
    month >= getMonth(affiliation.updatedAt, affiliation.timezone);

  const [earlierMonthsTotal, storedClosing, ...lineTotals] = await Promise.all([
    sumTotalsBefore(month),
    isLatestMonth ? affiliation[figure] : sumTotalsBefore(addMonths(month, 1)),
    ...FIGURE_KINDS[figure].map(async (kind) => {
      const spec = buildLinesQuery({ affiliation, month, figure, kind });
      const { amountValue } = await backend.sumRecords(spec, ['amountValue']);
      return { kind, amount: amountValue };
    }),
  ]);
  return buildBreakdown(earlierMonthsTotal, lineTotals, storedClosing);
}

/** A mismatch is reported only if nothing was posted while the sums were read. */
export async function loadBreakdown(
  backend: Backend,
  principal: Principal,
  request: BreakdownRequest
): Promise<Breakdown> {
  let { affiliation } = request;
  for (let readCount = 0; readCount < MAX_READ_COUNT; readCount += 1) {
    const breakdown = await readBreakdown(backend, principal, {
      ...request,
      affiliation,
    });
    if (!hasMismatch(breakdown)) {
      return breakdown;
    }
    const latest = await backend.getRecord('affiliations', affiliation.id);
    if (latest.version === affiliation.version) {
      return breakdown;
    }
    affiliation = latest;
  }
  throw new Refusal(
    'tryLater',
    `Affiliation ${affiliation.id} changed during each of ${MAX_READ_COUNT} reads`
  );
}
