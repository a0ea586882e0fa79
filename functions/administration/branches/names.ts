import type { Transaction } from 'firebase-admin/firestore';
import { toExactNameTerm } from '../../../domain/queries/administration';
import type { QuerySpec } from '../../../domain/queries/querySpec';
import type { Branch } from '../../../domain/records';
import { buildSearchTerms } from '../../../domain/search';
import { createFieldRefusal } from '../../../domain/validation';
import type { ServerContext } from '../../context';

export function buildNameFields(
  name: string
): Pick<Branch, 'name' | 'searchTerms'> {
  return {
    name,
    searchTerms: [...buildSearchTerms([name]), toExactNameTerm(name)],
  };
}

/** Refuses when `nameQuery` matches a record other than `ownId`. */
export async function assertNameAvailable<
  Name extends 'branches' | 'pointsOfSale',
>(
  { database }: ServerContext,
  transaction: Transaction,
  nameQuery: QuerySpec<Name>,
  ownId: string
): Promise<void> {
  const matches = await database.listRecords(nameQuery, transaction);
  if (matches.some(({ id }) => id !== ownId)) {
    throw createFieldRefusal('name', 'alreadyUsed');
  }
}
