import type { ReactElement } from 'react';
import type { User } from '../../../domain/records';
import { DialogButton } from '../../../src/components/common';
import { useConsoleText } from '../../hooks';
import { Panel } from '../common';
import { AuthoriseDeviceDialog } from './AuthoriseDeviceDialog';
import { DeviceTable } from './DeviceTable';

export function MemberDevices({ user }: { user: User }): ReactElement {
  const t = useConsoleText();
  const device = {
    userId: user.id,
    userName: user.displayName,
    deviceId: '',
    label: '',
  };
  return (
    <Panel
      title={t('console:devices.title')}
      actions={
        <DialogButton
          variant="link"
          icon="plus"
          label={t('console:devices.authoriseTitle')}
          renderDialog={(close) => (
            <AuthoriseDeviceDialog device={device} onDismiss={close} />
          )}
        />
      }
    >
      <DeviceTable userId={user.id} />
    </Panel>
  );
}
