import { MINUTE_MS } from '../../domain/calendar';
import { resolveLanguage, type Language } from '../../domain/language';
import { Refusal } from '../../domain/refusal';
import type { ServerContext } from '../context';
import { areDigestsEqual, computeHmac } from '../services/hashing';
import { requireLiveSession } from '../signIn/sessions';

const LINK_LIFETIME_MS = 5 * MINUTE_MS;

export interface StatementLink {
  statementId: string;
  sessionId: string;
  language: Language;
}

function signFields(context: ServerContext, fields: string[]): string {
  return computeHmac(context.getSigningSecret(), 'statement', ...fields);
}

export function createLinkToken(
  context: ServerContext,
  { statementId, sessionId, language }: StatementLink
): string {
  const expiresAtMs = context.getNow().getTime() + LINK_LIFETIME_MS;
  const fields = [statementId, sessionId, language, String(expiresAtMs)];
  return [signFields(context, fields), ...fields].join('.');
}

export async function verifyLinkToken(
  context: ServerContext,
  token: string
): Promise<StatementLink> {
  const [signature = '', ...fields] = token.split('.');
  const [statementId = '', sessionId = '', language = '', expiresAtMs] = fields;
  if (
    !areDigestsEqual(signature, signFields(context, fields)) ||
    Number(expiresAtMs) <= context.getNow().getTime()
  ) {
    throw new Refusal('forbidden', 'token is invalid or expired');
  }
  await requireLiveSession(context, sessionId);
  return { statementId, sessionId, language: resolveLanguage(language) };
}
