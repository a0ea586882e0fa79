import type { ReactElement } from 'react';
import { buildContact } from '../../../domain/administration/contact';
import type { User } from '../../../domain/records';
import {
  FormDialog,
  TextField,
  type DismissProps,
} from '../../../src/components/common';
import { useConsoleText, useOperationForm } from '../../hooks';

export function EditMemberDialog({
  user,
  onDismiss,
}: DismissProps & { user: User }): ReactElement {
  const t = useConsoleText();
  const form = useOperationForm('updateMember', {
    initialValues: { displayName: user.displayName, contact: { address: '' } },
    toPayload: ({ displayName, contact: { address } }) => ({
      userId: user.id,
      displayName,
      contact: address.trim() === '' ? null : buildContact(address),
    }),
    onSaved: onDismiss,
  });
  return (
    <FormDialog
      title={t('console:member.editTitle')}
      confirmLabel={t('common.save')}
      {...{ form, onDismiss }}
    >
      <TextField
        label={t('console:member.fullName')}
        autoFocus
        onSubmitEditing={form.submit}
        {...form.bindField('displayName')}
      />
      <TextField
        label={t('console:member.contact')}
        hint={t('console:member.keepContact', { contact: user.contactMasked })}
        onSubmitEditing={form.submit}
        {...form.bindPath('contact.address')}
      />
    </FormDialog>
  );
}
