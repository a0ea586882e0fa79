import type { NewSim } from '../../../domain/administration/affiliationSchemas';
import { maskPhoneNumber } from '../../../domain/phoneNumber';
import type { Actor, Affiliation, LineOrigin } from '../../../domain/records';
import { createFieldRefusal } from '../../../domain/validation';
import type { ServerContext } from '../../context';
import type { Ledger } from '../../ledger/Ledger';
import { listAccounts, startSim } from './simNumbers';

export function assertNotFuture(
  context: ServerContext,
  field: string,
  instant: Date
): void {
  if (instant > context.getNow()) {
    throw createFieldRefusal(field, 'dateInFuture');
  }
}

export function assertNotBeforeOpening(
  affiliation: Affiliation,
  field: string,
  instant: Date
): void {
  if (instant < affiliation.openedAt) {
    throw createFieldRefusal(field, 'beforeAffiliationOpening');
  }
}

export function buildOrigin(
  source: 'opening' | 'carryOver',
  actor: Actor,
  at: Date
): LineOrigin {
  return {
    source,
    movementId: null,
    transactionId: null,
    label: actor.userName,
    at,
  };
}

/** Adds the SIM and posts its opening stock. */
export function openSim(
  context: ServerContext,
  ledger: Ledger,
  sim: NewSim & { id: string },
  origin: LineOrigin
): void {
  const { id: simId } = sim;
  startSim(context, ledger, {
    id: simId,
    msisdnMasked: maskPhoneNumber(sim.msisdn),
    accounts: listAccounts(sim),
    startsAt: origin.at,
  });
  const amount = BigInt(sim.uvStock);
  ledger.postEvent({
    key: 'opening',
    origin,
    entries: [{ figure: 'uvStock', kind: 'opening', simId, amount }],
  });
}
