import type { Actor, User } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { findMemberByLogin } from '../administration/members/findMemberByLogin';
import type { ServerContext } from '../context';
import { resolveWorkspace } from '../signIn/resolveWorkspace';
import { buildOperatorActor } from './operatorActor';

export interface AdministratorLogin {
  code: string;
  login: string;
}

/** The operator acts on administrators alone; they manage the other members. */
export async function findAdministrator(
  context: ServerContext,
  { code, login }: AdministratorLogin
): Promise<{ operator: Actor; administrator: User }> {
  const workspace = await resolveWorkspace(context, { code });
  const operator = buildOperatorActor(workspace.id);
  const administrator = await findMemberByLogin(context, operator, login);
  if (administrator?.role !== 'networkAdmin') {
    throw new Refusal(
      'notFound',
      `Workspace "${code}" has no administrator with login "${login}"`
    );
  }
  return { operator, administrator };
}
