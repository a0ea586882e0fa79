import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getMonth } from '../../domain/calendar';
import { applyPosting, listLowStockSims } from '../../domain/ledger/balances';
import {
  buildPosting,
  type Entry,
  type LedgerEvent,
} from '../../domain/ledger/posting';
import { toSafeInteger } from '../../domain/money';
import type {
  Affiliation,
  BalanceLine,
  Figure,
  OperatorTransaction,
  SimBalance,
} from '../../domain/records';
import { pickScope, type Scope } from '../../domain/scope';
import { buildReferenceTerms } from '../../domain/transactions/transactionText';
import type { ServerContext } from '../context';
import { requireRecord, type Database } from '../services/database';
import { deriveId } from '../services/hashing';
import { writeMonthTotals } from './monthTotals';

type ProtectedField =
  | Figure
  | `${Figure}Value`
  | keyof Scope
  | 'id'
  | 'sims'
  | 'version'
  | 'updatedAt';

/**
 * One affiliation's books inside a Firestore transaction, and the only code
 * that changes a figure. Writes are buffered until `flush`.
 *
 * The affiliation's document is the lock for its lines, movements and
 * transactions: whatever changes them rewrites it. They can therefore be queried
 * outside the transaction, which fails and runs again if they changed.
 */
export class Ledger {
  readonly transaction: Transaction;
  private readonly database: Database;
  private readonly initial: Affiliation;
  private current: Affiliation;
  private readonly lines: BalanceLine[] = [];
  private readonly operatorTransactions = new Map<
    string,
    OperatorTransaction
  >();

  constructor(
    database: Database,
    transaction: Transaction,
    affiliation: Affiliation
  ) {
    this.database = database;
    this.transaction = transaction;
    this.initial = affiliation;
    this.current = affiliation;
  }

  /** The affiliation with the buffered changes applied. */
  get affiliation(): Affiliation {
    return this.current;
  }

  postEvent(event: LedgerEvent): Entry[] {
    const posting = buildPosting(event, this.current);
    this.current = applyPosting(this.current, posting, event.origin.at);
    const { id: affiliationId, timezone } = this.current;
    const month = getMonth(event.origin.at, timezone);
    for (const { figure, kind, simId, amount } of posting.entries) {
      this.lines.push({
        ...pickScope(this.current),
        ...event.origin,
        id: deriveId(affiliationId, event.key, figure, kind, simId),
        affiliationId,
        simId,
        figure,
        kind,
        amount: amount.toString(),
        amountValue: toSafeInteger(amount),
        month,
      });
    }
    return posting.entries;
  }

  /** A later call for the same id replaces the earlier one. */
  setOperatorTransaction(record: OperatorTransaction): void {
    this.operatorTransactions.set(record.id, record);
    this.markChanged();
  }

  updateAffiliation(changes: Partial<Omit<Affiliation, ProtectedField>>): void {
    this.current = { ...this.current, ...changes };
  }

  /** Makes `flush` rewrite the affiliation even if none of its fields changed. */
  markChanged(): void {
    if (this.current === this.initial) {
      this.current = { ...this.initial };
    }
  }

  addSim(id: string, msisdnMasked: string): void {
    this.setSim({
      id,
      msisdnMasked,
      uvStock: '0',
      closed: false,
      lastLineAt: null,
      operatorDataAt: null,
      operatorGap: null,
    });
  }

  updateSim(
    id: string,
    changes: Partial<Omit<SimBalance, 'id' | 'uvStock'>>
  ): void {
    const sim = this.current.sims[id];
    if (sim === undefined) {
      throw new RangeError(`simId ${id} is not in ${this.current.id}`);
    }
    this.setSim({ ...sim, ...changes });
  }

  /** Adds the buffered writes to the transaction. Call it once, last. */
  flush(): void {
    const { database, transaction, current, initial } = this;
    if (current === initial) {
      return;
    }
    for (const line of this.lines) {
      // `create` fails the whole transaction if the event was already posted.
      transaction.create(database.getReference('balanceLines', line.id), line);
    }
    writeMonthTotals(database, transaction, current, this.lines);
    for (const [id, record] of this.operatorTransactions) {
      transaction.set(database.getReference('transactions', id), record);
      transaction.set(database.getReference('searchableTransactions', id), {
        ...record,
        searchTerms: buildReferenceTerms(record.reference),
      });
    }
    for (const sim of Object.values(current.sims)) {
      if (sim !== initial.sims[sim.id]) {
        transaction.set(database.getReference('sims', sim.id), {
          ...pickScope(current),
          ...sim,
          affiliationId: current.id,
        });
      }
    }
    transaction.set(database.getReference('affiliations', current.id), {
      ...current,
      hasLowStock: !current.closed && listLowStockSims(current).length > 0,
      version: initial.version + 1,
      updatedAt: FieldValue.serverTimestamp(),
    });
  }

  private setSim(sim: SimBalance): void {
    const sims = { ...this.current.sims, [sim.id]: sim };
    this.current = { ...this.current, sims };
  }
}

export function runLedgerTransaction<T>(
  { database }: ServerContext,
  affiliationId: string,
  update: (ledger: Ledger) => Promise<T>
): Promise<T> {
  return database.runTransaction(affiliationId, async (transaction) => {
    const reference = database.getReference('affiliations', affiliationId);
    const affiliation = requireRecord(await transaction.get(reference));
    const ledger = new Ledger(database, transaction, affiliation);
    const result = await update(ledger);
    ledger.flush();
    return result;
  });
}
