import type { Input } from '../../domain/api';
import type { Actor } from '../../domain/records';
import { pickScope } from '../../domain/scope';
import { assertAdministrator, requireInScope } from '../access';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';

export async function setKpiTargets(
  context: ServerContext,
  actor: Actor,
  { userId, targets }: Input<'setKpiTargets'>
): Promise<void> {
  assertAdministrator(actor);
  const { database } = context;
  const id = userId ?? actor.networkId;
  await database.runTransaction(id, async (transaction) => {
    const user =
      userId &&
      requireInScope(
        actor,
        await transaction.get(database.getReference('users', id))
      );
    transaction.update(
      database.getReference(user ? 'users' : 'workspaces', id),
      { kpiTargets: targets }
    );
    writeAuditEntry(context, transaction, {
      actor,
      action: 'kpiTargets.set',
      target: { ...pickScope(user || actor), id },
      details: { ...targets, name: user && user.displayName },
    });
  });
}
