import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumAmounts } from '../../../../domain/money';
import type { Movement, OperatorTransaction } from '../../../../domain/records';
import { isBalancedLink } from '../../../../domain/transactions/reconciliation';
import { useFormatters, useOperation } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import {
  ChoiceRow,
  ConfirmDialog,
  Hint,
  ListPlaceholder,
  LoadMoreButton,
  SectionTitle,
} from '../../common';
import { useLinkSelection } from '../hooks/useLinkSelection';
import { SETTLEMENT_COLLECTIONS } from '../utils/settlementCollections';

interface LinkDialogProps {
  transfer: OperatorTransaction;
  onDismiss(): void;
}

export function LinkDialog({
  transfer,
  onDismiss,
}: LinkDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatRelativeInstant } = useFormatters();
  const { movementList, candidates, link, selectedIds, toggleRecord } =
    useLinkSelection(transfer);
  const linkTransfers = useOperation('linkTransfers', SETTLEMENT_COLLECTIONS);
  const isBalanced = isBalancedLink(link);

  function renderChoice(
    { id, amount }: Movement | OperatorTransaction,
    at: Date,
    detail: string
  ): ReactElement {
    return (
      <ChoiceRow
        key={id}
        role="checkbox"
        label={formatAmount(amount)}
        description={joinParts(formatRelativeInstant(at), detail)}
        isChecked={selectedIds.includes(id)}
        onPress={() => toggleRecord(id)}
      />
    );
  }

  return (
    <ConfirmDialog
      title={t(`transactions.link.${transfer.direction}`)}
      confirmLabel={t('transactions.link.confirm')}
      isDisabled={!isBalanced}
      onDismiss={onDismiss}
      onConfirm={() =>
        linkTransfers.mutateAsync({
          transactionIds: link.transfers.map(({ id }) => id),
          movementIds: link.movements.map(({ id }) => id),
        })
      }
    >
      {candidates.movements.length === 0 ? (
        <ListPlaceholder
          list={movementList}
          empty={{ icon: 'link-variant', title: t('transactions.link.empty') }}
        />
      ) : (
        <>
          <Hint
            tone={isBalanced ? 'positive' : 'muted'}
            text={t('transactions.link.totals', {
              movements: formatAmount(
                sumAmounts(link.movements.map(({ amount }) => amount))
              ),
              transfers: formatAmount(
                sumAmounts(link.transfers.map(({ amount }) => amount))
              ),
            })}
          />
          {candidates.movements.map((movement) =>
            renderChoice(
              movement,
              movement.createdAt,
              t(`statuses.${movement.status}`)
            )
          )}
          {candidates.transfers.length > 0 && (
            <SectionTitle>{t('transactions.link.otherTransfers')}</SectionTitle>
          )}
          {candidates.transfers.map((other) =>
            renderChoice(other, other.at, other.reference)
          )}
        </>
      )}
      <LoadMoreButton list={movementList} />
    </ConfirmDialog>
  );
}
