import { getDay } from '../calendar';
import { groupBy } from '../collections';
import type { LayoutContent } from './layout';
import type { OperatorAccount, OperatorRow } from './operatorFile';

/** Merges two reports on one account, such as one sheet for each day. */
function mergeAccounts(
  first: OperatorAccount,
  second: OperatorAccount
): OperatorAccount {
  const earliest = first.period.start < second.period.start ? first : second;
  const latest = first.period.end > second.period.end ? first : second;
  return {
    ...latest,
    period: { start: earliest.period.start, end: latest.period.end },
  };
}

function deriveAccount(
  account: string,
  rows: readonly OperatorRow[],
  timezone: string
): OperatorAccount {
  const first = rows.reduce((best, row) => (row.at < best.at ? row : best));
  const last = rows.reduce((best, row) => (row.at > best.at ? row : best));
  const period = {
    start: getDay(new Date(first.at), timezone),
    end: getDay(new Date(last.at), timezone),
  };
  return { account, isHeadAccount: false, period, closingBalance: null };
}

/** Lists each account once: the stated ones, then those that only rows name. */
export function listAccounts(
  content: LayoutContent,
  timezone: string
): OperatorAccount[] {
  const statements = groupBy(content.accounts, ({ account }) => account);
  const statedAccounts = [...statements.values()].map((group) =>
    group.reduce(mergeAccounts)
  );
  const otherAccounts = [...groupBy(content.rows, ({ account }) => account)]
    .filter(([account]) => !statements.has(account))
    .map(([account, rows]) => deriveAccount(account, rows, timezone));
  return [...statedAccounts, ...otherAccounts];
}
