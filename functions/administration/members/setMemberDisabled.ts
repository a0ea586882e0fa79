import type { Input } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import type { ServerContext } from '../../context';
import { readMemberAccess, revokeAccess } from '../../signIn/sessions';
import {
  assertNotLastAdministrator,
  runMemberTransaction,
} from './memberRecords';

export function setMemberDisabled(
  context: ServerContext,
  actor: Actor,
  { userId, disabled }: Input<'setMemberDisabled'>
): Promise<void> {
  const reference = context.database.getReference('users', userId);
  return runMemberTransaction(
    context,
    actor,
    userId,
    async (transaction, user) => {
      if (user.disabled === disabled) {
        return null;
      }
      if (disabled) {
        await assertNotLastAdministrator(context, transaction, actor, user);
        const access = await readMemberAccess(context, transaction, userId);
        revokeAccess(context, transaction, access);
      }
      transaction.update(reference, { disabled });
      return { action: disabled ? 'member.disable' : 'member.enable' };
    }
  );
}
