import { useEffect } from 'react';
import type { MovementFormValues } from '../../../../domain/movements/movementForm';
import {
  useMemberValue,
  useStackNavigation,
  type StoredValue,
} from '../../../hooks';

/**
 * `unconfirmed`: sent, with no answer yet. `notFound`: sent, and the server did
 * not have it when asked, although a slow request could still arrive.
 */
export type DeliveryState = 'unsent' | 'unconfirmed' | 'notFound';

export interface MovementDraft {
  requestId: string;
  values: MovementFormValues;
  delivery: DeliveryState;
}

export type MovementTarget = Pick<
  MovementFormValues,
  'affiliationId' | 'simId'
>;

export function useMovementDraft(): StoredValue<MovementDraft> {
  return useMemberValue('movementDraft');
}

/** The affiliation and SIM of an agent's previous movement. */
export function useLastTarget(): StoredValue<MovementTarget> {
  return useMemberValue('lastMovementTarget');
}

/** Reopens the form at launch if the app stopped before a save was confirmed. */
export function useUnconfirmedMovement(): void {
  const navigation = useStackNavigation();
  const delivery = useMovementDraft().initialValue?.delivery;
  useEffect(() => {
    if (delivery === 'unconfirmed') {
      navigation.navigate('MovementForm');
    }
  }, [delivery, navigation]);
}
