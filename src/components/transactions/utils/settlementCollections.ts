import type { CollectionName } from '../../../../domain/records';

/** What settling an anomaly can change. */
export const SETTLEMENT_COLLECTIONS: readonly CollectionName[] = [
  'transactions',
  'searchableTransactions',
  'movements',
];
