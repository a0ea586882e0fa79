import type { Input, Result } from '../../domain/api';
import type { Actor, Branch } from '../../domain/records';
import { buildSearchTerms } from '../../domain/search';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { deriveId } from '../services/hashing';

export async function createBranch(
  context: ServerContext,
  actor: Actor,
  { requestId, name }: Input<'createBranch'>
): Promise<Result<'createBranch'>> {
  const id = deriveId('branch', actor.networkId, requestId);
  const reference = context.database.getReference('branches', id);
  await context.database.runTransaction(id, async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      return;
    }
    const branch: Branch = {
      id,
      networkId: actor.networkId,
      branchId: id,
      posId: null,
      name,
      searchTerms: buildSearchTerms([name]),
    };
    transaction.create(reference, branch);
    writeAuditEntry(context, transaction, {
      actor,
      action: 'branch.create',
      target: branch,
      details: { name },
    });
  });
  return { branchId: id };
}
