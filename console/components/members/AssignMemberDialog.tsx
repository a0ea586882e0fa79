import type { ReactElement } from 'react';
import type { User } from '../../../domain/records';
import {
  FormDialog,
  Hint,
  Notice,
  type DismissProps,
} from '../../../src/components/common';
import { useConsoleText, useOperationForm } from '../../hooks';
import { AssignmentFields, toAssignment } from './AssignmentFields';

export function AssignMemberDialog({
  user,
  onDismiss,
}: DismissProps & { user: User }): ReactElement {
  const t = useConsoleText();
  const form = useOperationForm('assignMember', {
    initialValues: {
      role: user.role,
      branchId: user.branchId ?? '',
      posId: user.posId ?? '',
    },
    toPayload: (values) => ({ ...toAssignment(values), userId: user.id }),
    onSaved: onDismiss,
  });
  const staysAgent = user.role === 'agent' && form.values.role === 'agent';
  return (
    <FormDialog
      title={t('console:member.assign')}
      confirmLabel={t('common.save')}
      {...{ form, onDismiss }}
    >
      <AssignmentFields form={form} />
      {staysAgent && (
        <Notice tone="accent" text={t('console:member.moveHint')} />
      )}
      <Hint text={t('console:member.assignHint')} />
    </FormDialog>
  );
}
