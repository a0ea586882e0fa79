import { writeAuditEntry, type AuditEvent } from '../../audit';
import type { ServerContext } from '../../context';
import type { Ledger } from '../../ledger/Ledger';

interface AffiliationEvent extends Pick<
  AuditEvent,
  'actor' | 'action' | 'details'
> {
  /** Set when the entry is about one SIM. */
  simId?: string;
}

/** Writes an audit entry that names the affiliation's agent and operator. */
export function auditAffiliation(
  context: ServerContext,
  { affiliation, transaction }: Ledger,
  { simId, details, ...event }: AffiliationEvent
): void {
  const sim = affiliation.sims[simId ?? ''];
  writeAuditEntry(context, transaction, {
    ...event,
    target: { ...affiliation, id: simId ?? affiliation.id },
    details: {
      name: affiliation.userName,
      operatorName: affiliation.operatorName,
      ...(sim && { msisdnMasked: sim.msisdnMasked }),
      ...details,
    },
  });
}
