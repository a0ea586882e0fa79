import { maskContact } from '../../../domain/administration/contact';
import type { Input, Result } from '../../../domain/api';
import type { Actor, User } from '../../../domain/records';
import { buildSearchTerms } from '../../../domain/search';
import { createFieldRefusal } from '../../../domain/validation';
import { writeAuditEntry } from '../../audit';
import type { ServerContext } from '../../context';
import { deriveId } from '../../services/hashing';
import { getAccountId } from '../../signIn/identifiers';
import { runWithNewCredential } from '../../signIn/passwords';
import { resolveMemberScope } from './memberScope';

export function getNewMemberId(
  { networkId }: Actor,
  requestId: string
): string {
  return deriveId('user', networkId, requestId);
}

export async function createMember(
  context: ServerContext,
  actor: Actor,
  input: Input<'createMember'>
): Promise<Result<'createMember'>> {
  const { database } = context;
  const { networkId } = actor;
  const { login, displayName, role, contact, password } = input;
  const userId = getNewMemberId(actor, input.requestId);
  const accountId = getAccountId(networkId, login);
  const userReference = database.getReference('users', userId);
  const accountReference = database.getReference('accounts', accountId);

  await runWithNewCredential(context, accountId, password, (credential) =>
    database.runTransaction(accountId, async (transaction) => {
      const [existingUser, existingAccount, scope] = await Promise.all([
        transaction.get(userReference),
        transaction.get(accountReference),
        resolveMemberScope(context, transaction, actor, input),
      ]);
      if (existingUser.exists) {
        return;
      }
      if (existingAccount.exists) {
        throw createFieldRefusal('login', 'alreadyUsed');
      }
      const user: User = {
        ...scope,
        id: userId,
        networkId,
        workspaceId: networkId,
        login,
        displayName,
        role,
        workingHours: input.workingHours,
        contactMasked: maskContact(contact),
        disabled: false,
        searchTerms: buildSearchTerms([displayName, login]),
      };
      transaction.create(userReference, user);
      transaction.create(accountReference, {
        ...credential,
        id: accountId,
        networkId,
        userId,
        contact,
        passwordTemporary: true,
      });
      writeAuditEntry(context, transaction, {
        actor,
        action: 'member.create',
        target: user,
        details: {
          name: displayName,
          login,
          role,
          branchName: scope.branchName,
          posName: scope.posName,
        },
      });
    })
  );
  return { userId };
}
