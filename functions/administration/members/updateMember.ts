import { maskContact } from '../../../domain/administration/contact';
import type { Input } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import { buildSearchTerms } from '../../../domain/search';
import type { ServerContext } from '../../context';
import { requireRecord } from '../../services/database';
import { getAccountId } from '../../signIn/identifiers';
import { readMemberAccess, revokeAccess } from '../../signIn/sessions';
import { renameAffiliations } from '../affiliations/affiliationRecords';
import { describeChanges } from '../describeChanges';
import {
  readMemberDependants,
  runMemberTransaction,
  writeMember,
} from './memberRecords';

export function updateMember(
  context: ServerContext,
  actor: Actor,
  { userId, displayName, contact }: Input<'updateMember'>
): Promise<void> {
  return runMemberTransaction(
    context,
    actor,
    userId,
    async (transaction, user) => {
      const accountReference = context.database.getReference(
        'accounts',
        getAccountId(user.networkId, user.login)
      );
      const [accountSnapshot, dependants, access] = await Promise.all([
        transaction.get(accountReference),
        readMemberDependants(context, transaction, user),
        readMemberAccess(context, transaction, userId),
      ]);
      const storedAddress = requireRecord(accountSnapshot).contact.address;
      const hasNewContact =
        contact !== null && contact.address !== storedAddress;
      const nameChange = describeChanges(
        { name: user.displayName },
        { name: displayName }
      );
      if (nameChange === null && !hasNewContact) {
        return null;
      }

      const contactMasked = contact ? maskContact(contact) : user.contactMasked;
      const searchTerms = buildSearchTerms([displayName, user.login]);
      const updated = { ...user, displayName, contactMasked, searchTerms };
      writeMember(context, transaction, updated, dependants);
      if (nameChange !== null) {
        renameAffiliations(context, transaction, dependants.affiliations, {
          userName: displayName,
        });
      }
      if (hasNewContact) {
        transaction.update(accountReference, { contact });
        // A code that went to the previous address must not open a session.
        revokeAccess(context, transaction, { ...access, sessions: [] });
      }
      const contactChange = hasNewContact && {
        contactMasked,
        contactMaskedBefore: user.contactMasked,
      };
      return {
        action: 'member.update',
        details: { ...nameChange, ...contactChange },
      };
    }
  );
}
