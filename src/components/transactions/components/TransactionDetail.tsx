import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OperatorTransaction } from '../../../../domain/records';
import { canSettle } from '../../../../domain/transactions/reconciliation';
import { useRecord, useSession } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import {
  AppText,
  AuditTrail,
  DetailScreen,
  Notice,
  RecordLink,
  Screen,
  ScreenHeader,
} from '../../common';
import { ConflictActions } from './ConflictActions';
import { TransactionAmounts, TransactionFacts } from './TransactionFacts';
import { TransferActions } from './TransferActions';

function TransactionView({
  transaction,
}: {
  transaction: OperatorTransaction;
}): ReactElement {
  const { t } = useTranslation();
  const { direction, anomalyReason, movementIds = [] } = transaction;
  const isSettler = canSettle(useSession().actor, transaction);
  const Actions =
    anomalyReason === 'conflictingRow' ? ConflictActions : TransferActions;
  const title = transaction.transfer
    ? t(`transactions.transfers.${direction}`)
    : t(`sources.${direction}`);
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={joinParts(transaction.agentName, transaction.msisdnMasked)}
        />
      }
    >
      <TransactionAmounts transaction={transaction} />
      {anomalyReason && (
        <Notice
          tone="danger"
          text={t(`transactions.anomalies.${anomalyReason}`)}
        >
          <AppText variant="label">
            {t(
              isSettler
                ? 'transactions.notInBooks'
                : 'transactions.managerSettles'
            )}
          </AppText>
        </Notice>
      )}
      {anomalyReason && isSettler && <Actions transaction={transaction} />}
      {movementIds.map((id) => (
        <RecordLink
          key={id}
          route="MovementDetail"
          id={id}
          label={t(`transactions.pairedMovement.${direction}`)}
        />
      ))}
      <RecordLink
        route="TransactionDetail"
        id={transaction.conflictsWithId}
        label={t('transactions.firstVersion')}
      />
      <RecordLink
        route="TransactionDetail"
        id={transaction.replacedById}
        label={t('transactions.replacedBy')}
      />
      <TransactionFacts transaction={transaction} />
      <AuditTrail
        targetType="transaction"
        targetId={transaction.id}
        origin={{
          title: t('transactions.loaded'),
          actorName: transaction.importedByName ?? t('transactions.liveFeed'),
          at: transaction.importedAt,
        }}
        revision={transaction.status}
      />
    </Screen>
  );
}

export function TransactionDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen
      title={t('transactions.detail')}
      query={useRecord('transactions', id)}
    >
      {(transaction) => <TransactionView transaction={transaction} />}
    </DetailScreen>
  );
}
