import {
  ROW_OUTCOMES,
  type OperatorTransaction,
  type RowCounts,
  type RowOutcome,
  type SimNumber,
} from '../records';
import type { CheckedRow } from './rowSchema';
import { parseHundredths } from './transactionEffect';

export type Holding = Pick<SimNumber, 'startsAt' | 'endsAt'>;
export type LeftOutCause = Extract<
  RowOutcome,
  'unknownAccount' | 'notHeldAtThatTime'
>;

/** Finds which of an account's holdings covers `instant`, or why none does. */
export function findHolding<T extends Holding>(
  holdings: readonly T[],
  instant: Date
): T | LeftOutCause {
  const holding = holdings.find(
    ({ startsAt, endsAt }) =>
      startsAt <= instant && (endsAt === null || instant < endsAt)
  );
  return (
    holding ?? (holdings.length === 0 ? 'unknownAccount' : 'notHeldAtThatTime')
  );
}

/** Only a customer's succeeded row earns commission, and 0.00 means not stated. */
function hasOtherCommission(
  row: CheckedRow,
  stored: OperatorTransaction
): boolean {
  const hundredths = parseHundredths(row.commission);
  return (
    row.status === 'succeeded' &&
    !row.transfer &&
    hundredths !== 0n &&
    hundredths !== parseHundredths(stored.operatorCommission)
  );
}

/** Compares a row with the stored transaction that has the same identity. */
export function classifyRow(
  row: CheckedRow,
  stored: OperatorTransaction | undefined
): Exclude<RowOutcome, LeftOutCause> {
  if (stored === undefined) {
    return 'loaded';
  }
  const hasSameAmount = row.amount === stored.amount;
  if (
    row.status === 'pending' ||
    (hasSameAmount &&
      row.status === stored.operatorStatus &&
      !hasOtherCommission(row, stored))
  ) {
    return 'skipped';
  }
  const isUnsettled =
    stored.operatorStatus === 'pending' && stored.replacedById === undefined;
  return hasSameAmount && isUnsettled ? 'settled' : 'conflict';
}

function buildRowCounts(getCount: (outcome: RowOutcome) => number): RowCounts {
  const entries = ROW_OUTCOMES.map((outcome) => [outcome, getCount(outcome)]);
  return Object.fromEntries(entries);
}

export function countOutcomes(outcomes: readonly RowOutcome[]): RowCounts {
  return buildRowCounts(
    (outcome) => outcomes.filter((other) => other === outcome).length
  );
}

export function sumRowCounts(batches: readonly RowCounts[]): RowCounts {
  return buildRowCounts((outcome) =>
    batches.reduce((total, counts) => total + counts[outcome], 0)
  );
}

export function countRows(counts: RowCounts): number {
  return ROW_OUTCOMES.reduce((total, outcome) => total + counts[outcome], 0);
}
