import type { UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS, type TimeRange } from '../../../../domain/calendar';
import {
  findCurrentOrNextSlot,
  hasStarted,
} from '../../../../domain/field/workingSlots';
import type { User } from '../../../../domain/records';
import { useNow, useRecord, useSession } from '../../../hooks';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

interface WorkingSlotState {
  userQuery: UseQueryResult<User>;
  /** The current slot, or else the next one. */
  slot: TimeRange | undefined;
  isWorking: boolean;
}

/** Goes by the phone's clock, for display. The server decides by its own. */
export function useWorkingSlot(): WorkingSlotState {
  const { actor, workspace } = useSession();
  const userQuery = useRecord('users', actor.userId);
  const now = useNow(CLOCK_INTERVAL_MS);
  const slot = findCurrentOrNextSlot(
    userQuery.data?.workingHours ?? [],
    now,
    workspace.timezone
  );
  return { userQuery, slot, isWorking: hasStarted(slot, now) };
}
