import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { accountSchemas } from '../../../domain/api/signIn';
import { useForm, useOperation, useToast } from '../../hooks';
import { FormDialog, TextField } from '../common';
import { NewPasswordFields, newPasswordFormSchema } from '../signIn';

const schema = v.intersect([
  accountSchemas.changePassword,
  newPasswordFormSchema,
]);

export function PasswordDialog({
  onDismiss,
}: {
  onDismiss(): void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const changePassword = useOperation('changePassword', []);
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '', confirmation: '' },
    schema,
    onSubmit: async ({ currentPassword, newPassword }) => {
      await changePassword.mutateAsync({ currentPassword, newPassword });
      showToast(t('profile.passwordChanged'));
      onDismiss();
    },
  });
  return (
    <FormDialog
      title={t('profile.changePassword')}
      confirmLabel={t('common.save')}
      form={form}
      onDismiss={onDismiss}
    >
      <TextField
        label={t('profile.currentPassword')}
        isPassword
        autoComplete="current-password"
        {...form.bindField('currentPassword')}
      />
      <NewPasswordFields form={form} />
    </FormDialog>
  );
}
