import type { Input } from '../../../domain/api';
import {
  buildDependantsQuery,
  buildPointOfSaleNameQuery,
} from '../../../domain/queries/administration';
import type { Actor } from '../../../domain/records';
import { requireInScope } from '../../access';
import { writeAuditEntry } from '../../audit';
import type { ServerContext } from '../../context';
import { renameAffiliations } from '../affiliations/affiliationRecords';
import { describeChanges } from '../describeChanges';
import { assertNameAvailable, buildNameFields } from './names';

export function renamePointOfSale(
  context: ServerContext,
  actor: Actor,
  { posId, name }: Input<'renamePointOfSale'>
): Promise<void> {
  const { database } = context;
  const reference = database.getReference('pointsOfSale', posId);
  return database.runTransaction(posId, async (transaction) => {
    const pointOfSale = requireInScope(actor, await transaction.get(reference));
    const details = describeChanges(pointOfSale, { name });
    if (details === null) {
      return;
    }
    await assertNameAvailable(
      context,
      transaction,
      buildPointOfSaleNameQuery(actor, pointOfSale.branchId, name),
      posId
    );
    const [affiliations, users] = await Promise.all([
      database.listRecords(
        buildDependantsQuery('affiliations', 'posId', pointOfSale),
        transaction
      ),
      database.listRecords(
        buildDependantsQuery('users', 'posId', pointOfSale),
        transaction
      ),
    ]);
    transaction.update(reference, buildNameFields(name));
    for (const { id } of users) {
      transaction.update(database.getReference('users', id), { posName: name });
    }
    renameAffiliations(context, transaction, affiliations, { posName: name });
    writeAuditEntry(context, transaction, {
      actor,
      action: 'pointOfSale.rename',
      target: pointOfSale,
      details,
    });
  });
}
