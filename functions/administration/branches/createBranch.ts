import type { Input, Result } from '../../../domain/api';
import { buildBranchNameQuery } from '../../../domain/queries/administration';
import type { Actor, Branch } from '../../../domain/records';
import { writeAuditEntry } from '../../audit';
import type { ServerContext } from '../../context';
import { deriveId } from '../../services/hashing';
import { assertNameAvailable, buildNameFields } from './names';

export async function createBranch(
  context: ServerContext,
  actor: Actor,
  { requestId, name }: Input<'createBranch'>
): Promise<Result<'createBranch'>> {
  const id = deriveId('branch', actor.networkId, requestId);
  const reference = context.database.getReference('branches', id);
  const queueKey = `branches/${actor.networkId}`;
  await context.database.runTransaction(queueKey, async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      return;
    }
    const nameQuery = buildBranchNameQuery(actor, name);
    await assertNameAvailable(context, transaction, nameQuery, id);
    const branch: Branch = {
      id,
      networkId: actor.networkId,
      branchId: id,
      posId: null,
      ...buildNameFields(name),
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
