import { serializeSlots } from '../../../domain/administration/workingHours';
import type { Input } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import type { ServerContext } from '../../context';
import { describeChanges } from '../describeChanges';
import { runMemberTransaction } from './memberRecords';

export function setWorkingHours(
  context: ServerContext,
  actor: Actor,
  { userId, workingHours }: Input<'setWorkingHours'>
): Promise<void> {
  const reference = context.database.getReference('users', userId);
  return runMemberTransaction(
    context,
    actor,
    userId,
    async (transaction, user) => {
      const details = describeChanges(
        { workingHours: serializeSlots(user.workingHours) },
        { workingHours: serializeSlots(workingHours) }
      );
      if (details === null) {
        return null;
      }
      transaction.update(reference, { workingHours });
      return { action: 'member.setWorkingHours', details };
    }
  );
}
