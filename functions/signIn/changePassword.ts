import type { Input } from '../../domain/api';
import type { Session } from '../../domain/records';
import { createFieldRefusal } from '../../domain/validation';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { requireRecord } from '../services/database';
import { computeHmac } from '../services/hashing';
import { runCountedAttempt } from './attempts';
import { getAccountId } from './identifiers';
import { runWithNewCredential } from './passwords';
import { readMemberAccess, revokeAccess } from './sessions';

/** Replaces the caller's password and ends their other sessions. */
export async function changePassword(
  context: ServerContext,
  session: Session,
  { currentPassword, newPassword }: Input<'changePassword'>
): Promise<void> {
  if (newPassword === currentPassword) {
    throw createFieldRefusal('newPassword', 'passwordUnchanged');
  }
  const { database, credentials } = context;
  const user = requireRecord(
    await database.getReference('users', session.userId).get()
  );
  const accountId = getAccountId(user.networkId, user.login);
  const accountReference = database.getReference('accounts', accountId);
  const account = requireRecord(await accountReference.get());

  // Recognises a repeat of the call that produced the stored credential.
  const hashChange = (credentialUid: string): string =>
    computeHmac(
      context.getSigningSecret(),
      session.id,
      credentialUid,
      currentPassword,
      newPassword
    );
  if (account.passwordChangeHash === hashChange(account.credentialUid)) {
    return;
  }

  await runCountedAttempt(context, {
    accountId,
    deviceId: session.deviceId,
    failureReason: 'wrongCredentials',
    checkSecret: () => credentials.verifyPassword(account, currentPassword),
  });
  await runWithNewCredential(context, accountId, newPassword, (credential) =>
    database.runTransaction(accountId, async (transaction) => {
      const access = await readMemberAccess(context, transaction, user.id);
      revokeAccess(context, transaction, {
        ...access,
        sessions: access.sessions.filter(({ id }) => id !== session.id),
      });
      transaction.update(accountReference, {
        ...credential,
        passwordChangeHash: hashChange(credential.credentialUid),
      });
      writeAuditEntry(context, transaction, {
        actor: session,
        action: 'member.changePassword',
        target: user,
      });
    })
  );
}
