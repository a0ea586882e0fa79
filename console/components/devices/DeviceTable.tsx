import type { ReactElement } from 'react';
import { buildDevicePageQuery } from '../../../domain/queries/administration';
import type { AuthorisedDevice } from '../../../domain/records';
import { ConfirmButton, Pill } from '../../../src/components/common';
import { useFormatters, usePagedRecords, useSession } from '../../../src/hooks';
import { useAdministration, useConsoleText } from '../../hooks';
import { RecordTable } from '../common';
import { buildDeviceColumns } from './deviceColumns';

function RevokeButton({ device }: { device: AuthorisedDevice }): ReactElement {
  const t = useConsoleText();
  const { actor } = useSession();
  const revokeDevice = useAdministration('revokeDevice');
  const { userId, userName: name, deviceId, label } = device;
  const isThisBrowser = userId === actor.userId && deviceId === actor.deviceId;
  return (
    <ConfirmButton
      variant="link"
      isDestructive
      label={t('console:devices.revoke')}
      title={t('console:devices.revokeTitle', { label })}
      description={
        isThisBrowser
          ? t('console:devices.revokeOwnDescription')
          : t('console:devices.revokeDescription', { name })
      }
      onConfirm={() => revokeDevice.mutateAsync({ userId, deviceId })}
    />
  );
}

export function DeviceTable({
  userId,
}: {
  userId: string | null;
}): ReactElement {
  const t = useConsoleText();
  const { formatRelativeInstant } = useFormatters();
  return (
    <RecordTable<AuthorisedDevice>
      label={t('console:devices.known')}
      list={usePagedRecords(buildDevicePageQuery(useSession().actor, userId))}
      columns={[
        ...buildDeviceColumns(t),
        {
          title: t('console:shared.date'),
          weight: 1.5,
          renderCell: ({ authorisedAt }) => formatRelativeInstant(authorisedAt),
        },
        {
          title: t('console:shared.status'),
          renderCell: ({ revoked }) =>
            revoked ? (
              <Pill tone="muted" label={t('console:devices.revoked')} />
            ) : (
              <Pill tone="positive" label={t('console:devices.authorised')} />
            ),
        },
        {
          title: t('console:shared.actions'),
          weight: 1.2,
          isRightAligned: true,
          renderCell: (device) =>
            !device.revoked && <RevokeButton device={device} />,
        },
      ]}
      empty={{ icon: 'cellphone-key', title: t('console:devices.empty') }}
    />
  );
}
