import type { Actor, User } from '../../../domain/records';
import type { ServerContext } from '../../context';
import { getAccountId } from '../../signIn/identifiers';

export async function findMemberByLogin(
  { database }: ServerContext,
  { networkId }: Actor,
  login: string
): Promise<User | undefined> {
  const account = await database.getRecord(
    'accounts',
    getAccountId(networkId, login)
  );
  return account && database.getRecord('users', account.userId);
}
