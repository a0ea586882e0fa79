import type { Transaction } from 'firebase-admin/firestore';
import { buildDependantsQuery } from '../../../domain/queries/administration';
import { buildActiveMembersQuery } from '../../../domain/queries/members';
import type {
  Actor,
  Affiliation,
  AuthorisedDevice,
  DeviceRequest,
  User,
} from '../../../domain/records';
import { Refusal } from '../../../domain/refusal';
import { pickScope } from '../../../domain/scope';
import { requireInScope } from '../../access';
import { writeAuditEntry, type AuditEvent } from '../../audit';
import type { ServerContext } from '../../context';

/** What to audit, or null when nothing changed. */
type MemberChange = Pick<AuditEvent, 'action' | 'details'> | null;

/** Runs `update` on a member of the actor's network, and audits what it returns. */
export function runMemberTransaction(
  context: ServerContext,
  actor: Actor,
  userId: string,
  update: (transaction: Transaction, user: User) => Promise<MemberChange>
): Promise<void> {
  const reference = context.database.getReference('users', userId);
  return context.database.runTransaction(userId, async (transaction) => {
    const user = requireInScope(actor, await transaction.get(reference));
    const change = await update(transaction, user);
    if (change !== null) {
      writeAuditEntry(context, transaction, {
        actor,
        action: change.action,
        target: user,
        details: { name: user.displayName, ...change.details },
      });
    }
  });
}

/** Reading the others in the transaction makes two concurrent demotions conflict. */
export async function assertNotLastAdministrator(
  { database }: ServerContext,
  transaction: Transaction,
  actor: Actor,
  user: User
): Promise<void> {
  if (user.role !== 'networkAdmin') {
    return;
  }
  const administrators = await database.listRecords(
    buildActiveMembersQuery(actor, 'networkAdmin', ''),
    transaction
  );
  if (administrators.every(({ id }) => id === user.id)) {
    throw new Refusal(
      'lastAdministrator',
      `User ${user.id} is the only active networkAdmin`
    );
  }
}

/** The records that copy a member's name or scope. */
interface MemberDependants {
  affiliations: Affiliation[];
  authorisedDevices: AuthorisedDevice[];
  deviceRequests: DeviceRequest[];
}

export async function readMemberDependants(
  { database }: ServerContext,
  transaction: Transaction,
  user: User
): Promise<MemberDependants> {
  const [affiliations, authorisedDevices, deviceRequests] = await Promise.all([
    database.listRecords(
      buildDependantsQuery('affiliations', 'userId', user),
      transaction
    ),
    database.listRecords(
      buildDependantsQuery('authorisedDevices', 'userId', user),
      transaction
    ),
    database.listRecords(
      buildDependantsQuery('deviceRequests', 'userId', user),
      transaction
    ),
  ]);
  return { affiliations, authorisedDevices, deviceRequests };
}

/** Stores `user`, and copies their name and scope to their devices. */
export function writeMember(
  { database }: ServerContext,
  transaction: Transaction,
  user: User,
  dependants: MemberDependants
): void {
  transaction.set(database.getReference('users', user.id), user);
  const copy = { ...pickScope(user), userName: user.displayName };
  for (const collection of ['authorisedDevices', 'deviceRequests'] as const) {
    for (const { id } of dependants[collection]) {
      transaction.update(database.getReference(collection, id), copy);
    }
  }
}
