import type { Input } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import { Refusal } from '../../../domain/refusal';
import { requireInScope } from '../../access';
import type { ServerContext } from '../../context';
import { runLedgerTransaction } from '../../ledger/Ledger';
import { auditAffiliation } from './affiliationAudit';
import { assertNothingPending } from './affiliationRecords';
import { endSim } from './simNumbers';

export async function closeSim(
  context: ServerContext,
  actor: Actor,
  { simId }: Input<'closeSim'>
): Promise<void> {
  const reference = context.database.getReference('sims', simId);
  const { affiliationId } = requireInScope(actor, await reference.get());
  await runLedgerTransaction(context, affiliationId, async (ledger) => {
    const sim = ledger.affiliation.sims[simId];
    if (sim?.closed !== false) {
      return;
    }
    if (sim.uvStock !== '0') {
      throw new Refusal('stockRemains', `uvStock of SIM ${simId} is not 0`, {
        amount: sim.uvStock,
      });
    }
    await assertNothingPending(context, ledger);
    endSim(context, ledger, simId, context.getNow());
    auditAffiliation(context, ledger, { actor, action: 'sim.close', simId });
  });
}
