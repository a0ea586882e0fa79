import type { Input } from '../../domain/api';
import { getDay, getMonth } from '../../domain/calendar';
import type { Session } from '../../domain/records';
import { pickScope } from '../../domain/scope';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { deriveId } from '../services/hashing';
import { confirmWorkingHours } from './fieldAccess';
import { getKpiReference } from './kpis';
import { buildStoredPosition } from './storedPosition';

export async function checkIn(
  context: ServerContext,
  session: Session,
  { requestId, position }: Input<'checkIn'>
): Promise<void> {
  const { database } = context;
  const { userId, userName, timezone } = session;
  const now = context.getNow();
  const reference = database.getReference(
    'checkIns',
    deriveId('checkIn', userId, requestId)
  );
  const credit = {
    ...pickScope(session),
    userId,
    month: getMonth(now, timezone),
  };
  const kpiReference = getKpiReference(database, credit, 'daysCheckedIn');

  await database.runTransaction(userId, async (transaction) => {
    const [existing, kpi] = await Promise.all([
      transaction.get(reference),
      transaction.get(kpiReference),
    ]);
    if (existing.exists) {
      return;
    }
    await confirmWorkingHours(context, session);
    const record = {
      ...buildStoredPosition(reference.id, session, position, now),
      userId,
      userName,
    };
    transaction.create(reference, record);
    // The indicator keeps its own days, because check-ins are deleted.
    const days = [
      ...new Set([...(kpi.data()?.days ?? []), getDay(now, timezone)]),
    ];
    transaction.set(kpiReference, {
      ...credit,
      id: kpiReference.id,
      name: 'daysCheckedIn',
      value: days.length,
      days,
    });
    writeAuditEntry(context, transaction, {
      actor: session,
      action: 'checkIn.create',
      target: record,
    });
  });
}
