import type { AuditCollections } from './audit';
import type { LedgerCollections } from './ledger';
import type { MovementCollections } from './movements';
import type { NetworkCollections } from './network';
import type { SignInCollections } from './signIn';

export * from './audit';
export * from './ledger';
export * from './movements';
export * from './network';
export * from './signIn';

/** The record type of each Firestore collection. */
export interface Collections
  extends
    AuditCollections,
    LedgerCollections,
    MovementCollections,
    NetworkCollections,
    SignInCollections {}

export type CollectionName = keyof Collections;
