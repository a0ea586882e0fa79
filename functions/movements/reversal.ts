import { HUNDREDTHS_PER_FRANC } from '../../domain/ledger/commission';
import type { Effect } from '../../domain/ledger/posting';
import {
  isActiveMovement,
  isReversible,
} from '../../domain/movements/movementRights';
import { PAYMENT_TYPES } from '../../domain/movements/movementTypes';
import { buildMovementLinesQuery } from '../../domain/queries/ledger';
import { buildValidatedByTypeQuery } from '../../domain/queries/movements';
import type { BalanceLine, Movement } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import type { ServerContext } from '../context';
import type { Ledger } from '../ledger/Ledger';
import { reconcileMovement } from '../transactions/reconcileSim';

interface Reversal {
  original: Movement;
  lines: BalanceLine[];
  commission: Effect['reversedCommission'];
  /** The affiliation's `lastPaymentAt` once the original no longer counts. */
  lastPaymentAt: Date;
}

async function findLastPaymentTime(
  { database }: ServerContext,
  { affiliation }: Ledger,
  excluded: Movement
): Promise<Date> {
  if (!PAYMENT_TYPES.includes(excluded.type)) {
    return affiliation.lastPaymentAt;
  }
  const payments = await database.listRecords(
    buildValidatedByTypeQuery(affiliation.id, PAYMENT_TYPES)
  );
  const lastPayment = payments.find(
    (payment) => payment.id !== excluded.id && isActiveMovement(payment)
  );
  return lastPayment?.createdAt ?? affiliation.openedAt;
}

/** Returns what `movement` undoes, or null if it is not a reversal. */
export async function readReversal(
  context: ServerContext,
  ledger: Ledger,
  { reversesId, affiliationId }: Movement
): Promise<Reversal | null> {
  if (reversesId === null) {
    return null;
  }
  const { database } = context;
  const reference = database.getReference('movements', reversesId);
  const original = (await ledger.transaction.get(reference)).data();
  if (original?.affiliationId !== affiliationId || !isReversible(original)) {
    throw new Refusal(
      'notReversible',
      `reversesId ${reversesId} is not a validated, unreversed movement`
    );
  }
  const [lines, lastPaymentAt] = await Promise.all([
    database.listRecords(buildMovementLinesQuery(original)),
    findLastPaymentTime(context, ledger, original),
  ]);
  const commission = original.commissionRate && {
    hundredths: BigInt(original.amount) * HUNDREDTHS_PER_FRANC,
    rate: original.commissionRate,
  };
  return { original, lines, commission, lastPaymentAt };
}

export function writeReversal(
  context: ServerContext,
  ledger: Ledger,
  movement: Movement,
  { original, lastPaymentAt }: Reversal
): Promise<void> {
  const link = { reversedById: movement.id };
  ledger.updateAffiliation({ lastPaymentAt });
  ledger.transaction.update(
    context.database.getReference('movements', original.id),
    link
  );
  return reconcileMovement(context, ledger, { ...original, ...link });
}
