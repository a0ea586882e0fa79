import { onRequest } from 'firebase-functions/https';
import { assertAdministrator } from '../access';
import { defineGroupCallable } from '../callables';
import { runtimeContext } from '../runtimeContext';
import { getFeedKey, issueFeedKey, revokeFeedKey } from './feedKeys';
import { completeImport, importRows, startImport } from './fileImport';
import { matchAccounts } from './matchAccounts';
import { receiveFeed } from './receiveFeed';

const RESOURCES = {
  memory: '512MiB',
  timeoutSeconds: 300,
  concurrency: 8,
} as const;

export const imports = defineGroupCallable(
  'imports',
  {
    matchAccounts,
    startImport,
    importRows,
    completeImport,
    getFeedKey,
    issueFeedKey,
    revokeFeedKey,
  },
  {
    ...RESOURCES,
    authorize: (_context, session) => assertAdministrator(session),
  }
);

export const operatorFeed = onRequest(RESOURCES, async (request, response) => {
  const { status, body } = await receiveFeed(runtimeContext, {
    method: request.method,
    authorization: request.get('Authorization') ?? '',
    body: request.body,
  });
  response.status(status).json(body);
});
