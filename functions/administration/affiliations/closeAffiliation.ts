import { hasBalance } from '../../../domain/administration/remainder';
import type { Input } from '../../../domain/api';
import { listOpenSims } from '../../../domain/ledger/balances';
import type { Actor } from '../../../domain/records';
import { Refusal } from '../../../domain/refusal';
import type { ServerContext } from '../../context';
import { auditAffiliation } from './affiliationAudit';
import {
  assertNothingPending,
  runAffiliationTransaction,
} from './affiliationRecords';
import { endSim } from './simNumbers';

export function closeAffiliation(
  context: ServerContext,
  actor: Actor,
  { affiliationId }: Input<'closeAffiliation'>
): Promise<void> {
  return runAffiliationTransaction(
    context,
    actor,
    affiliationId,
    async (ledger) => {
      const { affiliation } = ledger;
      if (affiliation.closed) {
        return;
      }
      if (hasBalance(affiliation)) {
        throw new Refusal(
          'balanceRemains',
          `Affiliation ${affiliationId} has a figure that is not 0`
        );
      }
      await assertNothingPending(context, ledger);
      for (const sim of listOpenSims(affiliation)) {
        endSim(context, ledger, sim.id, context.getNow());
      }
      ledger.updateAffiliation({ closed: true });
      auditAffiliation(context, ledger, { actor, action: 'affiliation.close' });
    }
  );
}
