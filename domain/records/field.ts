import type { Day, Month } from '../calendar';
import type { PositionFix } from '../position';
import type { PosScope, Scope } from '../scope';

export interface StoredPosition extends PositionFix, Scope {
  id: string;
  at: Date;
  expiresAt: Date;
}

export interface CheckIn extends StoredPosition {
  userId: string;
  userName: string;
}

export const TICKET_STATUSES = [
  'open',
  'inProgress',
  'resolved',
  'closed',
] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export interface TicketComment {
  id: string;
  by: string;
  byName: string;
  text: string;
  at: Date;
}

/** Whose indicator, in which month, a finished piece of work counts towards. */
export interface KpiCredit extends Scope {
  userId: string;
  month: Month;
}

export interface Ticket extends PosScope {
  id: string;
  title: string;
  description: string;
  posName: string;
  assigneeId: string;
  assigneeName: string;
  status: TicketStatus;
  comments: TicketComment[];
  /** Null if it has no position. The position itself is in `ticketPositions`. */
  positionExpiresAt: Date | null;
  kpiCredit: KpiCredit | null;
  createdBy: string;
  createdByName: string;
  createdAt: Date;
}

export interface Task extends Scope {
  id: string;
  title: string;
  assigneeId: string;
  assigneeName: string;
  dueDate: Day;
  done: boolean;
  doneAt: Date | null;
  /** The device that last changed it. */
  deviceId: string;
  kpiCredit: KpiCredit | null;
}

export const KPI_NAMES = [
  'volume',
  'transactions',
  'commission',
  'daysCheckedIn',
  'ticketsResolved',
  'tasksDone',
] as const;
export type KpiName = (typeof KPI_NAMES)[number];

/** Monthly targets. A member's own take precedence over the workspace's. */
export type KpiTargets = Partial<Record<KpiName, number>>;

export interface Kpi extends KpiCredit {
  id: string;
  name: KpiName;
  value: number;
  /** For `daysCheckedIn`: the days that `value` counts. */
  days?: Day[];
}

export interface FieldCollections {
  checkIns: CheckIn;
  tickets: Ticket;
  ticketPositions: StoredPosition;
  tasks: Task;
  kpis: Kpi;
}
