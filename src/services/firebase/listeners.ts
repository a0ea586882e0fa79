import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import type { QuerySpec } from '../../../domain/queries/querySpec';
import type { CollectionName, Collections } from '../../../domain/records';
import { decodeRecord } from '../../../domain/records/decodeRecord';
import type { Observer, Unsubscribe } from '../../types/backend';
import { toRefusal } from './toRefusal';

// Without this, no event fires when the server confirms a cached snapshot.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function watchRecord<Name extends CollectionName>(
  database: Firestore,
  collectionName: Name,
  id: string,
  observer: Observer<Collections[Name]>
): Unsubscribe {
  return onSnapshot(doc(database, collectionName, id), LISTEN_OPTIONS, {
    next: (snapshot) => {
      if (!snapshot.metadata.fromCache && snapshot.exists()) {
        observer.onData(decodeRecord(snapshot));
      }
    },
    error: (error) => observer.onError(toRefusal(error)),
  });
}

export function watchRecords<Name extends CollectionName>(
  database: Firestore,
  spec: QuerySpec<Name>,
  observer: Observer<Collections[Name][]>
): Unsubscribe {
  const liveQuery = query(
    collection(database, spec.collection),
    ...spec.filters.map((filter) => where(...filter)),
    ...(spec.orderBy === undefined ? [] : [orderBy(...spec.orderBy)]),
    ...(spec.limit === undefined ? [] : [limit(spec.limit)])
  );
  return onSnapshot(liveQuery, LISTEN_OPTIONS, {
    next: (snapshot) => {
      if (!snapshot.metadata.fromCache) {
        observer.onData(
          snapshot.docs.map((document) => decodeRecord(document))
        );
      }
    },
    error: (error) => observer.onError(toRefusal(error)),
  });
}
