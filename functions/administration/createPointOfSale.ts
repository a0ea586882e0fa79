import type { Input, Result } from '../../domain/api';
import type { Actor, PointOfSale } from '../../domain/records';
import { buildSearchTerms } from '../../domain/search';
import { requireInScope } from '../access';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { deriveId } from '../services/hashing';

export async function createPointOfSale(
  context: ServerContext,
  actor: Actor,
  { requestId, branchId, name }: Input<'createPointOfSale'>
): Promise<Result<'createPointOfSale'>> {
  const { database } = context;
  const id = deriveId('pointOfSale', actor.networkId, requestId);
  const reference = database.getReference('pointsOfSale', id);
  await database.runTransaction(id, async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      return;
    }
    const branch = requireInScope(
      actor,
      await transaction.get(database.getReference('branches', branchId))
    );
    const pointOfSale: PointOfSale = {
      id,
      networkId: actor.networkId,
      branchId,
      posId: id,
      name,
      branchName: branch.name,
      searchTerms: buildSearchTerms([name]),
    };
    transaction.create(reference, pointOfSale);
    writeAuditEntry(context, transaction, {
      actor,
      action: 'pointOfSale.create',
      target: pointOfSale,
      details: { name, branchName: branch.name },
    });
  });
  return { posId: id };
}
