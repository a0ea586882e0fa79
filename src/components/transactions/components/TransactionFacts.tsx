import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDecimalAmount } from '../../../../domain/money';
import type { OperatorTransaction } from '../../../../domain/records';
import { getStockChange } from '../../../../domain/transactions/transactionEffect';
import { useFormatters, useLanguage } from '../../../hooks';
import {
  Card,
  CopyableRow,
  DetailRow,
  LargeAmount,
  Row,
  StatusPill,
} from '../../common';

interface TransactionProps {
  transaction: OperatorTransaction;
}

export function TransactionAmounts({
  transaction,
}: TransactionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatAmount, formatSignedAmount } = useFormatters();
  return (
    <Card isLarge testID="transaction-amounts">
      <Row>
        <StatusPill status={transaction.status} />
      </Row>
      <LargeAmount text={formatSignedAmount(getStockChange(transaction))} />
      {!transaction.transfer && transaction.status === 'validated' && (
        <>
          <DetailRow
            label={t('transactions.operatorCommission')}
            value={formatDecimalAmount(
              transaction.operatorCommission,
              language
            )}
          />
          <DetailRow
            label={t('transactions.agentCommission')}
            value={formatAmount(transaction.commission)}
          />
          <DetailRow
            label={t('transactions.keptAsSavings')}
            value={formatAmount(transaction.savings)}
          />
        </>
      )}
    </Card>
  );
}

export function TransactionFacts({
  transaction,
}: TransactionProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <Card>
      <DetailRow
        label={t('common.date')}
        value={formatInstant(transaction.at)}
      />
      <DetailRow
        label={t('transactions.counterpart')}
        value={transaction.counterpart}
      />
      <DetailRow label={t('roles.agent')} value={transaction.agentName} />
      <DetailRow label={t('common.sim')} value={transaction.msisdnMasked} />
      <DetailRow
        label={t('transactions.operatorStatus')}
        value={t(`transactions.operatorStatuses.${transaction.operatorStatus}`)}
      />
      <CopyableRow
        label={t('common.reference')}
        value={transaction.reference}
      />
    </Card>
  );
}
