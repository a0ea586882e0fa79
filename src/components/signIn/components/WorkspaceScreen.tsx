import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signInSchemas } from '../../../../domain/api/signIn';
import { useForm, useStoredValue } from '../../../hooks';
import { Notice, TextField } from '../../common';
import { SignInLayout } from './SignInLayout';

interface WorkspaceScreenProps {
  hasSessionEnded: boolean;
  onSubmit(code: string): Promise<void>;
}

function WorkspaceForm({
  initialCode,
  hasSessionEnded,
  onSubmit,
}: WorkspaceScreenProps & { initialCode: string }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { code: initialCode },
    schema: signInSchemas.resolveWorkspace,
    onSubmit: ({ code }) => onSubmit(code),
  });
  return (
    <SignInLayout
      stepNumber={1}
      title={t('signIn.workspaceTitle')}
      description={t('signIn.workspaceDescription')}
      submitLabel={t('common.continue')}
      form={form}
    >
      {hasSessionEnded && <Notice text={t('refusals.sessionEnded')} />}
      <TextField
        label={t('signIn.workspaceCode')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.bindField('code')}
      />
    </SignInLayout>
  );
}

export function WorkspaceScreen({
  hasSessionEnded,
  onSubmit,
}: WorkspaceScreenProps): ReactElement | null {
  const { initialValue, storeValue } = useStoredValue<string>('workspaceCode');
  if (initialValue === undefined) {
    return null;
  }
  return (
    <WorkspaceForm
      initialCode={initialValue ?? ''}
      hasSessionEnded={hasSessionEnded}
      onSubmit={async (code) => {
        await onSubmit(code);
        await storeValue(code);
      }}
    />
  );
}
