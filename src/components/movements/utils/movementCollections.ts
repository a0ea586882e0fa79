import type { CollectionName } from '../../../../domain/records';

/** What a decision on a movement can change. */
export const DECISION_COLLECTIONS: readonly CollectionName[] = [
  'movements',
  'affiliations',
  'transactions',
];
