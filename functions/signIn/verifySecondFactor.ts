import type { Input, Result } from '../../domain/api';
import type { Account, Session } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { createFieldRefusal } from '../../domain/validation';
import type { ServerContext } from '../context';
import type { Credential } from '../services/credentialStore';
import { requireRecord } from '../services/database';
import { runCountedAttempt } from './attempts';
import { isCorrectCode, requireOpenChallenge } from './challenges';
import {
  bindDeviceSecret,
  isDeviceAuthorised,
  writeDeviceRequest,
} from './deviceCheck';
import { runWithNewCredential } from './passwords';
import { buildActor, getScopeName, writeSession } from './sessions';

type SecondFactorInput = Input<'verifySecondFactor'>;

interface SignIn extends Pick<
  Result<'verifySecondFactor'>,
  'actor' | 'scopeName'
> {
  session: Session;
}

/** Consumes the challenge. Returns null if the device is not authorised. */
function openSession(
  context: ServerContext,
  account: Account,
  input: SecondFactorInput,
  newCredential: Credential | null
): Promise<SignIn | null> {
  const { database } = context;
  return database.runTransaction(account.id, async (transaction) => {
    const [challenge, userSnapshot, workspaceSnapshot] = await Promise.all([
      transaction.get(database.getReference('challenges', input.challengeId)),
      transaction.get(database.getReference('users', account.userId)),
      database.getReference('workspaces', account.networkId).get(),
    ]);
    const user = requireRecord(userSnapshot);
    const workspace = requireRecord(workspaceSnapshot);
    requireOpenChallenge(context, user.disabled ? undefined : challenge.data());

    if (!(await isDeviceAuthorised(context, transaction, user, input))) {
      transaction.delete(challenge.ref);
      writeDeviceRequest(context, transaction, user, input);
      return null;
    }
    if (newCredential !== null) {
      transaction.update(database.getReference('accounts', account.id), {
        ...newCredential,
        passwordTemporary: false,
      });
    } else if (account.passwordTemporary) {
      // The challenge stays open for the call that carries `newPassword`.
      throw new Refusal(
        'passwordChangeRequired',
        'newPassword is required while the password is temporary'
      );
    }
    transaction.delete(challenge.ref);
    transaction.delete(database.getReference('signInAttempts', account.id));
    bindDeviceSecret(context, transaction, user, input);
    const actor = buildActor(user, input.deviceId);
    return {
      actor,
      session: writeSession(context, transaction, actor, workspace),
      scopeName: getScopeName(user, workspace),
    };
  });
}

async function completeSignIn(
  context: ServerContext,
  account: Account,
  input: SecondFactorInput
): Promise<SignIn | null> {
  const { newPassword } = input;
  if (!account.passwordTemporary || newPassword === null) {
    return openSession(context, account, input, null);
  }
  if (await context.credentials.verifyPassword(account, newPassword)) {
    throw createFieldRefusal('newPassword', 'passwordUnchanged');
  }
  return runWithNewCredential(context, account.id, newPassword, (credential) =>
    openSession(context, account, input, credential)
  );
}

export async function verifySecondFactor(
  context: ServerContext,
  input: SecondFactorInput
): Promise<Result<'verifySecondFactor'>> {
  const { database, credentials } = context;
  const { challengeId, code, deviceId } = input;
  const challenge = requireOpenChallenge(
    context,
    await database.getRecord('challenges', challengeId)
  );
  await runCountedAttempt(context, {
    accountId: challenge.accountId,
    deviceId,
    failureReason: 'wrongCode',
    checkSecret: async () => isCorrectCode(context, challenge, code),
  });
  const account = requireRecord(
    await database.getReference('accounts', challenge.accountId).get()
  );
  const signIn = await completeSignIn(context, account, input);
  if (signIn === null) {
    throw new Refusal(
      'deviceNotAuthorised',
      `deviceId ${deviceId} is not authorised for this member`,
      { deviceId }
    );
  }
  const { session, actor, scopeName } = signIn;
  const token = await credentials.createSessionToken(session);
  return { token, sessionId: session.id, actor, scopeName };
}
