import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OperatorTransaction } from '../../../../domain/records';
import { useFormatters, useOperation, useRequestId } from '../../../hooks';
import { preventLineBreaks } from '../../../utils/text';
import { ConfirmButton, DialogButton, ReasonDialog } from '../../common';
import { SETTLEMENT_COLLECTIONS } from '../utils/settlementCollections';
import { LinkDialog } from './LinkDialog';

export function TransferActions({
  transaction,
}: {
  transaction: OperatorTransaction;
}): ReactElement {
  const { t } = useTranslation();
  const { id: transactionId, direction } = transaction;
  const amount = useFormatters().formatAmount(transaction.amount);
  const requestId = useRequestId();
  const recordMovement = useOperation(
    'recordTransferMovement',
    SETTLEMENT_COLLECTIONS
  );
  const markOwn = useOperation('markOwnTransfer', SETTLEMENT_COLLECTIONS);
  const dismiss = useOperation('dismissTransfer', SETTLEMENT_COLLECTIONS);
  return (
    <>
      <DialogButton
        label={t(`transactions.link.${direction}`)}
        renderDialog={(closeDialog) => (
          <LinkDialog transfer={transaction} onDismiss={closeDialog} />
        )}
      />
      <ConfirmButton
        label={t(`transactions.record.${direction}`)}
        confirmLabel={t('common.confirm')}
        description={t('transactions.recordHint', {
          amount,
          name: transaction.agentName,
          sim: preventLineBreaks(transaction.msisdnMasked),
        })}
        onConfirm={() =>
          recordMovement.mutateAsync({ transactionId, requestId })
        }
      />
      <ConfirmButton
        label={t('transactions.markOwn')}
        confirmLabel={t('common.confirm')}
        description={t('transactions.markOwnHint', { amount })}
        onConfirm={() => markOwn.mutateAsync({ transactionId })}
      />
      <DialogButton
        label={t('transactions.dismiss')}
        variant="secondary"
        renderDialog={(closeDialog) => (
          <ReasonDialog
            title={t('transactions.dismiss')}
            description={t('transactions.dismissHint')}
            confirmLabel={t('transactions.dismiss')}
            onConfirm={(reason) =>
              dismiss.mutateAsync({ transactionId, reason })
            }
            onDismiss={closeDialog}
          />
        )}
      />
    </>
  );
}
