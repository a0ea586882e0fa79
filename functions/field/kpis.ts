import {
  FieldValue,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Kpi, KpiCredit, KpiName } from '../../domain/records';
import type { Database } from '../services/database';
import { deriveId } from '../services/hashing';

export function getKpiReference(
  database: Database,
  { userId, month }: KpiCredit,
  name: KpiName
): DocumentReference<Kpi> {
  return database.getReference('kpis', deriveId('kpi', userId, month, name));
}

/** Does nothing for a null credit or a change of 0. */
export function incrementKpi(
  database: Database,
  transaction: Transaction,
  credit: KpiCredit | null,
  name: KpiName,
  change: number
): void {
  if (credit === null || change === 0) {
    return;
  }
  const reference = getKpiReference(database, credit, name);
  const value = FieldValue.increment(change);
  transaction.set(
    reference,
    { ...credit, id: reference.id, name, value },
    { merge: true }
  );
}
