import type { Input } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import { requireInScope } from '../../access';
import { writeAuditEntry } from '../../audit';
import type { ServerContext } from '../../context';
import { getDeviceRecordId } from '../../signIn/identifiers';

export function dismissDeviceRequest(
  context: ServerContext,
  actor: Actor,
  { userId, deviceId }: Input<'dismissDeviceRequest'>
): Promise<void> {
  const { database } = context;
  const id = getDeviceRecordId(userId, deviceId);
  const reference = database.getReference('deviceRequests', id);
  return database.runTransaction(id, async (transaction) => {
    requireInScope(
      actor,
      await transaction.get(database.getReference('users', userId))
    );
    const request = (await transaction.get(reference)).data();
    if (request === undefined) {
      return;
    }
    transaction.delete(reference);
    // Otherwise authorising this ID later would bind the dismissed secret.
    transaction.update(database.getReference('deviceSecrets', id), {
      requestedSecretHash: null,
    });
    writeAuditEntry(context, transaction, {
      actor,
      action: 'device.dismiss',
      target: request,
      details: { name: request.userName, deviceId },
    });
  });
}
