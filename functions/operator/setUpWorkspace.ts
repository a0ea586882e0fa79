import type { Input } from '../../domain/api';
import { buildActiveMembersQuery } from '../../domain/queries/members';
import type { Workspace } from '../../domain/records';
import { createFieldRefusal } from '../../domain/validation';
import { describeChanges } from '../administration/describeChanges';
import { createMember } from '../administration/members/createMember';
import type { ServerContext } from '../context';
import { getWorkspaceId } from '../signIn/identifiers';
import { createWorkspace } from './createWorkspace';
import { buildOperatorActor } from './operatorActor';

type FirstAdministrator = Pick<
  Input<'createMember'>,
  'requestId' | 'login' | 'displayName' | 'contact' | 'password'
>;

/** Creates a workspace and its first administrator. An interrupted run can be repeated. */
export async function setUpWorkspace(
  context: ServerContext,
  workspace: Omit<Workspace, 'id'>,
  administrator: FirstAdministrator
): Promise<void> {
  const { database } = context;
  const actor = buildOperatorActor(getWorkspaceId(workspace.code));
  const [existing, administrators] = await Promise.all([
    database.getRecord('workspaces', actor.networkId),
    database.listRecords(buildActiveMembersQuery(actor, 'networkAdmin', '')),
  ]);
  if (existing === undefined) {
    await createWorkspace(context, workspace);
  } else if (
    administrators.length > 0 ||
    describeChanges(existing, workspace) !== null
  ) {
    throw createFieldRefusal('code', 'alreadyUsed');
  }
  await createMember(context, actor, {
    ...administrator,
    role: 'networkAdmin',
    branchId: null,
    posId: null,
    workingHours: [],
  });
}
