import { getDay, getMonth, type Day, type Month } from '../../domain/calendar';
import { useSession } from './contexts';

export function useToday(): { today: Day; currentMonth: Month } {
  const { timezone } = useSession().workspace;
  const now = new Date();
  return {
    today: getDay(now, timezone),
    currentMonth: getMonth(now, timezone),
  };
}
