import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import type { ValidationOutcome } from '../../../../domain/api/movements';
import { toggleItem } from '../../../../domain/collections';
import { projectMovement } from '../../../../domain/movements/movementEffect';
import type { Affiliation, Movement } from '../../../../domain/records';
import { Refusal } from '../../../../domain/refusal';
import { spacing } from '../../../App.styles';
import { useErrorText, useOperation } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import {
  AppText,
  Button,
  ChoiceRow,
  Dialog,
  ErrorNotice,
  Hint,
  Stack,
} from '../../common';
import { useMovementText } from '../hooks/useMovementText';
import { DECISION_COLLECTIONS } from '../utils/movementCollections';
import { MovementPreview } from './MovementPreview';

interface CandidateProps {
  movement: Movement;
  affiliation: Affiliation | undefined;
  isChecked: boolean;
  onToggle(): void;
}

function Candidate({
  movement,
  affiliation,
  isChecked,
  onToggle,
}: CandidateProps): ReactElement {
  const text = useMovementText(movement);
  return (
    <Stack>
      <Divider />
      <ChoiceRow
        role="checkbox"
        label={joinParts(text.type, text.amount)}
        description={joinParts(text.context, text.alert)}
        isChecked={isChecked}
        onPress={onToggle}
      />
      {isChecked && affiliation && (
        <Stack style={styles.preview}>
          <MovementPreview movement={movement} affiliation={affiliation} />
        </Stack>
      )}
    </Stack>
  );
}

function Outcome({
  movement,
  refusal,
}: Pick<ValidationOutcome, 'refusal'> & { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const text = useMovementText(movement);
  const getErrorText = useErrorText();
  return (
    <Stack testID="validation-outcome">
      <AppText>{joinParts(text.type, text.amount, movement.agentName)}</AppText>
      {refusal === null ? (
        <Hint tone="positive" text={t('statuses.validated')} />
      ) : (
        <Hint
          tone="danger"
          text={getErrorText(
            new Refusal(refusal.reason, 'Not validated', refusal.details)
          )}
        />
      )}
    </Stack>
  );
}

interface BatchValidationDialogProps {
  movements: Movement[];
  affiliations: Affiliation[];
  onDismiss(): void;
}

export function BatchValidationDialog({
  movements,
  affiliations,
  onDismiss,
}: BatchValidationDialogProps): ReactElement {
  const { t } = useTranslation();
  const [movementIds, setMovementIds] = useState<string[]>([]);
  const validation = useOperation('validateMovements', DECISION_COLLECTIONS);
  const title = t('movements.validateSeveral');

  if (validation.data !== undefined) {
    const { outcomes } = validation.data;
    const doneButton = <Button label={t('common.done')} onPress={onDismiss} />;
    return (
      <Dialog title={title} onDismiss={onDismiss} footer={doneButton}>
        {movements.map((movement) => {
          const outcome = outcomes.find(
            ({ movementId }) => movementId === movement.id
          );
          return (
            outcome && (
              <Outcome
                key={movement.id}
                movement={movement}
                refusal={outcome.refusal}
              />
            )
          );
        })}
      </Dialog>
    );
  }

  /** Counts the checked movements above it, so that limits apply to the whole batch. */
  function projectEarlierMovements(
    movement: Movement
  ): Affiliation | undefined {
    const affiliation = affiliations.find(
      ({ id }) => id === movement.affiliationId
    );
    const earlierMovements = movements
      .slice(0, movements.indexOf(movement))
      .filter(
        ({ id, affiliationId }) =>
          affiliationId === affiliation?.id && movementIds.includes(id)
      );
    return (
      affiliation &&
      earlierMovements.reduce(
        (projected, earlier) => projectMovement(projected, earlier),
        affiliation
      )
    );
  }

  const areAllChecked = movementIds.length === movements.length;
  const footer = (
    <>
      <ErrorNotice error={validation.error} />
      <Button
        label={t('movements.validateCount', { count: movementIds.length })}
        isDisabled={movementIds.length === 0}
        isBusy={validation.isPending}
        needsConnection
        onPress={() => validation.mutate({ movementIds })}
      />
    </>
  );
  return (
    <Dialog title={title} onDismiss={onDismiss} footer={footer}>
      <ChoiceRow
        role="checkbox"
        label={t('common.selectAll')}
        isChecked={areAllChecked}
        onPress={() =>
          setMovementIds(areAllChecked ? [] : movements.map(({ id }) => id))
        }
      />
      {movements.map((movement) => (
        <Candidate
          key={movement.id}
          movement={movement}
          affiliation={projectEarlierMovements(movement)}
          isChecked={movementIds.includes(movement.id)}
          onToggle={() => setMovementIds(toggleItem(movementIds, movement.id))}
        />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Aligns with the label beside the checkbox.
  preview: { marginLeft: 24 + spacing.md },
});
