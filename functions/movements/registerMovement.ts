import type { Movement, MovementClaim } from '../../domain/records';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { Ledger } from '../ledger/Ledger';
import { getSnapshots, requireRecord } from '../services/database';
import { deriveId } from '../services/hashing';
import { reconcileMovement } from '../transactions/reconcileSim';

export interface Registration {
  movement: Movement;
  /** The claim on the movement's creator and requestId, if one exists. */
  claim: MovementClaim | undefined;
}

function getRequestClaimId(movement: Movement): string {
  return deriveId('request', movement.createdBy, movement.requestId);
}

/** A ledger transaction that also reads the movement and its claim, in one request. */
export function runMovementTransaction<T>(
  { database }: ServerContext,
  movement: Movement,
  update: (ledger: Ledger, registration: Registration) => Promise<T>
): Promise<T> {
  const { id, affiliationId } = movement;
  return database.runTransaction(affiliationId, async (transaction) => {
    const [affiliation, current, claim] = await getSnapshots(
      transaction,
      database.getReference('affiliations', affiliationId),
      database.getReference('movements', id),
      database.getReference('movementClaims', getRequestClaimId(movement))
    );
    const ledger = new Ledger(
      database,
      transaction,
      requireRecord(affiliation)
    );
    const result = await update(ledger, {
      movement: requireRecord(current),
      claim: claim.data(),
    });
    ledger.flush();
    return result;
  });
}

export function isDuplicate({ movement, claim }: Registration): boolean {
  return claim !== undefined && claim.movementId !== movement.id;
}

function rejectDuplicate(
  context: ServerContext,
  { transaction }: Ledger,
  movement: Movement,
  claim: MovementClaim
): void {
  transaction.update(context.database.getReference('movements', movement.id), {
    status: 'rejected',
    rejectReason: 'duplicate',
    duplicateOfId: claim.movementId,
    validatedAt: context.getNow(),
  });
}

function claimRequest(
  context: ServerContext,
  ledger: Ledger,
  movement: Movement
): void {
  const { id, type, amount } = movement;
  const claimId = getRequestClaimId(movement);
  ledger.transaction.create(
    context.database.getReference('movementClaims', claimId),
    { id: claimId, movementId: id }
  );
  ledger.updateAffiliation({
    pendingCount: ledger.affiliation.pendingCount + 1,
    latestPending: { id, type, amount },
    latestRejected: null,
  });
  writeAuditEntry(context, ledger.transaction, {
    actor: {
      userId: movement.createdBy,
      userName: movement.createdByName,
      deviceId: movement.deviceId,
    },
    action: 'movement.create',
    target: movement,
    details: { type, amount },
    at: movement.createdAt,
  });
}

/** Claims a new request, rejects a twin, and otherwise writes nothing. */
export function writeRegistration(
  context: ServerContext,
  ledger: Ledger,
  registration: Registration
): void {
  const { movement, claim } = registration;
  if (claim === undefined) {
    claimRequest(context, ledger, movement);
  } else if (isDuplicate(registration) && movement.status === 'pending') {
    rejectDuplicate(context, ledger, movement, claim);
  }
}

/** Handles a movement's creation. It may run twice, or after the decision. */
export function registerMovement(
  context: ServerContext,
  movement: Movement
): Promise<void> {
  return runMovementTransaction(
    context,
    movement,
    async (ledger, registration) => {
      writeRegistration(context, ledger, registration);
      const current = registration.movement;
      const status = isDuplicate(registration) ? 'rejected' : current.status;
      await reconcileMovement(context, ledger, { ...current, status });
    }
  );
}
