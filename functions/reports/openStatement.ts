import type { Input, Result } from '../../domain/api';
import { findWholeMonth } from '../../domain/calendar';
import type { Session } from '../../domain/records';
import { pickScope } from '../../domain/scope';
import { foldText } from '../../domain/search';
import { requireInScope } from '../access';
import type { ServerContext } from '../context';
import { deriveId } from '../services/hashing';
import { createLinkToken } from './statementLinks';

const MAX_SLUG_LENGTH = 40;

function toSlug(text: string): string {
  return foldText(text)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH);
}

export async function openStatement(
  context: ServerContext,
  session: Session,
  { affiliationId, period, language }: Input<'openStatement'>
): Promise<Result<'openStatement'>> {
  const { database } = context;
  const affiliation = requireInScope(
    session,
    await database.getReference('affiliations', affiliationId).get()
  );
  const month = findWholeMonth(period);
  const statementId = deriveId(
    'statement',
    affiliationId,
    period.start,
    period.end
  );
  const periodName = month ?? `${period.start}_${period.end}`;
  const fileName = `guinze_${toSlug(affiliation.userName)}_${toSlug(affiliation.operatorName)}_${periodName}.pdf`;
  await database.getReference('statements', statementId).set({
    ...pickScope(affiliation),
    id: statementId,
    affiliationId,
    periodStart: period.start,
    periodEnd: period.end,
    custom: month === null,
    fileRef: fileName,
    generatedAt: context.getNow(),
  });
  const token = createLinkToken(context, {
    statementId,
    sessionId: session.id,
    language,
  });
  return { statementId, fileName, token };
}
