import { onDocumentUpdated } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { decodeRecord } from '../../domain/records/decodeRecord';
import { defineGroupCallable } from '../callables';
import { runtimeContext } from '../runtimeContext';
import { checkIn } from './checkIn';
import { createTask } from './createTask';
import { createTicket } from './createTicket';
import * as retention from './deleteExpiredPositions';
import { assertFieldEnabled, confirmWorkingHours } from './fieldAccess';
import { registerTaskTick } from './registerTaskTick';
import { setKpiTargets } from './setKpiTargets';
import { assignTicket, commentOnTicket, setTicketStatus } from './updateTicket';

export const field = defineGroupCallable(
  'field',
  {
    confirmWorkingHours,
    checkIn,
    createTicket,
    setTicketStatus,
    assignTicket,
    commentOnTicket,
    createTask,
    setKpiTargets,
  },
  { authorize: assertFieldEnabled }
);

export const onTaskUpdated = onDocumentUpdated(
  { document: 'tasks/{taskId}', retry: true },
  async ({ id, time, data }) => {
    if (data && data.before.get('done') !== data.after.get('done')) {
      await registerTaskTick(runtimeContext, {
        eventId: id,
        at: new Date(time),
        task: decodeRecord(data.after),
      });
    }
  }
);

export const deleteExpiredPositions = onSchedule(
  {
    schedule: 'every day 02:00',
    timeZone: 'UTC',
    timeoutSeconds: 1800,
    retryCount: 3,
  },
  async () => {
    const deletedCount = await retention.deleteExpiredPositions(runtimeContext);
    logger.info(`Deleted ${deletedCount} expired positions`);
  }
);
