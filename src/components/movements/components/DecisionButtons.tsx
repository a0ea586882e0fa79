import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  canDecide,
  canWithdraw,
} from '../../../../domain/movements/movementRights';
import type { Movement } from '../../../../domain/records';
import { useSession } from '../../../hooks';
import { Button, ButtonRow, Hint } from '../../common';
import type { MovementAction } from './MovementActionDialog';

export interface DecisionButtonsProps {
  movement: Movement;
  onAction(action: MovementAction): void;
}

/** Validate and Reject for a pending movement, or why they are not offered. */
export function DecisionButtons({
  movement,
  onAction,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { actor } = useSession();
  if (!canDecide(actor, movement)) {
    const isCreator = canWithdraw(actor, movement);
    return (
      <Hint
        tone="warning"
        icon="account-clock-outline"
        text={t(
          isCreator ? 'movements.recordedByYou' : 'movements.awaitsValidation'
        )}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('movements.actions.reject')}
        needsConnection
        onPress={() => onAction('reject')}
      />
      <Button
        label={t('movements.actions.validate')}
        needsConnection
        onPress={() => onAction('validate')}
      />
    </ButtonRow>
  );
}
