import type { Input, Result } from '../../domain/api';
import type { Session, Ticket } from '../../domain/records';
import { pickScope } from '../../domain/scope';
import { requireInScope } from '../access';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { deriveId } from '../services/hashing';
import { isWorkingNow } from './fieldAccess';
import { buildStoredPosition } from './storedPosition';

/** Outside working hours the ticket is saved and its position is dropped. */
export async function createTicket(
  context: ServerContext,
  session: Session,
  { requestId, posId, title, description, position }: Input<'createTicket'>
): Promise<Result<'createTicket'>> {
  const { database } = context;
  const { userId, userName } = session;
  // A draft that is rewritten after a lost response is another ticket.
  const id = deriveId('ticket', userId, requestId, posId, title, description);
  const allowedPosition =
    position && (await isWorkingNow(context, session)) ? position : null;

  const saved = await database.runTransaction(id, async (transaction) => {
    const [existing, posSnapshot] = await Promise.all([
      transaction.get(database.getReference('tickets', id)),
      transaction.get(database.getReference('pointsOfSale', posId)),
    ]);
    const existingTicket = existing.data();
    if (existingTicket !== undefined) {
      return existingTicket;
    }
    const pointOfSale = requireInScope(session, posSnapshot);
    const now = context.getNow();
    const storedPosition =
      allowedPosition &&
      buildStoredPosition(id, pointOfSale, allowedPosition, now);
    const ticket: Ticket = {
      ...pickScope(pointOfSale),
      id,
      title,
      description,
      posName: pointOfSale.name,
      assigneeId: userId,
      assigneeName: userName,
      status: 'open',
      comments: [],
      positionExpiresAt: storedPosition?.expiresAt ?? null,
      kpiCredit: null,
      createdBy: userId,
      createdByName: userName,
      createdAt: now,
    };
    transaction.create(existing.ref, ticket);
    if (storedPosition !== null) {
      transaction.create(
        database.getReference('ticketPositions', id),
        storedPosition
      );
    }
    writeAuditEntry(context, transaction, {
      actor: session,
      action: 'ticket.create',
      target: ticket,
      details: { name: title },
    });
    return ticket;
  });
  return { ticketId: id, hasPosition: saved.positionExpiresAt !== null };
}
