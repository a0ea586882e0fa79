import { sumAmounts, toSafeInteger } from '../money';
import type { BalanceLine, KpiName } from '../records';

/** Returns what new lines add to an agent's indicators. Negated lines subtract. */
export function getLedgerKpiChanges(
  lines: readonly BalanceLine[]
): [KpiName, number][] {
  const volumes = lines
    .filter(
      ({ figure, source }) =>
        figure === 'uvStock' && (source === 'send' || source === 'receive')
    )
    .map(({ source, amount }) =>
      source === 'send' ? -BigInt(amount) : BigInt(amount)
    );
  const commissions = lines
    .filter(({ kind }) => kind === 'commission')
    .map(({ amount }) => -BigInt(amount));
  return [
    ['volume', toSafeInteger(sumAmounts(volumes))],
    [
      'transactions',
      volumes.reduce((count, volume) => count + (volume > 0n ? 1 : -1), 0),
    ],
    ['commission', toSafeInteger(sumAmounts(commissions))],
  ];
}
