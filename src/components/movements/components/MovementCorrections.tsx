import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  canActOnBalance,
  canClearFlag,
  canWithdraw,
  isReversible,
} from '../../../../domain/movements/movementRights';
import {
  useFormatters,
  useOperation,
  useSession,
  useStackNavigation,
} from '../../../hooks';
import { Button, ButtonRow, ErrorNotice, type ButtonProps } from '../../common';
import type { DecisionButtonsProps } from './DecisionButtons';

export function MovementCorrections({
  movement,
  onAction,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { actor } = useSession();
  const navigation = useStackNavigation();
  const clearFlag = useOperation('clearMovementFlag', ['movements']);
  const canAct = canActOnBalance(actor, movement);

  function openReversalForm(): void {
    navigation.push('MovementForm', {
      type: 'reversal',
      reversesId: movement.id,
      amount: formatAmount(movement.amount),
      agentId: movement.agentId,
      affiliationId: movement.affiliationId,
    });
  }

  const actions: (ButtonProps & { isOffered: boolean })[] = [
    {
      isOffered: movement.status === 'pending' && canWithdraw(actor, movement),
      icon: 'close-circle-outline',
      label: t('movements.actions.withdraw'),
      onPress: () => onAction('withdraw'),
    },
    {
      isOffered: canAct && isReversible(movement),
      icon: 'undo-variant',
      label: t('movements.actions.reverse'),
      onPress: openReversalForm,
    },
    {
      isOffered: canAct && !movement.flagged,
      icon: 'flag-outline',
      label: t('movements.actions.flag'),
      onPress: () => onAction('flag'),
    },
    {
      isOffered: movement.flagged === true && canClearFlag(actor, movement),
      icon: 'flag-off-outline',
      label: t('movements.actions.clearFlag'),
      isBusy: clearFlag.isPending,
      onPress: () => clearFlag.mutate({ movementId: movement.id }),
    },
  ];
  return (
    <>
      <ErrorNotice error={movement.flagged && clearFlag.error} />
      <ButtonRow>
        {actions.map(
          ({ isOffered, ...buttonProps }) =>
            isOffered && (
              <Button
                key={buttonProps.icon}
                variant="secondary"
                needsConnection
                {...buttonProps}
              />
            )
        )}
      </ButtonRow>
    </>
  );
}
