import type { Input } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import { Refusal } from '../../../domain/refusal';
import type { ServerContext } from '../../context';
import { readMemberAccess, revokeAccess } from '../../signIn/sessions';
import {
  readAffiliationMove,
  writeAffiliationMove,
} from '../affiliations/moveAffiliation';
import { describeChanges } from '../describeChanges';
import {
  assertNotLastAdministrator,
  readMemberDependants,
  runMemberTransaction,
  writeMember,
} from './memberRecords';
import { resolveMemberScope } from './memberScope';

/** Changes role or scope. An agent's affiliations move with them. */
export function assignMember(
  context: ServerContext,
  actor: Actor,
  input: Input<'assignMember'>
): Promise<void> {
  const { userId, role } = input;
  return runMemberTransaction(
    context,
    actor,
    userId,
    async (transaction, user) => {
      const scope = await resolveMemberScope(
        context,
        transaction,
        actor,
        input
      );
      const { branchId, branchName, posId, posName } = scope;
      if (describeChanges(user, { role, branchId, posId }) === null) {
        return null;
      }
      await assertNotLastAdministrator(context, transaction, actor, user);
      const [dependants, access] = await Promise.all([
        readMemberDependants(context, transaction, user),
        readMemberAccess(context, transaction, userId),
      ]);
      const openAffiliations = dependants.affiliations.filter(
        ({ closed }) => !closed
      );
      if (role !== 'agent' && openAffiliations.length > 0) {
        throw new Refusal(
          'memberHasAffiliations',
          `User ${userId} has open affiliations, so role must stay agent`
        );
      }
      const moves = [];
      for (const affiliation of openAffiliations) {
        moves.push(
          await readAffiliationMove(context, transaction, affiliation)
        );
      }

      const updated = { ...user, ...scope, role };
      writeMember(context, transaction, updated, dependants);
      revokeAccess(context, transaction, access);
      for (const move of moves) {
        writeAffiliationMove(context, actor, move, updated);
      }
      return {
        action: 'member.assign',
        details: { ...describeChanges(user, { role, branchName, posName }) },
      };
    }
  );
}
