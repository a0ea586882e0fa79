import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OperatorTransaction } from '../../../../domain/records';
import { getStockChange } from '../../../../domain/transactions/transactionEffect';
import { useFormatters, useSession } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import { ListItem, SOURCE_ICONS, StatusPill } from '../../common';

interface TransactionItemProps {
  transaction: OperatorTransaction;
  isSelected: boolean;
  onPress(): void;
}

export function TransactionItem({
  transaction,
  ...itemProps
}: TransactionItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatSignedAmount, formatTime } = useFormatters();
  const { actor } = useSession();
  const {
    direction,
    transfer,
    counterpart,
    anomalyReason,
    agentId,
    agentName,
  } = transaction;
  return (
    <ListItem
      testID="transaction"
      {...itemProps}
      {...SOURCE_ICONS[direction]}
      title={
        transfer
          ? t(`transactions.transfers.${direction}`)
          : counterpart || t(`sources.${direction}`)
      }
      subtitle={joinParts(
        formatTime(transaction.at),
        transaction.reference,
        agentId !== actor.userId && agentName
      )}
      value={formatSignedAmount(getStockChange(transaction))}
      badge={<StatusPill status={transaction.status} />}
      alert={anomalyReason && t(`transactions.anomalies.${anomalyReason}`)}
    />
  );
}
