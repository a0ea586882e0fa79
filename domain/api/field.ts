import * as v from 'valibot';
import { MAX_DESCRIPTION_LENGTH } from '../limits';
import { KPI_NAMES, TICKET_STATUSES } from '../records/field';
import {
  daySchema,
  idSchema,
  nameSchema,
  noteSchema,
  unsignedBalanceAmountSchema,
} from '../schemas';

const positionSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  accuracyM: v.pipe(v.number(), v.finite(), v.minValue(0)),
  mocked: v.boolean(),
});

export const fieldSchemas = {
  confirmWorkingHours: v.object({}),
  checkIn: v.object({ requestId: idSchema, position: positionSchema }),
  createTicket: v.object({
    requestId: idSchema,
    posId: idSchema,
    title: nameSchema,
    description: v.pipe(
      v.string(),
      v.trim(),
      v.maxLength(MAX_DESCRIPTION_LENGTH, 'descriptionTooLong')
    ),
    position: v.nullish(positionSchema, null),
  }),
  setTicketStatus: v.object({
    ticketId: idSchema,
    status: v.picklist(TICKET_STATUSES),
  }),
  assignTicket: v.object({ ticketId: idSchema, assigneeId: idSchema }),
  commentOnTicket: v.object({
    ticketId: idSchema,
    requestId: idSchema,
    text: v.pipe(noteSchema, v.nonEmpty('required')),
  }),
  createTask: v.object({
    requestId: idSchema,
    assigneeId: idSchema,
    title: nameSchema,
    dueDate: daySchema,
  }),
  setKpiTargets: v.object({
    /** Null sets the workspace's defaults. */
    userId: v.nullable(idSchema),
    targets: v.record(
      v.picklist(KPI_NAMES),
      v.pipe(unsignedBalanceAmountSchema, v.transform(Number))
    ),
  }),
};

export interface FieldResults {
  confirmWorkingHours: void;
  checkIn: void;
  createTicket: { ticketId: string; hasPosition: boolean };
  setTicketStatus: void;
  assignTicket: void;
  commentOnTicket: void;
  createTask: { taskId: string };
  setKpiTargets: void;
}

export type FieldRefusalReason =
  | 'fieldDisabled'
  | 'outsideWorkingHours'
  | 'locationDenied'
  | 'noFix'
  | 'tooManyComments'
  | 'assigneeOutOfScope';

export type FieldAuditAction =
  | 'checkIn.create'
  | 'ticket.create'
  | 'ticket.setStatus'
  | 'ticket.assign'
  | 'ticket.comment'
  | 'task.create'
  | 'task.complete'
  | 'task.reopen'
  | 'kpiTargets.set';
