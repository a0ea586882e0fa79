import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../hooks';
import { NewPasswordFields, newPasswordFormSchema } from './NewPasswordFields';
import { SignInLayout, type StepNavigationProps } from './SignInLayout';

interface NewPasswordScreenProps extends StepNavigationProps {
  onSubmit(newPassword: string): Promise<void>;
}

export function NewPasswordScreen({
  onSubmit,
  ...navigationProps
}: NewPasswordScreenProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { newPassword: '', confirmation: '' },
    schema: newPasswordFormSchema,
    onSubmit: ({ newPassword }) => onSubmit(newPassword),
  });
  return (
    <SignInLayout
      {...navigationProps}
      stepNumber={3}
      title={t('signIn.newPasswordTitle')}
      description={t('signIn.newPasswordDescription')}
      submitLabel={t('common.continue')}
      form={form}
    >
      <NewPasswordFields form={form} />
    </SignInLayout>
  );
}
