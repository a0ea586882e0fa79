import type { Input } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import { requireInScope } from '../../access';
import { writeAuditEntry } from '../../audit';
import type { ServerContext } from '../../context';
import { getDeviceRecordId } from '../../signIn/identifiers';
import { readMemberAccess, revokeAccess } from '../../signIn/sessions';

/** Ends the member's sessions on this device, and leaves their others. */
export function revokeDevice(
  context: ServerContext,
  actor: Actor,
  { userId, deviceId }: Input<'revokeDevice'>
): Promise<void> {
  const id = getDeviceRecordId(userId, deviceId);
  const reference = context.database.getReference('authorisedDevices', id);
  return context.database.runTransaction(id, async (transaction) => {
    const device = requireInScope(actor, await transaction.get(reference));
    if (device.revoked) {
      return;
    }
    const access = await readMemberAccess(context, transaction, userId);
    revokeAccess(context, transaction, {
      ...access,
      sessions: access.sessions.filter(
        (session) => getDeviceRecordId(userId, session.deviceId) === id
      ),
    });
    transaction.update(reference, { revoked: true });
    writeAuditEntry(context, transaction, {
      actor,
      action: 'device.revoke',
      target: device,
      details: { name: device.userName, deviceId, label: device.label },
    });
  });
}
