import { useState, type ReactElement } from 'react';
import { createTemporaryPassword } from '../../../domain/administration/temporaryPassword';
import type { User } from '../../../domain/records';
import {
  AppText,
  FormDialog,
  type DismissProps,
} from '../../../src/components/common';
import { useConsoleText, useOperationForm } from '../../hooks';
import { TemporaryPasswordDialog } from './TemporaryPasswordDialog';

export function ResetPasswordDialog({
  user,
  onDismiss,
}: DismissProps & { user: User }): ReactElement {
  const t = useConsoleText();
  const [password] = useState(() => createTemporaryPassword(crypto));
  const [isReset, setIsReset] = useState(false);
  const form = useOperationForm('resetPassword', {
    initialValues: {},
    toPayload: (_values, requestId) => ({
      requestId,
      userId: user.id,
      password,
    }),
    onSaved: () => setIsReset(true),
  });
  if (isReset) {
    return (
      <TemporaryPasswordDialog userId={user.id} {...{ password, onDismiss }} />
    );
  }
  return (
    <FormDialog
      isDestructive
      title={t('console:member.resetPassword')}
      confirmLabel={t('console:member.reset')}
      {...{ form, onDismiss }}
    >
      <AppText tone="muted">
        {t('console:member.resetDescription', { name: user.displayName })}
      </AppText>
    </FormDialog>
  );
}
