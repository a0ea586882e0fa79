import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { runtimeContext } from '../runtimeContext';
import { verifyAllNetworks } from './verifyNetwork';

export const verifyLedgers = onSchedule(
  {
    schedule: 'every day 02:30',
    timeZone: 'UTC',
    memory: '512MiB',
    timeoutSeconds: 1800,
  },
  async () => {
    const differenceCount = await verifyAllNetworks(runtimeContext);
    if (differenceCount > 0) {
      logger.error(`${differenceCount} stored figures differ from their lines`);
    }
  }
);
