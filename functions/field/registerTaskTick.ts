import { getMonth } from '../../domain/calendar';
import type { Task } from '../../domain/records';
import { pickScope } from '../../domain/scope';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { requireRecord } from '../services/database';
import { incrementKpi } from './kpis';

/** One tick or untick by the assignee, as the update trigger delivers it. */
export interface TaskTick {
  eventId: string;
  at: Date;
  task: Task;
}

/** Counts from the task's current state, so ticks may arrive twice or out of order. */
export function registerTaskTick(
  context: ServerContext,
  { eventId, at, task }: TaskTick
): Promise<void> {
  const { database } = context;
  const reference = database.getReference('tasks', task.id);
  return database.runTransaction(task.id, async (transaction) => {
    const [snapshot, workspace] = await Promise.all([
      transaction.get(reference),
      database.getReference('workspaces', task.networkId).get(),
    ]);
    const { doneAt, kpiCredit: previousCredit } = requireRecord(snapshot);
    const kpiCredit = doneAt && {
      ...pickScope(task),
      userId: task.assigneeId,
      month: getMonth(doneAt, requireRecord(workspace).timezone),
    };
    incrementKpi(database, transaction, previousCredit, 'tasksDone', -1);
    incrementKpi(database, transaction, kpiCredit, 'tasksDone', 1);
    transaction.update(reference, { kpiCredit });
    writeAuditEntry(context, transaction, {
      actor: {
        userId: task.assigneeId,
        userName: task.assigneeName,
        deviceId: task.deviceId,
      },
      action: task.done ? 'task.complete' : 'task.reopen',
      target: task,
      details: { name: task.title },
      at,
      idempotencyKey: eventId,
    });
  });
}
