import type { Input } from '../../../domain/api';
import type { Actor, AuthorisedDevice } from '../../../domain/records';
import { pickScope } from '../../../domain/scope';
import { requireInScope } from '../../access';
import { writeAuditEntry } from '../../audit';
import type { ServerContext } from '../../context';
import { getDeviceRecordId } from '../../signIn/identifiers';

/** Binds the secret of a waiting request; without one, first use binds it. */
export function authoriseDevice(
  context: ServerContext,
  actor: Actor,
  { userId, deviceId, label }: Input<'authoriseDevice'>
): Promise<void> {
  const { database } = context;
  const id = getDeviceRecordId(userId, deviceId);
  return database.runTransaction(id, async (transaction) => {
    const [userSnapshot, existing, request, secret] = await Promise.all([
      transaction.get(database.getReference('users', userId)),
      transaction.get(database.getReference('authorisedDevices', id)),
      transaction.get(database.getReference('deviceRequests', id)),
      transaction.get(database.getReference('deviceSecrets', id)),
    ]);
    const user = requireInScope(actor, userSnapshot);
    if (existing.data()?.revoked === false && !request.exists) {
      return;
    }
    const device: AuthorisedDevice = {
      ...pickScope(user),
      id,
      userId,
      userName: user.displayName,
      deviceId,
      label,
      authorisedAt: context.getNow(),
      revoked: false,
    };
    transaction.set(existing.ref, device);
    transaction.set(secret.ref, {
      id,
      secretHash: secret.data()?.requestedSecretHash ?? null,
      requestedSecretHash: null,
    });
    transaction.delete(request.ref);
    writeAuditEntry(context, transaction, {
      actor,
      action: 'device.authorise',
      target: device,
      details: { name: user.displayName, deviceId, label },
    });
  });
}
