import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OperatorTransaction } from '../../../../domain/records';
import { useOperation } from '../../../hooks';
import { ConfirmButton } from '../../common';
import { SETTLEMENT_COLLECTIONS } from '../utils/settlementCollections';

export function ConflictActions({
  transaction,
}: {
  transaction: OperatorTransaction;
}): ReactElement {
  const { t } = useTranslation();
  const transactionId = transaction.id;
  const discard = useOperation('discardConflictingRow', SETTLEMENT_COLLECTIONS);
  const accept = useOperation('acceptConflictingRow', SETTLEMENT_COLLECTIONS);
  return (
    <>
      <ConfirmButton
        label={t('transactions.keepFirst')}
        confirmLabel={t('common.confirm')}
        description={t('transactions.keepFirstHint')}
        onConfirm={() => discard.mutateAsync({ transactionId })}
      />
      <ConfirmButton
        label={t('transactions.acceptSecond')}
        confirmLabel={t('common.confirm')}
        description={t('transactions.acceptSecondHint')}
        onConfirm={() => accept.mutateAsync({ transactionId })}
      />
    </>
  );
}
