import type { Input, Result } from '../../domain/api';
import type { ServerContext } from '../context';
import { runCountedAttempt } from './attempts';
import { issueChallenge } from './challenges';
import { getAccountId } from './identifiers';

// Longer than Firebase takes to check a password, so that the response time
// does not reveal whether a login exists.
const MIN_FAILURE_DURATION_MS = 1_000;

export async function verifyCredentials(
  context: ServerContext,
  { workspaceId, login, password, language }: Input<'verifyCredentials'>
): Promise<Result<'verifyCredentials'>> {
  const { database, credentials } = context;
  const failureDelay = context.sleep(MIN_FAILURE_DURATION_MS);
  const accountId = getAccountId(workspaceId, login);
  const account = await database.getRecord('accounts', accountId);
  const user = account && (await database.getRecord('users', account.userId));
  // An unknown or disabled login is answered and locked like a wrong password.
  const isActive = account !== undefined && user?.disabled === false;
  await runCountedAttempt(context, {
    accountId,
    deviceId: '',
    failureReason: 'wrongCredentials',
    async checkSecret() {
      const isCorrect =
        isActive && (await credentials.verifyPassword(account, password));
      if (!isCorrect) {
        await failureDelay;
      }
      return isCorrect;
    },
  });
  if (!isActive) {
    throw new Error(`Inactive account ${accountId} passed the password check`);
  }
  const challengeId = await issueChallenge(context, account, language);
  return { challengeId, sentTo: user.contactMasked };
}
