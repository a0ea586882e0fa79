import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OperatorTransaction } from '../../../../domain/records';
import { getStockChange } from '../../../../domain/transactions/transactionEffect';
import { useFormatters, useSession } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import { ListItem, SOURCE_ICONS, StatusPill } from '../../common';

interface TransactionItemProps {
  transaction: OperatorTransaction;
  isSelected: boolean;
  onOpen(transaction: OperatorTransaction): void;
}

function TransactionRow({
  transaction,
  isSelected,
  onOpen,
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
  const timeAndReference = joinParts(
    formatTime(transaction.at),
    transaction.reference
  );
  return (
    <ListItem
      testID="transaction"
      isSelected={isSelected}
      onPress={() => onOpen(transaction)}
      {...SOURCE_ICONS[direction]}
      title={
        transfer
          ? t(`transactions.transfers.${direction}`)
          : counterpart || t(`sources.${direction}`)
      }
      subtitle={
        agentId === actor.userId
          ? timeAndReference
          : `${agentName}\n${timeAndReference}`
      }
      value={formatSignedAmount(getStockChange(transaction))}
      badge={<StatusPill status={transaction.status} />}
      alert={anomalyReason && t(`transactions.anomalies.${anomalyReason}`)}
    />
  );
}

// Memoised, because the list renders again for each page that it loads.
export const TransactionItem = memo(TransactionRow);
