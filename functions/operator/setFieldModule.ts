import type { Workspace } from '../../domain/records';
import { pickScope } from '../../domain/scope';
import { describeChanges } from '../administration/describeChanges';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { requireRecord } from '../services/database';
import { resolveWorkspace } from '../signIn/resolveWorkspace';
import { buildOperatorActor } from './operatorActor';

/** The field module is a paid feature: no callable may expose this use case. */
export async function setFieldModule(
  context: ServerContext,
  { code, fieldEnabled }: Pick<Workspace, 'code' | 'fieldEnabled'>
): Promise<void> {
  const { id } = await resolveWorkspace(context, { code });
  const actor = buildOperatorActor(id);
  const reference = context.database.getReference('workspaces', id);
  await context.database.runTransaction(id, async (transaction) => {
    const workspace = requireRecord(await transaction.get(reference));
    const details = describeChanges(workspace, { fieldEnabled });
    if (details === null) {
      return;
    }
    transaction.update(reference, { fieldEnabled });
    writeAuditEntry(context, transaction, {
      actor,
      action: 'workspace.setFieldModule',
      target: { ...pickScope(actor), id },
      details,
    });
  });
}
