import {
  hasRemainder,
  listClosedSimsWithStock,
} from '../../../domain/administration/remainder';
import type { Input } from '../../../domain/api';
import type { Actor, Collections } from '../../../domain/records';
import { Refusal } from '../../../domain/refusal';
import type { ServerContext } from '../../context';
import type { Ledger } from '../../ledger/Ledger';
import { describeChanges } from '../describeChanges';
import { auditAffiliation } from './affiliationAudit';
import { readLedger, runAffiliationTransaction } from './affiliationRecords';
import {
  getSuccessorId,
  transferDebtAndSavings,
  transferStock,
  transferStockDebt,
  type Transfer,
} from './carryOver';
import { buildOrigin } from './openingBalances';

async function findOpenSuccessor<Name extends 'affiliations' | 'sims'>(
  context: ServerContext,
  ledger: Ledger,
  collection: Name,
  id: string
): Promise<Collections[Name] | undefined> {
  const reference = context.database.getReference(
    collection,
    getSuccessorId(id)
  );
  const successor = (await ledger.transaction.get(reference)).data();
  return successor?.closed
    ? findOpenSuccessor(context, ledger, collection, successor.id)
    : successor;
}

async function transferRemainder(
  context: ServerContext,
  actor: Actor,
  source: Ledger
): Promise<void> {
  const { affiliation, transaction } = source;
  const origin = buildOrigin('carryOver', actor, context.getNow());
  // One Ledger per affiliation: a SIM can have come back to the source.
  const ledgers = new Map([[affiliation.id, source]]);
  async function readTransfer(targetId: string): Promise<Transfer> {
    const target =
      ledgers.get(targetId) ??
      (await readLedger(context, transaction, actor, targetId));
    ledgers.set(targetId, target);
    return { source, target, origin };
  }

  for (const sim of listClosedSimsWithStock(affiliation)) {
    const successor = await findOpenSuccessor(context, source, 'sims', sim.id);
    if (successor !== undefined) {
      const transfer = await readTransfer(successor.affiliationId);
      transferStock(transfer, sim, { kind: 'movement', simId: successor.id });
      transferStockDebt(transfer, sim, successor.id);
    }
  }
  if (affiliation.closed) {
    const successor = await findOpenSuccessor(
      context,
      source,
      'affiliations',
      affiliation.id
    );
    if (successor !== undefined) {
      transferDebtAndSavings(await readTransfer(successor.id), 'movement');
    }
  }
  ledgers.delete(affiliation.id);
  ledgers.forEach((target) => target.flush());
}

/** Forwards what operator files posted to an affiliation or its SIMs after they moved. */
export function carryOverRemainder(
  context: ServerContext,
  actor: Actor,
  { affiliationId }: Input<'carryOverRemainder'>
): Promise<void> {
  return runAffiliationTransaction(
    context,
    actor,
    affiliationId,
    async (ledger) => {
      const before = ledger.affiliation;
      if (!hasRemainder(before)) {
        return;
      }
      await transferRemainder(context, actor, ledger);
      if (ledger.affiliation === before) {
        throw new Refusal(
          'noSuccessor',
          `The remainder of affiliation ${affiliationId} is on records that were not moved`
        );
      }
      const { cashDebt, savings, uvStock } = ledger.affiliation;
      auditAffiliation(context, ledger, {
        actor,
        action: 'affiliation.carryOverRemainder',
        details: { ...describeChanges(before, { cashDebt, savings, uvStock }) },
      });
    }
  );
}
