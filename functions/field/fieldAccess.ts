import { isWithinWorkingHours } from '../../domain/field/workingSlots';
import type { Session } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import type { ServerContext } from '../context';

export async function assertFieldEnabled(
  { database }: ServerContext,
  { networkId }: Session
): Promise<void> {
  if (!(await database.getRecord('workspaces', networkId))?.fieldEnabled) {
    throw new Refusal(
      'fieldDisabled',
      `fieldEnabled is false for workspace ${networkId}`
    );
  }
}

export async function isWorkingNow(
  context: ServerContext,
  { userId, timezone }: Session
): Promise<boolean> {
  const user = await context.database.getRecord('users', userId);
  return isWithinWorkingHours(
    user?.workingHours ?? [],
    context.getNow(),
    timezone
  );
}

/** The app calls this before it reads a position, since a phone's clock can be wrong. */
export async function confirmWorkingHours(
  context: ServerContext,
  session: Session
): Promise<void> {
  if (!(await isWorkingNow(context, session))) {
    throw new Refusal(
      'outsideWorkingHours',
      `${context.getNow().toISOString()} is outside the workingHours of user ${session.userId}`
    );
  }
}
