// Records name their time zone; this loads every zone for domain/calendar.ts.
import 'moment-timezone';
import AsyncLock from 'async-lock';
import {
  AggregateField,
  FieldPath,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { chunk, indexById } from '../../domain/collections';
import {
  getNextCursor,
  type FieldName,
  type PagedQuerySpec,
  type QuerySpec,
} from '../../domain/queries/querySpec';
import type { CollectionName, Collections } from '../../domain/records';
import { decodeRecord } from '../../domain/records/decodeRecord';

// The SDK retries ABORTED with exponential backoff and jitter.
const MAX_TRANSACTION_ATTEMPT_COUNT = 10;
// Firestore's limit for `in` and `array-contains-any`.
const MAX_DISJUNCTION_COUNT = 30;

/** Typed access to Firestore through the Admin SDK. */
export class Database {
  readonly firestore: Firestore;
  private readonly lock = new AsyncLock({ maxPending: Infinity });

  constructor(firestore: Firestore) {
    this.firestore = firestore;
  }

  getReference<Name extends CollectionName>(
    collection: Name,
    id: string
  ): DocumentReference<Collections[Name]> {
    return this.getCollection(collection).doc(id);
  }

  async getRecord<Name extends CollectionName>(
    collection: Name,
    id: string
  ): Promise<Collections[Name] | undefined> {
    return (await this.getReference(collection, id).get()).data();
  }

  /** Reads each distinct id once, and omits those that do not exist. */
  async getRecords<Name extends CollectionName>(
    collection: Name,
    ids: readonly string[],
    transaction?: Transaction
  ): Promise<Collections[Name][]> {
    if (ids.length === 0) {
      return [];
    }
    const references = [...new Set(ids)].map((id) =>
      this.getReference(collection, id)
    );
    const snapshots = await (transaction?.getAll(...references) ??
      this.firestore.getAll(...references));
    return snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => snapshot.data() as Collections[Name]);
  }

  buildQuery<Name extends CollectionName>(
    spec: QuerySpec<Name>
  ): Query<Collections[Name]> {
    let query: Query<Collections[Name]> = this.getCollection(spec.collection);
    for (const [field, operator, value] of spec.filters) {
      query = query.where(field, operator, value);
    }
    if (spec.orderBy !== undefined) {
      const [field, direction] = spec.orderBy;
      query = query
        .orderBy(field, direction)
        .orderBy(FieldPath.documentId(), direction);
    }
    if (spec.startAfter !== undefined) {
      query = query.startAfter(...spec.startAfter);
    }
    return spec.limit === undefined ? query : query.limit(spec.limit);
  }

  async listRecords<Name extends CollectionName>(
    spec: QuerySpec<Name>,
    transaction?: Transaction
  ): Promise<Collections[Name][]> {
    const query = this.buildQuery(spec);
    const snapshot = await (transaction?.get(query) ?? query.get());
    return snapshot.docs.map((document) => document.data());
  }

  /** Runs an `in` or `array-contains-any` query over any number of values. */
  async listRecordsByValues<Name extends CollectionName>(
    values: readonly string[],
    buildSpec: (values: string[]) => QuerySpec<Name>
  ): Promise<Collections[Name][]> {
    const pages = await Promise.all(
      chunk(values, MAX_DISJUNCTION_COUNT).map((batch) =>
        this.listRecords(buildSpec(batch))
      )
    );
    return [...indexById(pages.flat()).values()];
  }

  async *iteratePages<Name extends CollectionName>(
    spec: PagedQuerySpec<Name>,
    transaction?: Transaction
  ): AsyncGenerator<Collections[Name][]> {
    let { startAfter } = spec;
    do {
      const page = await this.listRecords({ ...spec, startAfter }, transaction);
      yield page;
      startAfter = getNextCursor(spec, page);
    } while (startAfter !== undefined);
  }

  async countRecords<Name extends CollectionName>(
    spec: QuerySpec<Name>,
    transaction?: Transaction
  ): Promise<number> {
    const query = this.buildQuery(spec).count();
    return (await (transaction?.get(query) ?? query.get())).data().count;
  }

  async sumFields<Name extends CollectionName, Field extends FieldName<Name>>(
    spec: QuerySpec<Name>,
    fields: readonly Field[],
    transaction?: Transaction
  ): Promise<Record<Field, bigint>> {
    const query = this.buildQuery(spec).aggregate(
      Object.fromEntries(
        fields.map((field) => [field, AggregateField.sum(field)])
      )
    );
    const sums = (await (transaction?.get(query) ?? query.get())).data();
    const entries = fields.map((field) => [field, BigInt(sums[field] ?? 0)]);
    return Object.fromEntries(entries);
  }

  async sumLines(
    spec: QuerySpec<'balanceLines'>,
    transaction?: Transaction
  ): Promise<bigint> {
    return (await this.sumFields(spec, ['amountValue'], transaction))
      .amountValue;
  }

  /** Gives `read` one consistent view of the database, and takes no locks. */
  readSnapshot<T>(read: (snapshot: Transaction) => Promise<T>): Promise<T> {
    return this.firestore.runTransaction(read, { readOnly: true });
  }

  /**
   * Transactions with the same `queueKey` run one at a time in this instance.
   * That avoids lock contention; correctness rests on the transaction alone.
   */
  runTransaction<T>(
    queueKey: string,
    update: (transaction: Transaction) => Promise<T>
  ): Promise<T> {
    return this.lock.acquire(queueKey, () =>
      this.firestore.runTransaction(update, {
        maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT,
      })
    );
  }

  private getCollection<Name extends CollectionName>(collection: Name) {
    return this.firestore
      .collection(collection)
      .withConverter<Collections[Name]>({
        toFirestore: (record: DocumentData) => record,
        fromFirestore: decodeRecord,
      });
  }
}

/** Returns a record whose existence another record guarantees. */
export function requireRecord<T>(snapshot: DocumentSnapshot<T>): T {
  const record = snapshot.data();
  if (record === undefined) {
    throw new Error(`Referenced document ${snapshot.ref.path} does not exist`);
  }
  return record;
}

/** `transaction.getAll`, typed for references to different collections. */
export function getSnapshots<Records extends unknown[]>(
  transaction: Transaction,
  ...references: { [Index in keyof Records]: DocumentReference<Records[Index]> }
): Promise<{ [Index in keyof Records]: DocumentSnapshot<Records[Index]> }> {
  return transaction.getAll(...references) as never;
}
