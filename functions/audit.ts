import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { AuditAction } from '../domain/api';
import type { Actor, AuditDetails } from '../domain/records';
import { pickScope, type Scope } from '../domain/scope';
import type { ServerContext } from './context';
import { deriveId } from './services/hashing';

export interface AuditEvent {
  actor: Pick<Actor, 'userId' | 'userName' | 'deviceId'>;
  action: AuditAction;
  /** The entry takes its scope from the record that it is about. */
  target: Scope & { id: string };
  details?: AuditDetails;
  at?: Date;
  /** Entries with the same action, target and key are stored once. */
  idempotencyKey?: string;
}

/** Adds the entry to `transaction`, so it commits with the change it records. */
export function writeAuditEntry(
  context: ServerContext,
  transaction: Transaction,
  { actor, action, target, details, at, idempotencyKey }: AuditEvent
): void {
  const id = deriveId(action, target.id, idempotencyKey ?? randomUUID());
  transaction.set(context.database.getReference('auditEntries', id), {
    ...pickScope(target),
    id,
    actorId: actor.userId,
    actorName: actor.userName,
    deviceId: actor.deviceId,
    action,
    targetType: action.slice(0, action.indexOf('.')),
    targetId: target.id,
    details: details ?? {},
    at: at ?? context.getNow(),
  });
}
