import type { Input, Result } from '../../../domain/api';
import { buildPointOfSaleNameQuery } from '../../../domain/queries/administration';
import type { Actor, PointOfSale } from '../../../domain/records';
import { requireInScope } from '../../access';
import { writeAuditEntry } from '../../audit';
import type { ServerContext } from '../../context';
import { deriveId } from '../../services/hashing';
import { assertNameAvailable, buildNameFields } from './names';

export async function createPointOfSale(
  context: ServerContext,
  actor: Actor,
  { requestId, branchId, name }: Input<'createPointOfSale'>
): Promise<Result<'createPointOfSale'>> {
  const { database } = context;
  const id = deriveId('pointOfSale', actor.networkId, requestId);
  const reference = database.getReference('pointsOfSale', id);
  const queueKey = `pointsOfSale/${actor.networkId}`;
  await database.runTransaction(queueKey, async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      return;
    }
    const branch = requireInScope(
      actor,
      await transaction.get(database.getReference('branches', branchId))
    );
    const nameQuery = buildPointOfSaleNameQuery(actor, branchId, name);
    await assertNameAvailable(context, transaction, nameQuery, id);
    const pointOfSale: PointOfSale = {
      id,
      networkId: actor.networkId,
      branchId,
      posId: id,
      branchName: branch.name,
      ...buildNameFields(name),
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
