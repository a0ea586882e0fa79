import type { Input, Result } from '../../domain/api';
import type { Actor, Task } from '../../domain/records';
import { pickScope } from '../../domain/scope';
import { assertSupervisor, requireInScope } from '../access';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { deriveId } from '../services/hashing';

export async function createTask(
  context: ServerContext,
  actor: Actor,
  { requestId, assigneeId, title, dueDate }: Input<'createTask'>
): Promise<Result<'createTask'>> {
  assertSupervisor(actor);
  const { database } = context;
  const id = deriveId(
    'task',
    actor.userId,
    requestId,
    assigneeId,
    title,
    dueDate
  );
  await database.runTransaction(id, async (transaction) => {
    const [existing, assigneeSnapshot] = await Promise.all([
      transaction.get(database.getReference('tasks', id)),
      transaction.get(database.getReference('users', assigneeId)),
    ]);
    if (existing.exists) {
      return;
    }
    const assignee = requireInScope(actor, assigneeSnapshot);
    const task: Task = {
      ...pickScope(assignee),
      id,
      title,
      assigneeId,
      assigneeName: assignee.displayName,
      dueDate,
      done: false,
      doneAt: null,
      deviceId: actor.deviceId,
      kpiCredit: null,
    };
    transaction.create(existing.ref, task);
    writeAuditEntry(context, transaction, {
      actor,
      action: 'task.create',
      target: task,
      details: { name: title, assigneeName: task.assigneeName },
    });
  });
  return { taskId: id };
}
