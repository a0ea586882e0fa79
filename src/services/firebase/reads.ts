import {
  collection,
  doc,
  documentId,
  getAggregate,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  sum,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import type { Amount } from '../../../domain/money';
import type { QuerySpec } from '../../../domain/queries/querySpec';
import type { CollectionName, Collections } from '../../../domain/records';
import { decodeRecord } from '../../../domain/records/decodeRecord';
import { Refusal } from '../../../domain/refusal';

function buildQuery<Name extends CollectionName>(
  database: Firestore,
  spec: QuerySpec<Name>
): Query {
  const constraints: QueryConstraint[] = spec.filters.map((filter) =>
    where(...filter)
  );
  if (spec.orderBy !== undefined) {
    const [field, direction] = spec.orderBy;
    constraints.push(
      orderBy(field, direction),
      orderBy(documentId(), direction)
    );
  }
  if (spec.startAfter !== undefined) {
    constraints.push(startAfter(...spec.startAfter));
  }
  if (spec.limit !== undefined) {
    constraints.push(limit(spec.limit));
  }
  return query(collection(database, spec.collection), ...constraints);
}

export async function getRecord<Name extends CollectionName>(
  database: Firestore,
  collectionName: Name,
  id: string
): Promise<Collections[Name]> {
  const snapshot = await getDoc(doc(database, collectionName, id));
  if (!snapshot.exists()) {
    throw new Refusal('notFound', `${collectionName}/${id} was not found`);
  }
  return decodeRecord(snapshot);
}

export async function listRecords<Name extends CollectionName>(
  database: Firestore,
  spec: QuerySpec<Name>
): Promise<Collections[Name][]> {
  const snapshot = await getDocs(buildQuery(database, spec));
  return snapshot.docs.map((document) => decodeRecord(document));
}

export async function countRecords<Name extends CollectionName>(
  database: Firestore,
  spec: QuerySpec<Name>
): Promise<number> {
  return (await getCount(buildQuery(database, spec))).data().count;
}

export async function sumRecords<
  Name extends CollectionName,
  Field extends string,
>(
  database: Firestore,
  spec: QuerySpec<Name>,
  fields: readonly Field[]
): Promise<Record<Field, Amount>> {
  const snapshot = await getAggregate(
    buildQuery(database, spec),
    Object.fromEntries(fields.map((field) => [field, sum(field)]))
  );
  const totals = Object.entries(snapshot.data()).map(([field, total]) => [
    field,
    BigInt(total).toString(),
  ]);
  return Object.fromEntries(totals);
}
