import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../functions/context';
import {
  registerTaskTick,
  type TaskTick,
} from '../../functions/field/registerTaskTick';
import { requireRecord } from '../../functions/services/database';

/** Ticks a task as a client does, and runs its update trigger's use case. */
export async function tickTask(
  context: ServerContext,
  taskId: string,
  done: boolean,
  deviceId = ''
): Promise<TaskTick> {
  const reference = context.database.getReference('tasks', taskId);
  const at = context.getNow();
  await reference.update({ done, doneAt: done ? at : null, deviceId });
  const tick = {
    eventId: randomUUID(),
    at,
    task: requireRecord(await reference.get()),
  };
  await registerTaskTick(context, tick);
  return tick;
}
