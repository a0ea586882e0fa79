import type { Input, Result } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import type { ServerContext } from '../../context';
import { planRosterMember } from './planRosterMember';
import { getPlanStatus, settleOutcome } from './rosterOutcome';

export async function previewRoster(
  context: ServerContext,
  actor: Actor,
  { members }: Input<'previewRoster'>
): Promise<Result<'previewRoster'>> {
  const outcomes = await Promise.all(
    members.map((member) =>
      settleOutcome(
        planRosterMember(context, actor, member).then(getPlanStatus)
      )
    )
  );
  return { outcomes };
}
