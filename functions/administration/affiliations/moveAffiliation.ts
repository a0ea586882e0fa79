import type { Transaction } from 'firebase-admin/firestore';
import { listOpenSims } from '../../../domain/ledger/balances';
import { EMPTY_CARRY } from '../../../domain/ledger/commission';
import type { Actor, Affiliation, User } from '../../../domain/records';
import type { ServerContext } from '../../context';
import { Ledger } from '../../ledger/Ledger';
import { auditAffiliation } from './affiliationAudit';
import {
  assertNothingPending,
  buildEmptyAffiliation,
  writeSearchEntry,
} from './affiliationRecords';
import {
  getSuccessorId,
  readMovingSim,
  transferDebtAndSavings,
  transferSim,
  type MovingSim,
} from './carryOver';
import { buildOrigin } from './openingBalances';

interface AffiliationMove {
  source: Ledger;
  sims: MovingSim[];
}

export async function readAffiliationMove(
  context: ServerContext,
  transaction: Transaction,
  affiliation: Affiliation
): Promise<AffiliationMove> {
  const source = new Ledger(context.database, transaction, affiliation);
  await assertNothingPending(context, source);
  const sims = await Promise.all(
    listOpenSims(affiliation).map((sim) =>
      readMovingSim(context, transaction, sim)
    )
  );
  return { source, sims };
}

/** Closes the affiliation, and opens its successor at `agent`'s point of sale. */
export function writeAffiliationMove(
  context: ServerContext,
  actor: Actor,
  { source, sims }: AffiliationMove,
  agent: User
): void {
  const previous = source.affiliation;
  const { cashDebt, savings, uvStock, carry, lastPaymentAt } = previous;
  const openedAt = context.getNow();
  const successor = buildEmptyAffiliation(getSuccessorId(previous.id), agent, {
    ...previous,
    openedAt,
  });
  const target = new Ledger(context.database, source.transaction, successor);
  const transfer = {
    source,
    target,
    origin: buildOrigin('carryOver', actor, openedAt),
  };

  sims.forEach((sim) => transferSim(context, transfer, sim));
  transferDebtAndSavings(transfer, 'opening');
  source.updateAffiliation({ closed: true, carry: EMPTY_CARRY });
  target.updateAffiliation({ carry, lastPaymentAt });
  source.flush();
  target.flush();
  writeSearchEntry(context, target);
  auditAffiliation(context, target, {
    actor,
    action: 'affiliation.move',
    details: {
      posNameBefore: previous.posName,
      posName: successor.posName,
      cashDebt,
      savings,
      uvStock,
    },
  });
}
