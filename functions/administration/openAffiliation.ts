import type { Input, Result } from '../../domain/api';
import { EMPTY_CARRY } from '../../domain/ledger/commission';
import type { Entry } from '../../domain/ledger/posting';
import { maskPhoneNumber, normalizeAccount } from '../../domain/phoneNumber';
import type { Actor, Affiliation, Figure, User } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { pickScope } from '../../domain/scope';
import { buildSearchTerms } from '../../domain/search';
import { createFieldRefusal } from '../../domain/validation';
import { requireInScope } from '../access';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { Ledger } from '../ledger/Ledger';
import { requireRecord } from '../services/database';
import { deriveId } from '../services/hashing';

type OpeningInput = Input<'openAffiliation'>;

function buildEmptyAffiliation(
  id: string,
  { networkId, branchId, posId, posName, ...user }: User,
  timezone: string,
  input: OpeningInput
): Affiliation {
  if (branchId === null || posId === null || posName === null) {
    throw new Refusal(
      'memberHasNoPointOfSale',
      `User ${user.id} has no point of sale`
    );
  }
  const { openedAt, commissionShareBps, savingsRateBps } = input;
  return {
    id,
    networkId,
    branchId,
    posId,
    posName,
    userId: user.id,
    userName: user.displayName,
    operatorName: input.operatorName,
    timezone,
    cashDebt: '0',
    savings: '0',
    uvStock: '0',
    cashDebtValue: 0,
    savingsValue: 0,
    uvStockValue: 0,
    sims: {},
    rates: [{ startsAt: openedAt, commissionShareBps, savingsRateBps }],
    carry: EMPTY_CARRY,
    creditLimit: input.creditLimit,
    lowStockThreshold: input.lowStockThreshold,
    hasLowStock: false,
    pendingCount: 0,
    latestPending: null,
    lastPaymentAt: openedAt,
    lastTransactionAt: null,
    openedAt,
    closed: false,
    version: 0,
    updatedAt: openedAt,
  };
}

function buildOpeningEntry(
  figure: Figure,
  amount: string,
  simId: string | null = null
): Entry {
  return { figure, kind: 'opening', simId, amount: BigInt(amount) };
}

export async function openAffiliation(
  context: ServerContext,
  actor: Actor,
  input: OpeningInput
): Promise<Result<'openAffiliation'>> {
  const { database } = context;
  const { networkId } = actor;
  const { openedAt, cashDebt, savings, operatorName } = input;
  if (openedAt > context.getNow()) {
    throw createFieldRefusal('openedAt', 'dateInFuture');
  }
  const id = deriveId('affiliation', networkId, input.requestId);
  const sims = input.sims.map((sim) => ({
    ...sim,
    id: deriveId('sim', id, sim.msisdn),
  }));

  await database.runTransaction(id, async (transaction) => {
    const [existing, userSnapshot, workspaceSnapshot] = await Promise.all([
      transaction.get(database.getReference('affiliations', id)),
      transaction.get(database.getReference('users', input.userId)),
      database.getReference('workspaces', networkId).get(),
    ]);
    if (existing.exists) {
      return;
    }
    const user = requireInScope(actor, userSnapshot);
    const { timezone } = requireRecord(workspaceSnapshot);
    const affiliation = buildEmptyAffiliation(id, user, timezone, input);
    const ledger = new Ledger(database, transaction, affiliation);
    for (const sim of sims) {
      ledger.addSim(sim.id, maskPhoneNumber(sim.msisdn));
      transaction.create(database.getReference('simNumbers', sim.id), {
        id: sim.id,
        networkId,
        affiliationId: id,
        accounts: [sim.msisdn, sim.operatorAccountId]
          .filter((account) => account !== null)
          .map(normalizeAccount),
        startsAt: openedAt,
        endsAt: null,
      });
    }
    ledger.postEvent({
      key: 'opening',
      origin: {
        source: 'opening',
        movementId: null,
        transactionId: null,
        label: actor.userName,
        at: openedAt,
      },
      entries: [
        buildOpeningEntry('cashDebt', cashDebt),
        buildOpeningEntry('savings', savings),
        ...sims.map((sim) => buildOpeningEntry('uvStock', sim.uvStock, sim.id)),
      ],
    });
    ledger.flush();
    transaction.create(database.getReference('affiliationSearchEntries', id), {
      ...pickScope(affiliation),
      id,
      searchTerms: buildSearchTerms([user.displayName, affiliation.posName]),
    });
    writeAuditEntry(context, transaction, {
      actor,
      action: 'affiliation.open',
      target: affiliation,
      details: { name: user.displayName, operatorName, cashDebt, savings },
    });
  });
  return { affiliationId: id, simIds: sims.map((sim) => sim.id) };
}
