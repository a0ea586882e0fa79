import type { Transaction } from 'firebase-admin/firestore';
import type { Actor, User } from '../../../domain/records';
import { createFieldRefusal } from '../../../domain/validation';
import { requireInScope } from '../../access';
import type { ServerContext } from '../../context';

export type MemberScope = Pick<
  User,
  'branchId' | 'branchName' | 'posId' | 'posName'
>;

/** An agent has a point of sale, a manager a branch, an administrator neither. */
export async function resolveMemberScope(
  { database }: ServerContext,
  transaction: Transaction,
  actor: Actor,
  { role, branchId, posId }: Pick<User, 'role' | 'branchId' | 'posId'>
): Promise<MemberScope> {
  if (role === 'networkAdmin') {
    return { branchId: null, branchName: null, posId: null, posName: null };
  }
  if (role === 'branchManager') {
    if (branchId === null) {
      throw createFieldRefusal('branchId', 'required');
    }
    const reference = database.getReference('branches', branchId);
    const branch = requireInScope(actor, await transaction.get(reference));
    return { branchId, branchName: branch.name, posId: null, posName: null };
  }
  if (posId === null) {
    throw createFieldRefusal('posId', 'required');
  }
  const reference = database.getReference('pointsOfSale', posId);
  const pointOfSale = requireInScope(actor, await transaction.get(reference));
  return {
    branchId: pointOfSale.branchId,
    branchName: pointOfSale.branchName,
    posId,
    posName: pointOfSale.name,
  };
}
