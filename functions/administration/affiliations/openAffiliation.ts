import type { Input, Result } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import { requireInScope } from '../../access';
import type { ServerContext } from '../../context';
import { Ledger } from '../../ledger/Ledger';
import { requireRecord } from '../../services/database';
import { deriveId } from '../../services/hashing';
import { auditAffiliation } from './affiliationAudit';
import { buildEmptyAffiliation, writeSearchEntry } from './affiliationRecords';
import { assertNotFuture, buildOrigin, openSim } from './openingBalances';
import { assertAccountsAvailable } from './simNumbers';

export async function openAffiliation(
  context: ServerContext,
  actor: Actor,
  input: Input<'openAffiliation'>
): Promise<Result<'openAffiliation'>> {
  const { database } = context;
  const { openedAt, commissionShareBps, savingsRateBps } = input;
  assertNotFuture(context, 'openedAt', openedAt);
  const id = deriveId('affiliation', actor.networkId, input.requestId);
  const sims = input.sims.map((sim) => ({
    ...sim,
    id: deriveId('sim', id, sim.msisdn),
  }));
  const claims = sims.map((sim, index) => ({
    sim,
    startsAt: openedAt,
    path: `sims.${index}`,
  }));
  const rates = [{ startsAt: openedAt, commissionShareBps, savingsRateBps }];
  const origin = buildOrigin('opening', actor, openedAt);

  const queueKey = `simNumbers/${actor.networkId}`;
  await database.runTransaction(queueKey, async (transaction) => {
    const [existing, userSnapshot, workspaceSnapshot] = await Promise.all([
      transaction.get(database.getReference('affiliations', id)),
      transaction.get(database.getReference('users', input.userId)),
      database.getReference('workspaces', actor.networkId).get(),
    ]);
    if (existing.exists) {
      return;
    }
    const user = requireInScope(actor, userSnapshot);
    const { timezone } = requireRecord(workspaceSnapshot);
    const ledger = new Ledger(
      database,
      transaction,
      buildEmptyAffiliation(id, user, { ...input, timezone, rates })
    );
    await assertAccountsAvailable(context, actor, claims, transaction);

    sims.forEach((sim) => openSim(context, ledger, sim, origin));
    ledger.postEvent({
      key: 'opening',
      origin,
      entries: (['cashDebt', 'savings'] as const).map((figure) => ({
        figure,
        kind: 'opening',
        simId: null,
        amount: BigInt(input[figure]),
      })),
    });
    ledger.flush();
    writeSearchEntry(context, ledger);
    const { cashDebt, savings, uvStock } = ledger.affiliation;
    auditAffiliation(context, ledger, {
      actor,
      action: 'affiliation.open',
      details: {
        cashDebt,
        savings,
        uvStock,
        commissionShareBps,
        savingsRateBps,
      },
    });
  });
  return { affiliationId: id, simIds: sims.map((sim) => sim.id) };
}
