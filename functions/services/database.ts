// Records name their time zone; this loads every zone for domain/calendar.ts.
import 'moment-timezone';
import AsyncLock from 'async-lock';
import {
  FieldPath,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { QuerySpec } from '../../domain/queries/querySpec';
import type { CollectionName, Collections } from '../../domain/records';
import { decodeRecord } from '../../domain/records/decodeRecord';

// The SDK retries ABORTED with exponential backoff and jitter.
const MAX_TRANSACTION_ATTEMPT_COUNT = 10;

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
