import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../domain/records';
import { pickScope } from '../../domain/scope';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { areDigestsEqual, hashText } from '../services/hashing';
import { getDeviceRecordId } from './identifiers';
import { buildActor } from './sessions';

interface PresentedDevice {
  deviceId: string;
  deviceSecret: string;
  deviceLabel: string;
}

export async function isDeviceAuthorised(
  { database }: ServerContext,
  transaction: Transaction,
  user: User,
  { deviceId, deviceSecret }: PresentedDevice
): Promise<boolean> {
  const id = getDeviceRecordId(user.id, deviceId);
  const [deviceSnapshot, secretSnapshot] = await Promise.all([
    transaction.get(database.getReference('authorisedDevices', id)),
    transaction.get(database.getReference('deviceSecrets', id)),
  ]);
  const boundHash = secretSnapshot.data()?.secretHash ?? null;
  return (
    deviceSnapshot.data()?.revoked === false &&
    (boundHash === null || areDigestsEqual(boundHash, hashText(deviceSecret)))
  );
}

export function bindDeviceSecret(
  { database }: ServerContext,
  transaction: Transaction,
  user: User,
  { deviceId, deviceSecret }: PresentedDevice
): void {
  const id = getDeviceRecordId(user.id, deviceId);
  transaction.set(
    database.getReference('deviceSecrets', id),
    { secretHash: hashText(deviceSecret) },
    { merge: true }
  );
}

/** Leaves a request for the administrator, and audits the refusal. */
export function writeDeviceRequest(
  context: ServerContext,
  transaction: Transaction,
  user: User,
  { deviceId, deviceSecret, deviceLabel }: PresentedDevice
): void {
  const { database } = context;
  const id = getDeviceRecordId(user.id, deviceId);
  const request = {
    ...pickScope(user),
    id,
    userId: user.id,
    userName: user.displayName,
    deviceId,
    label: deviceLabel,
    requestedAt: context.getNow(),
  };
  transaction.set(database.getReference('deviceRequests', id), request);
  transaction.set(
    database.getReference('deviceSecrets', id),
    { requestedSecretHash: hashText(deviceSecret) },
    { merge: true }
  );
  writeAuditEntry(context, transaction, {
    actor: buildActor(user, deviceId),
    action: 'device.refuse',
    target: request,
  });
}
