import type { Transaction } from 'firebase-admin/firestore';
import { EMPTY_CARRY } from '../../../domain/ledger/commission';
import { buildAnyPendingMovementQuery } from '../../../domain/queries/administration';
import type { Actor, Affiliation, User } from '../../../domain/records';
import { Refusal } from '../../../domain/refusal';
import { pickScope } from '../../../domain/scope';
import { buildSearchTerms } from '../../../domain/search';
import { requireInScope } from '../../access';
import type { ServerContext } from '../../context';
import { Ledger } from '../../ledger/Ledger';

type AffiliationTerms = Pick<
  Affiliation,
  | 'operatorName'
  | 'timezone'
  | 'rates'
  | 'creditLimit'
  | 'lowStockThreshold'
  | 'openedAt'
>;

export function buildEmptyAffiliation(
  id: string,
  { networkId, branchId, posId, posName, ...user }: User,
  terms: AffiliationTerms
): Affiliation {
  if (branchId === null || posId === null || posName === null) {
    throw new Refusal(
      'memberHasNoPointOfSale',
      `User ${user.id} has no point of sale`
    );
  }
  return {
    id,
    networkId,
    branchId,
    posId,
    posName,
    userId: user.id,
    userName: user.displayName,
    operatorName: terms.operatorName,
    timezone: terms.timezone,
    cashDebt: '0',
    savings: '0',
    uvStock: '0',
    cashDebtValue: 0,
    savingsValue: 0,
    uvStockValue: 0,
    sims: {},
    rates: terms.rates,
    carry: EMPTY_CARRY,
    creditLimit: terms.creditLimit,
    lowStockThreshold: terms.lowStockThreshold,
    hasLowStock: false,
    pendingCount: 0,
    latestPending: null,
    lastPaymentAt: terms.openedAt,
    lastTransactionAt: null,
    openedAt: terms.openedAt,
    closed: false,
    version: 0,
    updatedAt: terms.openedAt,
  };
}

export function writeSearchEntry(
  { database }: ServerContext,
  { affiliation, transaction }: Ledger
): void {
  const { id, userName, posName } = affiliation;
  transaction.set(database.getReference('affiliationSearchEntries', id), {
    ...pickScope(affiliation),
    id,
    searchTerms: buildSearchTerms([userName, posName]),
  });
}

export function renameAffiliations(
  context: ServerContext,
  transaction: Transaction,
  affiliations: Affiliation[],
  names: Partial<Pick<Affiliation, 'userName' | 'posName'>>
): void {
  for (const affiliation of affiliations) {
    const ledger = new Ledger(context.database, transaction, affiliation);
    ledger.updateAffiliation(names);
    ledger.flush();
    writeSearchEntry(context, ledger);
  }
}

/** The caller flushes the ledger. */
export async function readLedger(
  { database }: ServerContext,
  transaction: Transaction,
  actor: Actor,
  affiliationId: string
): Promise<Ledger> {
  const reference = database.getReference('affiliations', affiliationId);
  const affiliation = requireInScope(actor, await transaction.get(reference));
  return new Ledger(database, transaction, affiliation);
}

/** Like `runLedgerTransaction`, for an `affiliationId` that a caller supplied. */
export function runAffiliationTransaction<T>(
  context: ServerContext,
  actor: Actor,
  affiliationId: string,
  update: (ledger: Ledger) => Promise<T>
): Promise<T> {
  return context.database.runTransaction(affiliationId, async (transaction) => {
    const ledger = await readLedger(context, transaction, actor, affiliationId);
    const result = await update(ledger);
    ledger.flush();
    return result;
  });
}

export function assertOpen({ id, closed }: Affiliation): void {
  if (closed) {
    throw new Refusal('affiliationClosed', `Affiliation ${id} is closed`);
  }
}

/** Queries the movements, because `pendingCount` lags behind their creation. */
export async function assertNothingPending(
  { database }: ServerContext,
  { affiliation, transaction }: Ledger
): Promise<void> {
  const pendingMovements = await database.listRecords(
    buildAnyPendingMovementQuery(affiliation.id),
    transaction
  );
  if (pendingMovements.length > 0) {
    throw new Refusal(
      'movementsPending',
      `Affiliation ${affiliation.id} has pending movements`
    );
  }
}
