import type { LedgerEvent } from '../ledger/posting';
import type { OperatorTransaction } from '../records';

export function getStockChange({
  direction,
  amount,
}: Pick<OperatorTransaction, 'direction' | 'amount'>): bigint {
  return direction === 'send' ? -BigInt(amount) : BigInt(amount);
}

/** `commission` has exactly two decimals. */
export function parseHundredths(commission: string): bigint {
  return BigInt(commission.replace('.', ''));
}

export function buildTransactionEvent(
  transaction: OperatorTransaction
): LedgerEvent {
  const { id, simId, direction, transfer, at } = transaction;
  const hundredths = parseHundredths(transaction.operatorCommission);
  return {
    key: id,
    origin: {
      source: transfer ? 'ownTransfer' : direction,
      movementId: null,
      transactionId: id,
      label: transaction.reference,
      at,
    },
    entries: [
      {
        figure: 'uvStock',
        kind: 'movement',
        simId,
        amount: getStockChange(transaction),
      },
    ],
    operatorCommission: transfer
      ? undefined
      : { hundredths, simId, earnedAt: at },
  };
}
