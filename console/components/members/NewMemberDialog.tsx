import { useState, type ReactElement } from 'react';
import { buildContact } from '../../../domain/administration/contact';
import { createTemporaryPassword } from '../../../domain/administration/temporaryPassword';
import {
  FormDialog,
  TextField,
  type DismissProps,
} from '../../../src/components/common';
import { useConsoleText, useOpenPage, useOperationForm } from '../../hooks';
import { Columns } from '../common';
import {
  AssignmentFields,
  toAssignment,
  type AssignmentValues,
} from './AssignmentFields';
import { TemporaryPasswordDialog } from './TemporaryPasswordDialog';
import { DEFAULT_WORKING_HOURS } from './WorkingHoursPanel';

const EMPTY_ASSIGNMENT: AssignmentValues = {
  role: 'agent',
  branchId: '',
  posId: '',
};

export function NewMemberDialog({ onDismiss }: DismissProps): ReactElement {
  const t = useConsoleText();
  const openPage = useOpenPage();
  const [password] = useState(() => createTemporaryPassword(crypto));
  const [createdId, setCreatedId] = useState<string>();
  const form = useOperationForm('createMember', {
    initialValues: {
      ...EMPTY_ASSIGNMENT,
      displayName: '',
      login: '',
      contact: { address: '' },
    },
    toPayload: (values, requestId) => ({
      ...values,
      ...toAssignment(values),
      contact: buildContact(values.contact.address),
      workingHours: DEFAULT_WORKING_HOURS,
      password,
      requestId,
    }),
    onSaved: ({ userId }) => setCreatedId(userId),
  });

  if (createdId !== undefined) {
    return (
      <TemporaryPasswordDialog
        userId={createdId}
        password={password}
        onDismiss={() => {
          onDismiss();
          openPage('member', createdId);
        }}
      />
    );
  }
  return (
    <FormDialog
      isWide
      title={t('console:members.add')}
      confirmLabel={t('console:shared.create')}
      {...{ form, onDismiss }}
    >
      <Columns minWidth={240}>
        <TextField
          label={t('console:member.fullName')}
          autoFocus
          {...form.bindField('displayName')}
        />
        <TextField
          label={t('signIn.login')}
          hint={t('console:member.loginHint')}
          autoCapitalize="none"
          autoComplete="off"
          {...form.bindField('login')}
        />
      </Columns>
      <TextField
        label={t('console:member.contact')}
        hint={t('console:member.contactHint')}
        {...form.bindPath('contact.address')}
      />
      <AssignmentFields form={form} />
    </FormDialog>
  );
}
