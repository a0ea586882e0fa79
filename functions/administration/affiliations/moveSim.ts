import type { Input, Result } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import { Refusal } from '../../../domain/refusal';
import { createFieldRefusal } from '../../../domain/validation';
import { requireInScope } from '../../access';
import type { ServerContext } from '../../context';
import { auditAffiliation } from './affiliationAudit';
import {
  assertNothingPending,
  assertOpen,
  readLedger,
} from './affiliationRecords';
import {
  getSuccessorId,
  readMovingSim,
  transferSim,
  transferStockDebt,
} from './carryOver';
import { buildOrigin } from './openingBalances';
import { assertRoomForSim } from './simNumbers';

export async function moveSim(
  context: ServerContext,
  actor: Actor,
  { simId, toAffiliationId }: Input<'moveSim'>
): Promise<Result<'moveSim'>> {
  const { database } = context;
  const successorId = getSuccessorId(simId);
  await database.runTransaction(toAffiliationId, async (transaction) => {
    const [simSnapshot, successor] = await Promise.all([
      transaction.get(database.getReference('sims', simId)),
      transaction.get(database.getReference('sims', successorId)),
    ]);
    const sim = requireInScope(actor, simSnapshot);
    if (successor.data()?.affiliationId === toAffiliationId) {
      return;
    }
    if (sim.closed) {
      throw new Refusal('simClosed', `SIM ${simId} is closed`);
    }
    if (sim.affiliationId === toAffiliationId) {
      throw createFieldRefusal('toAffiliationId', 'sameAffiliation');
    }
    const source = await readLedger(
      context,
      transaction,
      actor,
      sim.affiliationId
    );
    const target = await readLedger(
      context,
      transaction,
      actor,
      toAffiliationId
    );
    assertOpen(target.affiliation);
    assertRoomForSim(target.affiliation, 'toAffiliationId');
    await assertNothingPending(context, source);
    const movingSim = await readMovingSim(context, transaction, sim);

    const origin = buildOrigin('carryOver', actor, context.getNow());
    transferSim(context, { source, target, origin }, movingSim);
    transferStockDebt({ source, target, origin }, sim, successorId);
    source.flush();
    target.flush();
    auditAffiliation(context, target, {
      actor,
      action: 'sim.move',
      simId: successorId,
      details: {
        nameBefore: source.affiliation.userName,
        uvStock: sim.uvStock,
      },
    });
  });
  return { simId: successorId };
}
