import type { Input, Result } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import { requireInScope } from '../../access';
import type { ServerContext } from '../../context';
import { getAccountId } from '../../signIn/identifiers';

/** Reports on the two sign-in records, which no client can read. */
export async function getAccountStatus(
  context: ServerContext,
  actor: Actor,
  { userId }: Input<'getAccountStatus'>
): Promise<Result<'getAccountStatus'>> {
  const { database } = context;
  const user = requireInScope(
    actor,
    await database.getReference('users', userId).get()
  );
  const accountId = getAccountId(user.networkId, user.login);
  const [account, attempts] = await Promise.all([
    database.getRecord('accounts', accountId),
    database.getRecord('signInAttempts', accountId),
  ]);
  const lockedUntil = attempts?.lockedUntil ?? null;
  return {
    isLocked: lockedUntil !== null && lockedUntil > context.getNow(),
    isPasswordTemporary: account?.passwordTemporary === true,
  };
}
