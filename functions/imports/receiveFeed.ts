import { feedRequestSchema } from '../../domain/api/transactions';
import { MAX_IMPORT_CALL_ROW_COUNT } from '../../domain/limits';
import { isRefusal } from '../../domain/refusal';
import { parseInput } from '../../domain/validation';
import type { ServerContext } from '../context';
import { findFeedNetwork } from './feedKeys';
import { loadRows } from './loadRows';
import { recordCoverage } from './recordCoverage';

const EXPECTATIONS: Record<string, string> = {
  tooManyRowsInCall: `must have at most ${MAX_IMPORT_CALL_ROW_COUNT} elements`,
  amountNotNumeric: 'must be a string of digits',
  amountNotWhole: 'must be a whole number of at most 12 digits',
  amountNotPositive: 'must be greater than 0 unless status is "failed"',
  commissionInvalid: 'must be a string with two decimals',
  directionInvalid: 'must be "send" or "receive"',
  statusInvalid: 'must be "succeeded", "failed" or "pending"',
  currencyNotGnf: 'must be "GNF"',
  dayInvalid:
    'must be a valid ISO 8601 date, with a time zone if it has a time',
  dateInFuture: 'must not be in the future',
  nameTooLong: 'must have at most 120 characters',
};

interface FeedRequest {
  method: string;
  authorization: string;
  body: unknown;
}

interface FeedResponse {
  status: number;
  body: object;
}

export async function receiveFeed(
  context: ServerContext,
  { method, authorization, body }: FeedRequest
): Promise<FeedResponse> {
  if (method !== 'POST') {
    return {
      status: 405,
      body: { error: `Method must be POST, got ${method}` },
    };
  }
  const networkId = await findFeedNetwork(
    context,
    authorization.replace(/^Bearer /i, '')
  );
  if (networkId === null) {
    return {
      status: 401,
      body: { error: 'Authorization must be "Bearer" and a current feed key' },
    };
  }
  try {
    const { rows, accounts } = parseInput(feedRequestSchema, body);
    const result = await loadRows(context, networkId, rows, null);
    await recordCoverage(context, networkId, accounts);
    return { status: 200, body: result };
  } catch (error) {
    if (!isRefusal(error, 'invalidInput')) {
      throw error;
    }
    const { field, messageKey } = error.details;
    const expectation =
      EXPECTATIONS[String(messageKey)] ?? 'is missing or has the wrong type';
    return { status: 400, body: { error: `${field} ${expectation}`, field } };
  }
}
