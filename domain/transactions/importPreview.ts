import * as v from 'valibot';
import type { AccountHolding } from '../api/transactions';
import { groupBy } from '../collections';
import { sumAmounts } from '../money';
import type { OperatorFile, OperatorRow } from '../operatorFiles/operatorFile';
import { normalizeAccount } from '../phoneNumber';
import type { Direction } from '../records';
import { findHolding, type LeftOutCause } from './rowOutcome';
import { isInFuture, operatorRowSchema } from './rowSchema';
import { parseHundredths } from './transactionEffect';

export interface InvalidRow {
  rowNumber: number | null;
  value: string;
  messageKey: string;
}

/** The rows of one account that go to the same SIM, or are left out for the same cause. */
export interface PreviewGroup extends Record<Direction, bigint> {
  account: string;
  destination: Pick<AccountHolding, 'agentName'> | LeftOutCause | 'headAccount';
  rowCount: number;
  commissionHundredths: bigint;
}

/** Applies the server's checks to the whole file, so that none of a bad file is sent. */
export function findInvalidRow(
  { rows, rowNumbers }: OperatorFile,
  now: Date
): InvalidRow | null {
  for (const [index, row] of rows.entries()) {
    const rowNumber = rowNumbers[index] ?? null;
    const result = v.safeParse(operatorRowSchema, row);
    if (!result.success) {
      const [{ input, message }] = result.issues;
      return {
        rowNumber,
        value: typeof input === 'string' ? input : '',
        messageKey: message,
      };
    }
    if (isInFuture(result.output, now)) {
      return { rowNumber, value: '', messageKey: 'dateInFuture' };
    }
  }
  return null;
}

function sumDirection(rows: OperatorRow[], direction: Direction): bigint {
  return sumAmounts(
    rows
      .filter((row) => row.direction === direction)
      .map(({ amount }) => amount)
  );
}

/** The totals count succeeded rows alone. */
export function buildImportPreview(
  file: OperatorFile,
  holdings: AccountHolding[]
): PreviewGroup[] {
  const headAccounts = file.accounts
    .filter(({ isHeadAccount }) => isHeadAccount)
    .map(({ account }) => account);
  const holdingsByAccount = groupBy(
    holdings.map(({ startsAt, endsAt, ...holding }) => ({
      ...holding,
      startsAt: new Date(startsAt),
      endsAt: endsAt === null ? null : new Date(endsAt),
    })),
    ({ account }) => account
  );
  return [...groupBy(file.rows, ({ account }) => account)].flatMap(
    ([account, accountRows]) => {
      const accountHoldings =
        holdingsByAccount.get(normalizeAccount(account)) ?? [];
      const rowsByHolding = groupBy(accountRows, ({ at }) =>
        findHolding(accountHoldings, new Date(at))
      );
      return [...rowsByHolding].map(([holding, rows]): PreviewGroup => {
        const succeeded = rows.filter(({ status }) => status === 'succeeded');
        return {
          account,
          destination:
            holding === 'unknownAccount' && headAccounts.includes(account)
              ? 'headAccount'
              : holding,
          rowCount: rows.length,
          send: sumDirection(succeeded, 'send'),
          receive: sumDirection(succeeded, 'receive'),
          commissionHundredths: sumAmounts(
            succeeded.map(({ commission }) => parseHundredths(commission))
          ),
        };
      });
    }
  );
}
