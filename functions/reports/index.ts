import { onRequest } from 'firebase-functions/https';
import { Refusal } from '../../domain/refusal';
import { defineGroupCallable } from '../callables';
import { runtimeContext } from '../runtimeContext';
import { SIGNING_SECRET } from '../settings';
import { downloadStatement } from './downloadStatement';
import { getMonthEnd } from './getMonthEnd';
import { openStatement } from './openStatement';
import { shareStatement } from './shareStatement';

export const reports = defineGroupCallable(
  'reports',
  { openStatement, shareStatement, getMonthEnd },
  { secrets: [SIGNING_SECRET] }
);

export const statementPdf = onRequest(
  {
    secrets: [SIGNING_SECRET],
    cors: true,
    memory: '1GiB',
    concurrency: 2,
    timeoutSeconds: 120,
  },
  async (request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      const { fileName, content } = await downloadStatement(
        runtimeContext,
        String(request.query.token)
      );
      response.attachment(fileName).send(content);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      response.status(403).json({ reason: error.reason, error: error.message });
    }
  }
);
