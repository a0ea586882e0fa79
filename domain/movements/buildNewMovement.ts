import type {
  Actor,
  Affiliation,
  MovementInput,
  NewMovement,
} from '../records';
import { pickScope } from '../scope';

/** Builds the document that `firestore.rules` checks field by field. */
export function buildNewMovement(
  input: MovementInput,
  affiliation: Affiliation,
  creator: Actor
): NewMovement {
  return {
    ...input,
    ...pickScope(affiliation),
    affiliationId: affiliation.id,
    agentId: affiliation.userId,
    agentName: affiliation.userName,
    posName: affiliation.posName,
    operatorName: affiliation.operatorName,
    msisdnMasked: affiliation.sims[input.simId ?? '']?.msisdnMasked ?? null,
    createdBy: creator.userId,
    createdByName: creator.userName,
    deviceId: creator.deviceId,
    partyIds: [creator.userId, affiliation.userId],
    status: 'pending',
    rejectReason: null,
    validatedBy: null,
    validatedAt: null,
  };
}
