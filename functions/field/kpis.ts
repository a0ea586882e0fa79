import {
  FieldValue,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Input } from '../../domain/api';
import type { Actor, Kpi, KpiCredit, KpiName } from '../../domain/records';
import { pickScope } from '../../domain/scope';
import { assertAdministrator, requireInScope } from '../access';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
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

export async function setKpiTargets(
  context: ServerContext,
  actor: Actor,
  { userId, targets }: Input<'setKpiTargets'>
): Promise<void> {
  assertAdministrator(actor);
  const { database } = context;
  const id = userId ?? actor.networkId;
  await database.runTransaction(id, async (transaction) => {
    const user =
      userId &&
      requireInScope(
        actor,
        await transaction.get(database.getReference('users', id))
      );
    transaction.update(
      database.getReference(user ? 'users' : 'workspaces', id),
      { kpiTargets: targets }
    );
    writeAuditEntry(context, transaction, {
      actor,
      action: 'kpiTargets.set',
      target: { ...pickScope(user || actor), id },
      details: { ...targets, name: user && user.displayName },
    });
  });
}
