import type { Input, Result } from '../../domain/api';
import type { ServerContext } from '../context';
import { runCountedAttempt } from './attempts';
import { issueChallenge } from './challenges';
import { getAccountId } from './identifiers';

export async function verifyCredentials(
  context: ServerContext,
  { workspaceId, login, password, language }: Input<'verifyCredentials'>
): Promise<Result<'verifyCredentials'>> {
  const { database, credentials } = context;
  const accountId = getAccountId(workspaceId, login);
  const account = await database.getRecord('accounts', accountId);
  const user = account && (await database.getRecord('users', account.userId));
  // An unknown or disabled login is answered and locked like a wrong password.
  const isActive = account !== undefined && user?.disabled === false;
  await runCountedAttempt(context, {
    accountId,
    deviceId: '',
    failureReason: 'wrongCredentials',
    checkSecret: async () =>
      isActive && credentials.verifyPassword(account, password),
  });
  if (!isActive) {
    throw new Error(`Inactive account ${accountId} passed the password check`);
  }
  const challengeId = await issueChallenge(context, account, language);
  return { challengeId, sentTo: user.contactMasked };
}
