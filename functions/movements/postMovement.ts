import type { DocumentReference } from 'firebase-admin/firestore';
import { getMonth } from '../../domain/calendar';
import { findRate } from '../../domain/ledger/commission';
import type { Effect } from '../../domain/ledger/posting';
import {
  buildMovementEffect,
  getMovementTime,
} from '../../domain/movements/movementEffect';
import { MOVEMENT_DEFINITIONS } from '../../domain/movements/movementTypes';
import { exceedsSavings } from '../../domain/movements/movementWarnings';
import type {
  Actor,
  Affiliation,
  Movement,
  MovementClaim,
} from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import type { ServerContext } from '../context';
import type { Ledger } from '../ledger/Ledger';
import { deriveId } from '../services/hashing';
import { assertReferenceUnposted } from './operatorReference';
import { readReversal, writeReversal } from './reversal';

function assertCommissionMonthInRange(
  { commissionMonth, createdAt }: Movement,
  { openedAt, timezone }: Affiliation
): void {
  if (commissionMonth === null) {
    return;
  }
  const firstMonth = getMonth(openedAt, timezone);
  const lastMonth = getMonth(createdAt, timezone);
  if (commissionMonth < firstMonth || commissionMonth > lastMonth) {
    throw new Refusal(
      'commissionMonthOutOfRange',
      `commissionMonth ${commissionMonth} is not between ${firstMonth} and ${lastMonth}`
    );
  }
}

function assertPostable(
  movement: Movement,
  effect: Effect,
  affiliation: Affiliation
): void {
  if (affiliation.closed) {
    throw new Refusal(
      'affiliationClosed',
      `Affiliation ${affiliation.id} is closed`
    );
  }
  for (const { figure, simId } of effect.entries) {
    if (figure === 'uvStock' && affiliation.sims[simId ?? '']?.closed) {
      throw new Refusal('simClosed', `SIM ${simId} is closed`);
    }
  }
  if (exceedsSavings(movement, affiliation)) {
    throw new Refusal(
      'aboveSavings',
      `amount of movement ${movement.id} exceeds the savings`,
      { amount: affiliation.savings }
    );
  }
}

/** A movement recorded from a transfer cannot post once that transfer is settled. */
async function assertTransferUnsettled(
  { database }: ServerContext,
  { sourceTransfer }: Movement
): Promise<void> {
  const transfer =
    sourceTransfer &&
    (await database.getRecord('transactions', sourceTransfer.id));
  if (transfer?.status === 'validated' || transfer?.status === 'rejected') {
    throw new Refusal(
      'transferAlreadyPosted',
      `Transaction ${transfer.id} is already ${transfer.status}`
    );
  }
}

/** A SIM's commission for a month is claimed until its movement is reversed. */
function getCommissionClaimReference(
  { database }: ServerContext,
  { simId, commissionMonth }: Movement
): DocumentReference<MovementClaim> {
  const id = deriveId('periodCommission', simId, commissionMonth);
  return database.getReference('movementClaims', id);
}

async function claimCommissionMonth(
  context: ServerContext,
  { transaction }: Ledger,
  movement: Movement
): Promise<void> {
  const reference = getCommissionClaimReference(context, movement);
  if ((await transaction.get(reference)).exists) {
    throw new Refusal(
      'commissionAlreadyPosted',
      `SIM ${movement.simId} already has commission for ${movement.commissionMonth}`
    );
  }
  transaction.create(reference, { id: reference.id, movementId: movement.id });
}

export async function postMovement(
  context: ServerContext,
  ledger: Ledger,
  movement: Movement,
  validator: Actor
): Promise<void> {
  const { affiliation } = ledger;
  const reversal = await readReversal(context, ledger, movement);
  const effect = buildMovementEffect(
    movement,
    affiliation.timezone,
    reversal?.lines ?? []
  );
  assertPostable(movement, effect, affiliation);
  assertCommissionMonthInRange(movement, affiliation);
  await assertTransferUnsettled(context, movement);
  await assertReferenceUnposted(context, movement);
  if (movement.commissionMonth !== null) {
    await claimCommissionMonth(context, ledger, movement);
  }
  if (effect.operatorCommission !== undefined) {
    // A later rate may start within the month, so a reversal cannot look it up.
    const { earnedAt } = effect.operatorCommission;
    ledger.transaction.update(
      context.database.getReference('movements', movement.id),
      { commissionRate: findRate(affiliation.rates, earnedAt) }
    );
  }

  const at = getMovementTime(movement);
  ledger.postEvent({
    ...effect,
    reversedCommission: reversal?.commission,
    key: movement.id,
    origin: {
      source: movement.type,
      movementId: movement.id,
      transactionId: null,
      label: validator.userName,
      at,
    },
  });
  const { isPayment } = MOVEMENT_DEFINITIONS[movement.type];
  if (isPayment && at > affiliation.lastPaymentAt) {
    ledger.updateAffiliation({ lastPaymentAt: at });
  }
  if (reversal !== null) {
    await writeReversal(context, ledger, movement, reversal);
    if (reversal.original.commissionMonth !== null) {
      ledger.transaction.delete(
        getCommissionClaimReference(context, reversal.original)
      );
    }
  }
}
