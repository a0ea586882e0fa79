import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { codeSchema } from '../../../../domain/api/signIn';
import { useForm } from '../../../hooks';
import { formatCountdown } from '../../../utils/text';
import { AppText, Button, ErrorNotice } from '../../common';
import { useCountdown } from '../hooks/useCountdown';
import { useSubmission } from '../hooks/useSubmission';
import { CodeInput } from './CodeInput';
import { SignInLayout, type StepNavigationProps } from './SignInLayout';

const RESEND_DELAY_SECONDS = 45;
const schema = v.object({ code: codeSchema });

interface CodeScreenProps extends StepNavigationProps {
  sentTo: string;
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<void>;
}

export function CodeScreen({
  sentTo,
  onSubmit,
  onResend,
  ...navigationProps
}: CodeScreenProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { code: '' },
    schema,
    onSubmit: ({ code }) => onSubmit(code),
  });
  const resend = useSubmission(onResend);
  const resendSecondsLeft = useCountdown(RESEND_DELAY_SECONDS, null);
  return (
    <SignInLayout
      {...navigationProps}
      stepNumber={3}
      title={t('signIn.codeTitle')}
      description={t('signIn.codeDescription', { sentTo })}
      submitLabel={t('signIn.verify')}
      form={form}
    >
      <CodeInput {...form.bindField('code')} />
      {resendSecondsLeft > 0 ? (
        <AppText variant="label" tone="muted">
          {t('signIn.resendIn', { time: formatCountdown(resendSecondsLeft) })}
        </AppText>
      ) : (
        <Button
          variant="link"
          label={t('signIn.resend')}
          isBusy={resend.isSubmitting}
          onPress={resend.submit}
        />
      )}
      <ErrorNotice error={resend.submitError} />
    </SignInLayout>
  );
}
