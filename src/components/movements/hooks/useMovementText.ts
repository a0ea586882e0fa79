import { useTranslation } from 'react-i18next';
import type { Movement } from '../../../../domain/records';
import { useFormatters, useSession } from '../../../hooks';
import { joinParts } from '../../../utils/text';

interface MovementText {
  type: string;
  amount: string;
  /** Whose balance, on which operator, and when. */
  context: string;
  /** Whatever about the movement needs attention. */
  alert: string;
}

export function useMovementText(movement: Movement): MovementText {
  const { t } = useTranslation();
  const { formatAmount, formatRelativeInstant } = useFormatters();
  const { actor } = useSession();
  return {
    type: t(`sources.${movement.type}`),
    amount: formatAmount(movement.amount),
    context: joinParts(
      movement.agentId !== actor.userId && movement.agentName,
      movement.operatorName,
      formatRelativeInstant(movement.createdAt)
    ),
    alert: joinParts(
      movement.reversedById && t('movements.reversed'),
      movement.flag && t('movements.flaggedBy', { name: movement.flag.byName }),
      movement.missingFromOperatorFile && t('movements.notInOperatorFile')
    ),
  };
}
