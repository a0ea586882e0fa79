import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { listOpenSims } from '../../../../domain/ledger/balances';
import { buildNewMovement } from '../../../../domain/movements/buildNewMovement';
import {
  buildMovementFormSchema,
  parseMovementForm,
  type MovementFormValues,
} from '../../../../domain/movements/movementForm';
import { buildAgentAffiliationsQuery } from '../../../../domain/queries/affiliations';
import type {
  Affiliation,
  MovementInput,
  NewMovement,
} from '../../../../domain/records';
import { isSupervisor } from '../../../../domain/scope';
import { createFieldRefusal } from '../../../../domain/validation';
import {
  useForm,
  useFormatters,
  useInvalidation,
  usePagedRecords,
  useSession,
  useStackNavigation,
  useToast,
  type Form,
  type ListState,
} from '../../../hooks';
import { useMovementDelivery } from './useMovementDelivery';
import {
  useLastTarget,
  useMovementDraft,
  type DeliveryState,
  type MovementDraft,
} from './useMovementDraft';

export interface MovementForm {
  form: Form<MovementFormValues>;
  /** The affiliations of the agent that the form is about. */
  affiliations: ListState<Affiliation>;
  affiliation: Affiliation | undefined;
  /** Null while the form is incomplete. */
  movement: MovementInput | null;
  delivery: DeliveryState;
}

/** Keeps `selectedId` if it is a choice, and otherwise takes the only choice. */
function resolveChoice(choices: { id: string }[], selectedId: string): string {
  if (choices.some(({ id }) => id === selectedId)) {
    return selectedId;
  }
  const [first, second] = choices;
  return first !== undefined && second === undefined ? first.id : '';
}

export function useMovementForm(draft: MovementDraft): MovementForm {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { actor } = useSession();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const invalidateCollections = useInvalidation();
  const storeDraft = useMovementDraft().storeValue;
  const storeLastTarget = useLastTarget().storeValue;
  const isSavedRef = useRef(false);
  const { requestId } = draft;

  const form: Form<MovementFormValues> = useForm({
    initialValues: draft.values,
    schema: buildMovementFormSchema,
    onSubmit: submitMovement,
  });
  const { delivery, sendMovement } = useMovementDelivery(draft, finishSave);
  const { values, isSubmitting } = form;

  const agentId = isSupervisor(actor) ? values.agentId : actor.userId;
  const affiliations = usePagedRecords(
    buildAgentAffiliationsQuery(actor, agentId),
    {
      isEnabled: agentId !== '',
      isLive: !isSupervisor(actor),
    }
  );
  const affiliationId = affiliations.records
    ? resolveChoice(affiliations.records, values.affiliationId)
    : values.affiliationId;
  const affiliation = affiliations.records?.find(
    ({ id }) => id === affiliationId
  );
  const simId = affiliation
    ? resolveChoice(listOpenSims(affiliation), values.simId)
    : values.simId;
  const movement = parseMovementForm(
    { ...values, affiliationId, simId },
    requestId
  );

  async function submitMovement(): Promise<void> {
    if (movement === null || affiliation === undefined) {
      throw createFieldRefusal('affiliationId', 'affiliationRequired');
    }
    await sendMovement(buildNewMovement(movement, affiliation, actor), () =>
      storeDraft({ requestId, values, delivery: 'unconfirmed' })
    );
  }

  async function finishSave(saved: NewMovement): Promise<void> {
    isSavedRef.current = true;
    await Promise.all([
      storeDraft(null),
      storeLastTarget({ affiliationId, simId }),
    ]);
    invalidateCollections(['movements']);
    showToast(
      t('movements.saved', {
        type: t(`sources.${saved.type}`),
        amount: formatAmount(saved.amount),
      })
    );
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const updateValues = useEffectEvent(form.updateValues);
  useEffect(() => {
    if (affiliationId !== values.affiliationId || simId !== values.simId) {
      updateValues({ affiliationId, simId });
    }
  }, [affiliationId, simId, values.affiliationId, values.simId]);

  useEffect(() => {
    if (!isSubmitting && !isSavedRef.current) {
      storeDraft({ requestId, values, delivery });
    }
  }, [delivery, isSubmitting, requestId, storeDraft, values]);

  return { form, affiliations, affiliation, movement, delivery };
}
