import type { Ticket, TicketStatus } from '../records';
import { isInScope, isSupervisor, type Principal } from '../scope';

export function canChangeTicketStatus(
  principal: Principal,
  ticket: Ticket
): boolean {
  return (
    isInScope(principal, ticket) &&
    (isSupervisor(principal) ||
      [ticket.assigneeId, ticket.createdBy].includes(principal.userId))
  );
}

/** Closing a resolved ticket keeps it resolved; closing any other abandons it. */
export function countsAsResolved(
  ticket: Ticket,
  newStatus: TicketStatus
): boolean {
  return (
    newStatus === 'resolved' ||
    (newStatus === 'closed' && ticket.kpiCredit !== null)
  );
}
