import type { Input, Result } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import type { ServerContext } from '../../context';
import { deriveId } from '../../services/hashing';
import { auditAffiliation } from './affiliationAudit';
import { assertOpen, runAffiliationTransaction } from './affiliationRecords';
import {
  assertNotBeforeOpening,
  assertNotFuture,
  buildOrigin,
  openSim,
} from './openingBalances';
import { assertAccountsAvailable, assertRoomForSim } from './simNumbers';

/** The opening stock adds no debt: units that the network lends are a top-up. */
export async function addSim(
  context: ServerContext,
  actor: Actor,
  { requestId, affiliationId, openedAt, sim }: Input<'addSim'>
): Promise<Result<'addSim'>> {
  assertNotFuture(context, 'openedAt', openedAt);
  const simId = deriveId('sim', affiliationId, requestId);
  await runAffiliationTransaction(
    context,
    actor,
    affiliationId,
    async (ledger) => {
      const { affiliation, transaction } = ledger;
      if (simId in affiliation.sims) {
        return;
      }
      assertOpen(affiliation);
      assertRoomForSim(affiliation, 'sim.msisdn');
      assertNotBeforeOpening(affiliation, 'openedAt', openedAt);
      const claim = { sim, startsAt: openedAt, path: 'sim' };
      await assertAccountsAvailable(context, actor, [claim], transaction);
      const origin = buildOrigin('opening', actor, openedAt);
      openSim(context, ledger, { ...sim, id: simId }, origin);
      auditAffiliation(context, ledger, {
        actor,
        action: 'sim.add',
        simId,
        details: { uvStock: sim.uvStock },
      });
    }
  );
  return { simId };
}
