import { sumEntries } from '../../domain/ledger/posting';
import type { OperatorTransaction } from '../../domain/records';
import { buildTransactionEvent } from '../../domain/transactions/transactionEffect';
import type { Ledger } from '../ledger/Ledger';

/**
 * Gives a transaction the status that its operator status implies, and posts a
 * customer's succeeded one. A succeeded transfer stays pending until it is paired.
 */
export function applyOperatorStatus(
  ledger: Ledger,
  record: OperatorTransaction
): OperatorTransaction {
  if (record.operatorStatus === 'failed') {
    return { ...record, status: 'rejected' };
  }
  if (record.operatorStatus === 'pending' || record.transfer) {
    return { ...record, status: 'pending' };
  }
  const entries = ledger.postEvent(buildTransactionEvent(record));
  const commissionEntries = entries.filter(({ kind }) => kind === 'commission');
  return {
    ...record,
    status: 'validated',
    commission: (-sumEntries(commissionEntries, 'cashDebt')).toString(),
    savings: sumEntries(entries, 'savings').toString(),
  };
}
