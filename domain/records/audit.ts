import type { AuditAction } from '../api';
import type { Scope } from '../scope';

/** Never holds a position or a full contact. */
export type AuditDetails = Record<string, string | number | boolean | null>;

export interface AuditEntry extends Scope {
  id: string;
  actorId: string;
  actorName: string;
  deviceId: string;
  action: AuditAction;
  targetType: string;
  targetId: string;
  details: AuditDetails;
  at: Date;
}

export interface AuditCollections {
  auditEntries: AuditEntry;
}
