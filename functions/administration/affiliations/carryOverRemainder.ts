import {
  hasBalance,
  hasRemainder,
  listClosedSimsWithStock,
} from '../../../domain/administration/remainder';
import type { Input } from '../../../domain/api';
import { indexById } from '../../../domain/collections';
import { listOpenSims } from '../../../domain/ledger/balances';
import type { Actor, Sim } from '../../../domain/records';
import type { ServerContext } from '../../context';
import { Ledger } from '../../ledger/Ledger';
import { describeChanges } from '../describeChanges';
import { auditAffiliation } from './affiliationAudit';
import { runAffiliationTransaction } from './affiliationRecords';
import {
  getSuccessorId,
  transferDebtAndSavings,
  transferSim,
  transferStock,
  transferStockDebt,
  type Transfer,
} from './carryOver';
import { buildOrigin } from './openingBalances';

/** The records that replaced an affiliation and its closed SIMs, by id. */
interface Successors {
  sims: Map<string, Sim>;
  ledgers: Map<string, Ledger>;
}

async function readSuccessors(
  { database }: ServerContext,
  { affiliation, transaction }: Ledger
): Promise<Successors> {
  const sims = await database.getRecords(
    'sims',
    listClosedSimsWithStock(affiliation).map(({ id }) => getSuccessorId(id)),
    transaction
  );
  const affiliations = await database.getRecords(
    'affiliations',
    [getSuccessorId(affiliation.id), ...sims.map((sim) => sim.affiliationId)],
    transaction
  );
  return {
    sims: indexById(sims),
    ledgers: new Map(
      affiliations.map((successor) => [
        successor.id,
        new Ledger(database, transaction, successor),
      ])
    ),
  };
}

function forwardOrReopenSims(
  context: ServerContext,
  actor: Actor,
  { source, origin }: Omit<Transfer, 'target'>,
  successors: Successors
): void {
  for (const sim of listClosedSimsWithStock(source.affiliation)) {
    const successor = successors.sims.get(getSuccessorId(sim.id));
    const target = successor && successors.ledgers.get(successor.affiliationId);
    if (successor && target) {
      const transfer = { source, target, origin };
      transferStock(transfer, sim, { kind: 'movement', simId: successor.id });
      transferStockDebt(transfer, sim, successor.id);
    } else {
      source.updateSim(sim.id, { closed: false, reopened: true });
      auditAffiliation(context, source, {
        actor,
        action: 'sim.reopen',
        simId: sim.id,
      });
    }
  }
}

function forwardOrReopenAffiliation(
  context: ServerContext,
  actor: Actor,
  { source, origin }: Omit<Transfer, 'target'>,
  successors: Successors
): void {
  const { affiliation } = source;
  if (!affiliation.closed || !hasBalance(affiliation)) {
    return;
  }
  const target = successors.ledgers.get(getSuccessorId(affiliation.id));
  if (target) {
    const transfer = { source, target, origin };
    for (const reopenedSim of listOpenSims(affiliation)) {
      transferSim(context, transfer, { ...reopenedSim, accounts: [] });
    }
    transferDebtAndSavings(transfer, 'movement');
  } else {
    source.updateAffiliation({ closed: false });
    auditAffiliation(context, source, { actor, action: 'affiliation.reopen' });
  }
}

/** Returns the ids of the affiliations that may have received a remainder. */
async function forwardRemainder(
  context: ServerContext,
  actor: Actor,
  source: Ledger
): Promise<string[]> {
  const before = source.affiliation;
  if (!hasRemainder(before)) {
    return [];
  }
  const successors = await readSuccessors(context, source);
  const origin = buildOrigin('carryOver', actor, context.getNow());
  forwardOrReopenSims(context, actor, { source, origin }, successors);
  forwardOrReopenAffiliation(context, actor, { source, origin }, successors);
  successors.ledgers.forEach((target) => target.flush());

  const { cashDebt, savings, uvStock } = source.affiliation;
  const details = describeChanges(before, { cashDebt, savings, uvStock });
  if (details !== null) {
    auditAffiliation(context, source, {
      actor,
      action: 'affiliation.carryOverRemainder',
      details,
    });
  }
  return [...successors.ledgers.keys()];
}

/**
 * Clears what late operator rows posted to closed records. A record that was
 * moved forwards it to its successor; any other reopens, so that it can be settled.
 */
export async function carryOverRemainder(
  context: ServerContext,
  actor: Actor,
  { affiliationId }: Input<'carryOverRemainder'>
): Promise<void> {
  const successorIds = await runAffiliationTransaction(
    context,
    actor,
    affiliationId,
    (ledger) => forwardRemainder(context, actor, ledger)
  );
  // A successor may have been moved or closed in its turn.
  for (const successorId of successorIds) {
    await carryOverRemainder(context, actor, { affiliationId: successorId });
  }
}
