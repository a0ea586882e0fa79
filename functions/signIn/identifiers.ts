import { deriveId } from '../services/hashing';

// `code` and `login` arrive trimmed and lowercased by their schemas.

export function getWorkspaceId(code: string): string {
  return deriveId('workspace', code);
}

export function getAccountId(networkId: string, login: string): string {
  return deriveId('account', networkId, login);
}

/** Ignores letter case and separators, since a device ID is read out loud. */
export function getDeviceRecordId(userId: string, deviceId: string): string {
  const characters = deviceId.toUpperCase().replace(/[^A-Z0-9]/g, '');
  return deriveId('device', userId, characters);
}
