import {
  buildBranchNameQuery,
  buildPointOfSaleNameQuery,
} from '../../../domain/queries/administration';
import type { Actor, User } from '../../../domain/records';
import type { RosterMember } from '../../../domain/roster/rosterSchemas';
import { foldText } from '../../../domain/search';
import type { ServerContext } from '../../context';
import { deriveId } from '../../services/hashing';
import { createBranch } from '../branches/createBranch';
import { createPointOfSale } from '../branches/createPointOfSale';

/**
 * Finds the member's branch and point of sale by name, or creates them. Request
 * ids derive from the names, so members that share one create it once.
 */
export async function ensureScope(
  context: ServerContext,
  actor: Actor,
  requestId: string,
  { role, branchName, posName }: RosterMember
): Promise<Pick<User, 'branchId' | 'posId'>> {
  const { database } = context;
  if (role === 'networkAdmin' || branchName === null) {
    return { branchId: null, posId: null };
  }
  const [branch] = await database.listRecords(
    buildBranchNameQuery(actor, branchName)
  );
  const newBranch = {
    requestId: deriveId(requestId, foldText(branchName)),
    name: branchName,
  };
  const branchId =
    branch?.id ?? (await createBranch(context, actor, newBranch)).branchId;
  if (role === 'branchManager' || posName === null) {
    return { branchId, posId: null };
  }
  const [pointOfSale] = await database.listRecords(
    buildPointOfSaleNameQuery(actor, branchId, posName)
  );
  const newPointOfSale = {
    requestId: deriveId(requestId, branchId, foldText(posName)),
    branchId,
    name: posName,
  };
  const { posId } =
    pointOfSale ?? (await createPointOfSale(context, actor, newPointOfSale));
  return { branchId, posId };
}
