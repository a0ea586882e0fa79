import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENCY } from '../../../../domain/money';
import type { Movement } from '../../../../domain/records';
import { useAppServices, useFormatters, useSession } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import { Button, ErrorNotice } from '../../common';

const RECEIPT_NUMBER_LENGTH = 8;

export function ReceiptButton({
  movement,
}: {
  movement: Movement;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatInstant } = useFormatters();
  const { workspace } = useSession();
  const { shareText } = useAppServices();
  const share = useMutation({ mutationFn: () => shareText(buildReceipt()) });

  function buildReceipt(): string {
    const { validatedAt, cashDebtAfter, reversedById } = movement;
    return [
      t('movements.receipt.title', {
        network: workspace.name,
        number: movement.id.slice(0, RECEIPT_NUMBER_LENGTH).toUpperCase(),
      }),
      joinParts(
        t(`sources.${movement.type}`),
        `${formatAmount(movement.amount)} ${CURRENCY}`
      ),
      joinParts(movement.agentName, movement.posName, movement.operatorName),
      t('movements.receipt.recorded', {
        name: movement.createdByName,
        time: formatInstant(movement.createdAt),
      }),
      validatedAt &&
        t('movements.receipt.validated', {
          name: movement.validatedByName,
          time: formatInstant(validatedAt),
        }),
      cashDebtAfter &&
        t('movements.debtAfter', {
          amount: `${formatAmount(cashDebtAfter)} ${CURRENCY}`,
        }),
      reversedById && t('movements.links.reversedBy'),
    ]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <>
      <ErrorNotice error={share.error} />
      <Button
        icon="share-variant-outline"
        label={t('movements.receipt.share')}
        onPress={share.mutate}
      />
    </>
  );
}
