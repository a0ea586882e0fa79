import type { Input } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import { requireInScope } from '../../access';
import type { ServerContext } from '../../context';
import { requireRecord } from '../../services/database';
import { deriveId } from '../../services/hashing';
import { getAccountId } from '../../signIn/identifiers';
import { runWithNewCredential } from '../../signIn/passwords';
import { readMemberAccess, revokeAccess } from '../../signIn/sessions';
import { runMemberTransaction } from './memberRecords';

/** Sets a temporary password, lifts any lock and ends the member's sessions. */
export async function resetPassword(
  context: ServerContext,
  actor: Actor,
  { requestId, userId, password }: Input<'resetPassword'>
): Promise<void> {
  const { database } = context;
  const { networkId, login } = requireInScope(
    actor,
    await database.getReference('users', userId).get()
  );
  const accountId = getAccountId(networkId, login);
  const accountReference = database.getReference('accounts', accountId);
  const passwordChangeHash = deriveId('passwordReset', userId, requestId);

  await runWithNewCredential(context, accountId, password, (credential) =>
    runMemberTransaction(context, actor, userId, async (transaction) => {
      const account = requireRecord(await transaction.get(accountReference));
      if (account.passwordChangeHash === passwordChangeHash) {
        return null;
      }
      const access = await readMemberAccess(context, transaction, userId);
      revokeAccess(context, transaction, access);
      transaction.update(accountReference, {
        ...credential,
        passwordTemporary: true,
        passwordChangeHash,
      });
      transaction.delete(database.getReference('signInAttempts', accountId));
      return { action: 'member.resetPassword' };
    })
  );
}
