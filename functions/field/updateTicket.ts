import type { Transaction } from 'firebase-admin/firestore';
import type { Input } from '../../domain/api';
import type { FieldAuditAction } from '../../domain/api/field';
import { getMonth } from '../../domain/calendar';
import {
  canChangeTicketStatus,
  countsAsResolved,
} from '../../domain/field/tickets';
import { MAX_TICKET_COMMENT_COUNT } from '../../domain/limits';
import type { KpiCredit, Session, Ticket } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { isInScope, pickScope } from '../../domain/scope';
import { assertSupervisor, requireInScope } from '../access';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { requireRecord } from '../services/database';
import { incrementKpi } from './kpis';

interface TicketUpdate {
  ticketId: string;
  action: FieldAuditAction;
  /** Returns null when the ticket already has the change. */
  getChanges(
    ticket: Ticket,
    transaction: Transaction
  ): Promise<Partial<Ticket> | null>;
}

function updateTicket(
  context: ServerContext,
  session: Session,
  { ticketId, action, getChanges }: TicketUpdate
): Promise<void> {
  const reference = context.database.getReference('tickets', ticketId);
  return context.database.runTransaction(ticketId, async (transaction) => {
    const ticket = requireInScope(session, await transaction.get(reference));
    const changes = await getChanges(ticket, transaction);
    if (changes === null) {
      return;
    }
    const updated = { ...ticket, ...changes };
    transaction.set(reference, updated);
    writeAuditEntry(context, transaction, {
      actor: session,
      action,
      target: ticket,
      details: {
        name: ticket.title,
        ticketStatus: updated.status,
        assigneeName: updated.assigneeName,
      },
    });
  });
}

async function buildAssigneeCredit(
  context: ServerContext,
  ticket: Ticket,
  timezone: string
): Promise<KpiCredit> {
  const assignee = requireRecord(
    await context.database.getReference('users', ticket.assigneeId).get()
  );
  return {
    ...pickScope(assignee),
    userId: assignee.id,
    month: getMonth(context.getNow(), timezone),
  };
}

export function setTicketStatus(
  context: ServerContext,
  session: Session,
  { ticketId, status }: Input<'setTicketStatus'>
): Promise<void> {
  return updateTicket(context, session, {
    ticketId,
    action: 'ticket.setStatus',
    async getChanges(ticket, transaction) {
      if (!canChangeTicketStatus(session, ticket)) {
        throw new Refusal(
          'forbidden',
          `User ${session.userId} cannot change ticket ${ticketId}`
        );
      }
      if (ticket.status === status) {
        return null;
      }
      const kpiCredit = countsAsResolved(ticket, status)
        ? (ticket.kpiCredit ??
          (await buildAssigneeCredit(context, ticket, session.timezone)))
        : null;
      incrementKpi(
        context.database,
        transaction,
        ticket.kpiCredit,
        'ticketsResolved',
        -1
      );
      incrementKpi(
        context.database,
        transaction,
        kpiCredit,
        'ticketsResolved',
        1
      );
      return { status, kpiCredit };
    },
  });
}

export function assignTicket(
  context: ServerContext,
  session: Session,
  { ticketId, assigneeId }: Input<'assignTicket'>
): Promise<void> {
  return updateTicket(context, session, {
    ticketId,
    action: 'ticket.assign',
    async getChanges(ticket, transaction) {
      assertSupervisor(session);
      const reference = context.database.getReference('users', assigneeId);
      const assignee = requireInScope(
        session,
        await transaction.get(reference)
      );
      if (
        assignee.disabled ||
        !isInScope({ ...assignee, userId: assigneeId }, ticket)
      ) {
        throw new Refusal(
          'assigneeOutOfScope',
          `assigneeId ${assigneeId} cannot read ticket ${ticketId}`
        );
      }
      return ticket.assigneeId === assigneeId
        ? null
        : { assigneeId, assigneeName: assignee.displayName };
    },
  });
}

export function commentOnTicket(
  context: ServerContext,
  session: Session,
  { ticketId, requestId, text }: Input<'commentOnTicket'>
): Promise<void> {
  return updateTicket(context, session, {
    ticketId,
    action: 'ticket.comment',
    async getChanges({ comments }) {
      if (
        comments.some(
          (comment) => comment.id === requestId && comment.text === text
        )
      ) {
        return null;
      }
      if (comments.length >= MAX_TICKET_COMMENT_COUNT) {
        throw new Refusal(
          'tooManyComments',
          `Ticket ${ticketId} has ${MAX_TICKET_COMMENT_COUNT} comments`
        );
      }
      const comment = {
        id: requestId,
        by: session.userId,
        byName: session.userName,
        text,
        at: context.getNow(),
      };
      return { comments: [...comments, comment] };
    },
  });
}
