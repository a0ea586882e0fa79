import type { AuthorisedDevice } from '../../../domain/records';
import type { ConsoleText } from '../../hooks';
import { PageLink, type Column } from '../common';

export type Device = Pick<
  AuthorisedDevice,
  'userId' | 'userName' | 'deviceId' | 'label'
>;

export function buildDeviceColumns(t: ConsoleText): Column<Device>[] {
  return [
    {
      title: t('console:shared.member'),
      weight: 1.5,
      renderCell: ({ userId, userName }) => (
        <PageLink page="member" id={userId} label={userName} />
      ),
    },
    {
      title: t('signIn.deviceId'),
      weight: 1.5,
      renderCell: ({ deviceId }) => deviceId,
    },
    {
      title: t('console:devices.label'),
      weight: 1.5,
      renderCell: ({ label }) => label || null,
    },
  ];
}
