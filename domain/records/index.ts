import type { AuditCollections } from './audit';
import type { FieldCollections } from './field';
import type { LedgerCollections } from './ledger';
import type { MovementCollections } from './movements';
import type { NetworkCollections } from './network';
import type { ReportCollections } from './reports';
import type { SignInCollections } from './signIn';
import type { TransactionCollections } from './transactions';

export * from './audit';
export * from './field';
export * from './ledger';
export * from './movements';
export * from './network';
export * from './reports';
export * from './signIn';
export * from './transactions';

/** The record type of each Firestore collection. */
export interface Collections
  extends
    AuditCollections,
    LedgerCollections,
    MovementCollections,
    NetworkCollections,
    FieldCollections,
    ReportCollections,
    SignInCollections,
    TransactionCollections {}

export type CollectionName = keyof Collections;
