import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';
import type { Input, Result } from '../../domain/api';
import { Refusal } from '../../domain/refusal';
import type { ServerContext } from '../context';
import { getWorkspaceId } from './identifiers';

function packTimezone(timezone: string): string {
  const zone = moment.tz.zone(timezone);
  if (zone === null) {
    throw new RangeError(`Unknown workspace timezone "${timezone}"`);
  }
  return moment.tz.pack(zone);
}

export async function resolveWorkspace(
  { database }: ServerContext,
  { code }: Input<'resolveWorkspace'>
): Promise<Result<'resolveWorkspace'>> {
  const workspace = await database.getRecord(
    'workspaces',
    getWorkspaceId(code)
  );
  if (workspace === undefined) {
    throw new Refusal('workspaceNotFound', 'No workspace has this code');
  }
  const { id, name, timezone, fieldEnabled } = workspace;
  const packedTimezone = packTimezone(timezone);
  return { id, name, timezone, fieldEnabled, packedTimezone };
}
