import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EMPTY_MOVEMENT_FORM,
  type MovementFormValues,
} from '../../../../domain/movements/movementForm';
import { isSupervisor } from '../../../../domain/scope';
import { useRequestId, useSession } from '../../../hooks';
import type { StackScreenProps } from '../../../types/navigation';
import { joinParts } from '../../../utils/text';
import { Button, EmptyState, Screen, ScreenHeader } from '../../common';
import {
  useLastTarget,
  useMovementDraft,
  type MovementDraft,
} from '../hooks/useMovementDraft';
import { MovementEditor } from './MovementEditor';

function hasInput({ values }: MovementDraft): boolean {
  return [values.amount, values.note, values.operatorReference].some(Boolean);
}

/** Whether the draft is for something other than what the form was opened for. */
function conflictsWithPrefill(
  { values, delivery }: MovementDraft,
  prefill: Partial<MovementFormValues>
): boolean {
  const expected = { ...values, reversesId: '', ...prefill };
  return (
    delivery !== 'unconfirmed' &&
    (values.type !== expected.type ||
      values.affiliationId !== expected.affiliationId ||
      values.reversesId !== expected.reversesId)
  );
}

/** Chooses between the stored draft and a new one, then opens the editor. */
export function MovementFormScreen({
  route,
}: StackScreenProps<'MovementForm'>): ReactElement | null {
  const { t } = useTranslation();
  const { actor } = useSession();
  const stored = useMovementDraft().initialValue;
  const lastTarget = useLastTarget().initialValue;
  const newRequestId = useRequestId();
  const [choice, setChoice] = useState<'resume' | 'discard'>();
  const prefill = route.params ?? {};

  if (stored === undefined || lastTarget === undefined) {
    return null;
  }
  if (stored === null || !hasInput(stored) || choice === 'discard') {
    const values = {
      ...EMPTY_MOVEMENT_FORM,
      ...(isSupervisor(actor) ? {} : lastTarget),
      ...prefill,
    };
    const draft: MovementDraft = {
      requestId: newRequestId,
      values,
      delivery: 'unsent',
    };
    return <MovementEditor key={newRequestId} draft={draft} />;
  }
  if (choice === 'resume' || !conflictsWithPrefill(stored, prefill)) {
    return (
      <MovementEditor draft={stored} onDiscard={() => setChoice('discard')} />
    );
  }
  return (
    <Screen header={<ScreenHeader isForm title={t('movements.new')} />}>
      <EmptyState
        icon="file-edit-outline"
        title={t('movements.draftQuestion')}
        hint={joinParts(
          t(`sources.${stored.values.type}`),
          stored.values.amount
        )}
      />
      <Button
        label={t('movements.resumeDraft')}
        onPress={() => setChoice('resume')}
      />
      <Button
        variant="secondary"
        label={t('movements.discardDraft')}
        onPress={() => setChoice('discard')}
      />
    </Screen>
  );
}
