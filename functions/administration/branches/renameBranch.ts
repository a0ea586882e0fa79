import type { Input } from '../../../domain/api';
import {
  buildBranchNameQuery,
  buildDependantsQuery,
} from '../../../domain/queries/administration';
import type { Actor } from '../../../domain/records';
import { requireInScope } from '../../access';
import { writeAuditEntry } from '../../audit';
import type { ServerContext } from '../../context';
import { describeChanges } from '../describeChanges';
import { assertNameAvailable, buildNameFields } from './names';

export function renameBranch(
  context: ServerContext,
  actor: Actor,
  { branchId, name }: Input<'renameBranch'>
): Promise<void> {
  const { database } = context;
  const reference = database.getReference('branches', branchId);
  return database.runTransaction(branchId, async (transaction) => {
    const branch = requireInScope(actor, await transaction.get(reference));
    const details = describeChanges(branch, { name });
    if (details === null) {
      return;
    }
    await assertNameAvailable(
      context,
      transaction,
      buildBranchNameQuery(actor, name),
      branchId
    );
    const [pointsOfSale, users] = await Promise.all([
      database.listRecords(
        buildDependantsQuery('pointsOfSale', 'branchId', branch),
        transaction
      ),
      database.listRecords(
        buildDependantsQuery('users', 'branchId', branch),
        transaction
      ),
    ]);
    const copy = { branchName: name };
    transaction.update(reference, buildNameFields(name));
    for (const { id } of pointsOfSale) {
      transaction.update(database.getReference('pointsOfSale', id), copy);
    }
    for (const { id } of users) {
      transaction.update(database.getReference('users', id), copy);
    }
    writeAuditEntry(context, transaction, {
      actor,
      action: 'branch.rename',
      target: branch,
      details,
    });
  });
}
