import type { ServerContext } from '../context';
import { requireRecord } from '../services/database';
import { readStatementData } from './statementData';
import { verifyLinkToken } from './statementLinks';

export interface StatementFile {
  fileName: string;
  content: Buffer;
}

export async function downloadStatement(
  context: ServerContext,
  token: string
): Promise<StatementFile> {
  const { statementId, language } = await verifyLinkToken(context, token);
  const statement = requireRecord(
    await context.database.getReference('statements', statementId).get()
  );
  // Imported on use, to keep pdfkit out of every other function's cold start.
  const [data, { drawStatement }] = await Promise.all([
    readStatementData(context, statement),
    import('./pdf/drawStatement'),
  ]);
  return {
    fileName: statement.fileRef,
    content: await drawStatement(data, language),
  };
}
