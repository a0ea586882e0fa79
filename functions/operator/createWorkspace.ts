import { newWorkspaceSchema } from '../../domain/administration/workspaceSchemas';
import type { Workspace } from '../../domain/records';
import { pickScope } from '../../domain/scope';
import { createFieldRefusal, parseInput } from '../../domain/validation';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { getWorkspaceId } from '../signIn/identifiers';
import { buildOperatorActor } from './operatorActor';

export async function createWorkspace(
  context: ServerContext,
  fields: Omit<Workspace, 'id'>
): Promise<Workspace> {
  const input = parseInput(newWorkspaceSchema, fields);
  const id = getWorkspaceId(input.code);
  const reference = context.database.getReference('workspaces', id);
  return context.database.runTransaction(id, async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      throw createFieldRefusal('code', 'alreadyUsed');
    }
    const workspace = { ...input, id };
    const actor = buildOperatorActor(id);
    transaction.create(reference, workspace);
    writeAuditEntry(context, transaction, {
      actor,
      action: 'workspace.create',
      target: { ...pickScope(actor), id },
      details: input,
    });
    return workspace;
  });
}
