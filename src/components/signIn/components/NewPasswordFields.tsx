import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { newPasswordSchema } from '../../../../domain/api/signIn';
import type { Form } from '../../../hooks';
import { TextField } from '../../common';

export const newPasswordFormSchema = v.pipe(
  v.object({ newPassword: newPasswordSchema, confirmation: v.string() }),
  v.forward(
    v.check(
      ({ newPassword, confirmation }) => newPassword === confirmation,
      'passwordsDiffer'
    ),
    ['confirmation']
  )
);

interface NewPasswordFieldsProps {
  form: Pick<Form<object>, 'bindPath' | 'submit'>;
}

export function NewPasswordFields({
  form,
}: NewPasswordFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('signIn.newPassword')}
        hint={t('validation.passwordTooShort')}
        isPassword
        autoComplete="new-password"
        {...form.bindPath('newPassword')}
      />
      <TextField
        label={t('signIn.passwordConfirmation')}
        isPassword
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.bindPath('confirmation')}
      />
    </>
  );
}
