import type { ReactElement } from 'react';
import {
  CopyableRow,
  FormDialog,
  Notice,
  TextField,
  type DismissProps,
} from '../../../src/components/common';
import { useConsoleText, useOperationForm } from '../../hooks';
import type { Device } from './deviceColumns';

interface AuthoriseDeviceDialogProps extends DismissProps {
  /** With an empty `deviceId`, the administrator types one. */
  device: Device;
}

export function AuthoriseDeviceDialog({
  device: { userId, userName, deviceId, label },
  onDismiss,
}: AuthoriseDeviceDialogProps): ReactElement {
  const t = useConsoleText();
  const form = useOperationForm('authoriseDevice', {
    initialValues: { deviceId, label },
    toPayload: (values) => ({ ...values, userId }),
    onSaved: onDismiss,
  });
  return (
    <FormDialog
      title={t('console:devices.authoriseTitle')}
      confirmLabel={t('console:devices.authorise')}
      {...{ form, onDismiss }}
    >
      <Notice
        tone="accent"
        text={t('console:devices.compareHint', { name: userName })}
      />
      {deviceId === '' ? (
        <TextField
          label={t('signIn.deviceId')}
          autoFocus
          {...form.bindField('deviceId')}
        />
      ) : (
        <CopyableRow label={t('signIn.deviceId')} value={deviceId} />
      )}
      <TextField
        label={t('console:devices.label')}
        hint={t('console:devices.labelHint')}
        autoFocus={deviceId !== ''}
        onSubmitEditing={form.submit}
        {...form.bindField('label')}
      />
    </FormDialog>
  );
}
