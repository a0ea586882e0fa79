import type { Input } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import type { ServerContext } from '../../context';
import { getAccountId } from '../../signIn/identifiers';
import { runMemberTransaction } from './memberRecords';

export function unlockMember(
  context: ServerContext,
  actor: Actor,
  { userId }: Input<'unlockMember'>
): Promise<void> {
  return runMemberTransaction(
    context,
    actor,
    userId,
    async (transaction, user) => {
      const reference = context.database.getReference(
        'signInAttempts',
        getAccountId(user.networkId, user.login)
      );
      const attempts = (await transaction.get(reference)).data();
      if (!attempts?.attemptCount) {
        return null;
      }
      transaction.delete(reference);
      return { action: 'member.unlock' };
    }
  );
}
