import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import * as v from 'valibot';
import { loginSchema, passwordSchema } from '../../../../domain/api/signIn';
import { useForm } from '../../../hooks';
import { TextField } from '../../common';
import type { Credentials } from '../hooks/useSignIn';
import { SignInLayout, type StepNavigationProps } from './SignInLayout';

const schema = v.object({ login: loginSchema, password: passwordSchema });

interface CredentialsScreenProps extends StepNavigationProps {
  onSubmit(credentials: Credentials): Promise<void>;
}

export function CredentialsScreen({
  onSubmit,
  ...navigationProps
}: CredentialsScreenProps): ReactElement {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { login: '', password: '' },
    schema,
    onSubmit,
  });
  return (
    <SignInLayout
      {...navigationProps}
      stepNumber={2}
      title={t('signIn.credentialsTitle')}
      description={t('signIn.credentialsDescription')}
      submitLabel={t('signIn.signIn')}
      form={form}
    >
      <TextField
        label={t('signIn.login')}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...form.bindField('login')}
      />
      <TextField
        ref={passwordRef}
        label={t('signIn.password')}
        hint={t('signIn.forgotPassword')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.bindField('password')}
      />
    </SignInLayout>
  );
}
