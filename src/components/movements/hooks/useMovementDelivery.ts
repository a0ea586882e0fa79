import { useEffect, useEffectEvent, useState } from 'react';
import { buildMovementRequestQuery } from '../../../../domain/queries/movements';
import type { Movement, NewMovement } from '../../../../domain/records';
import { isRefusal } from '../../../../domain/refusal';
import { useServices, useSession } from '../../../hooks';
import type { DeliveryState, MovementDraft } from './useMovementDraft';

const LOOKUP_RETRY_MS = 3_000;

interface MovementDelivery {
  delivery: DeliveryState;
  /** `storeUnconfirmed` must make the draft durable before the request leaves. */
  sendMovement(
    movement: NewMovement,
    storeUnconfirmed: () => Promise<void>
  ): Promise<void>;
}

/**
 * Sends a movement at most once per tap. When the outcome is unknown it looks
 * the requestId up until the server answers; it never sends again by itself.
 */
export function useMovementDelivery(
  draft: MovementDraft,
  onSaved: (movement: NewMovement) => Promise<void>
): MovementDelivery {
  const { backend } = useServices();
  const { actor } = useSession();
  const [delivery, setDelivery] = useState(draft.delivery);

  async function findSavedMovement(): Promise<Movement | undefined> {
    const matches = await backend.listRecords(
      buildMovementRequestQuery(actor, draft.requestId)
    );
    return matches.find((movement) => movement.duplicateOfId === undefined);
  }

  const lookUpRequest = useEffectEvent(findSavedMovement);
  const finishSave = useEffectEvent(onSaved);
  useEffect(() => {
    let isCancelled = delivery !== 'unconfirmed';
    async function resolveOutcome(): Promise<void> {
      if (isCancelled) {
        return;
      }
      try {
        const saved = await lookUpRequest();
        if (saved === undefined) {
          setDelivery('notFound');
        } else if (!isCancelled) {
          await finishSave(saved);
        }
      } catch {
        setTimeout(resolveOutcome, LOOKUP_RETRY_MS);
      }
    }
    resolveOutcome();
    return () => {
      isCancelled = true;
    };
  }, [delivery]);

  return {
    delivery,
    async sendMovement(movement, storeUnconfirmed) {
      const lateArrival =
        delivery === 'notFound' && (await findSavedMovement());
      if (lateArrival) {
        return onSaved(lateArrival);
      }
      await storeUnconfirmed();
      try {
        await backend.createMovement(movement);
      } catch (error) {
        // Only these two answers prove that nothing was written.
        if (isRefusal(error, 'forbidden') || isRefusal(error, 'sessionEnded')) {
          throw error;
        }
        return setDelivery('unconfirmed');
      }
      return onSaved(movement);
    },
  };
}
