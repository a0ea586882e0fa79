import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Movement } from '../../../../domain/records';
import { useOperation, useRecord, useToast } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import {
  AppText,
  ConfirmDialog,
  LargeAmount,
  Notice,
  QueryView,
  ReasonDialog,
  Stack,
} from '../../common';
import { useMovementText } from '../hooks/useMovementText';
import { DECISION_COLLECTIONS } from '../utils/movementCollections';
import { MovementPreview } from './MovementPreview';

const REASON_OPERATIONS = {
  reject: 'rejectMovement',
  withdraw: 'withdrawMovement',
  flag: 'flagMovement',
} as const;

export type MovementAction = 'validate' | keyof typeof REASON_OPERATIONS;

interface MovementDialogProps {
  movement: Movement;
  onDismiss(): void;
}

function ValidationDialog({
  movement,
  onDismiss,
}: MovementDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const text = useMovementText(movement);
  // Always read again: the effect shown must start from the current debt.
  const affiliationQuery = useRecord('affiliations', movement.affiliationId, {
    staleTime: 0,
  });
  const validateMovement = useOperation(
    'validateMovement',
    DECISION_COLLECTIONS
  );
  return (
    <ConfirmDialog
      title={t('movements.dialogTitles.validate')}
      confirmLabel={t('movements.actions.validate')}
      isDisabled={affiliationQuery.data === undefined}
      onDismiss={onDismiss}
      onConfirm={async () => {
        await validateMovement.mutateAsync({ movementId: movement.id });
        showToast(t('movements.done.validate'));
      }}
    >
      <Stack>
        <AppText isStrong>{text.type}</AppText>
        <LargeAmount text={text.amount} />
        <AppText variant="label" tone="muted">
          {text.context}
        </AppText>
      </Stack>
      {movement.note !== null && <AppText>{movement.note}</AppText>}
      {text.alert !== '' && <Notice tone="warning" text={text.alert} />}
      {!validateMovement.isSuccess && (
        <QueryView query={affiliationQuery}>
          {(affiliation) => (
            <MovementPreview movement={movement} affiliation={affiliation} />
          )}
        </QueryView>
      )}
    </ConfirmDialog>
  );
}

function MovementReasonDialog({
  movement,
  action,
  onDismiss,
}: MovementDialogProps & {
  action: keyof typeof REASON_OPERATIONS;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const text = useMovementText(movement);
  const operation = useOperation(
    REASON_OPERATIONS[action],
    DECISION_COLLECTIONS
  );
  return (
    <ReasonDialog
      title={t(`movements.dialogTitles.${action}`)}
      description={joinParts(text.type, text.amount, text.context)}
      confirmLabel={t(`movements.actions.${action}`)}
      onDismiss={onDismiss}
      onConfirm={async (reason) => {
        await operation.mutateAsync({ movementId: movement.id, reason });
        showToast(t(`movements.done.${action}`));
      }}
    />
  );
}

export function MovementActionDialog({
  action,
  ...dialogProps
}: MovementDialogProps & { action: MovementAction }): ReactElement {
  return action === 'validate' ? (
    <ValidationDialog {...dialogProps} />
  ) : (
    <MovementReasonDialog {...dialogProps} action={action} />
  );
}
