import type { Input } from '../../domain/api';
import type { Contact } from '../../domain/records';
import { resetPassword } from '../administration/members/resetPassword';
import { setMemberDisabled } from '../administration/members/setMemberDisabled';
import { updateMember } from '../administration/members/updateMember';
import type { ServerContext } from '../context';
import {
  findAdministrator,
  type AdministratorLogin,
} from './findAdministrator';

interface Recovery
  extends AdministratorLogin, Omit<Input<'resetPassword'>, 'userId'> {
  /** Null keeps the stored contact. */
  contact: Contact | null;
}

export async function recoverAdministrator(
  context: ServerContext,
  recovery: Recovery
): Promise<void> {
  const { operator, administrator } = await findAdministrator(
    context,
    recovery
  );
  const { id: userId, displayName } = administrator;
  // First, so that the old password never works on a re-enabled account.
  await resetPassword(context, operator, { ...recovery, userId });
  await updateMember(context, operator, { ...recovery, userId, displayName });
  await setMemberDisabled(context, operator, { userId, disabled: false });
}
