import type { ReactElement } from 'react';
import { buildDeviceRequestPageQuery } from '../../../domain/queries/administration';
import type { DeviceRequest } from '../../../domain/records';
import {
  ConfirmButton,
  DialogButton,
  Row,
} from '../../../src/components/common';
import {
  useFormatters,
  useInvalidation,
  usePagedRecords,
  useRecordListener,
  useSession,
} from '../../../src/hooks';
import { useAdministration, useConsoleText } from '../../hooks';
import { RecordTable } from '../common';
import { AuthoriseDeviceDialog } from './AuthoriseDeviceDialog';
import { buildDeviceColumns } from './deviceColumns';

function RequestActions({ request }: { request: DeviceRequest }): ReactElement {
  const t = useConsoleText();
  const dismissRequest = useAdministration('dismissDeviceRequest');
  const { userId, deviceId } = request;
  return (
    <Row>
      <ConfirmButton
        variant="link"
        isDestructive
        label={t('console:devices.dismiss')}
        title={t('console:devices.dismissTitle')}
        description={t('console:devices.dismissDescription', {
          name: request.userName,
        })}
        onConfirm={() => dismissRequest.mutateAsync({ userId, deviceId })}
      />
      <DialogButton
        variant="link"
        label={t('console:devices.authorise')}
        renderDialog={(close) => (
          <AuthoriseDeviceDialog device={request} onDismiss={close} />
        )}
      />
    </Row>
  );
}

export function DeviceRequestTable(): ReactElement {
  const t = useConsoleText();
  const { formatRelativeInstant } = useFormatters();
  const invalidateCollections = useInvalidation();
  const spec = buildDeviceRequestPageQuery(useSession().actor);
  // The member is usually on the phone with the administrator, waiting.
  useRecordListener([spec], () => invalidateCollections(['deviceRequests']));
  return (
    <RecordTable<DeviceRequest>
      label={t('console:devices.requests')}
      list={usePagedRecords(spec)}
      columns={[
        ...buildDeviceColumns(t),
        {
          title: t('console:shared.date'),
          weight: 1.5,
          renderCell: ({ requestedAt }) => formatRelativeInstant(requestedAt),
        },
        {
          title: t('console:shared.actions'),
          weight: 2.35,
          isRightAligned: true,
          renderCell: (request) => <RequestActions request={request} />,
        },
      ]}
      empty={{
        icon: 'cellphone-check',
        title: t('console:devices.noRequests'),
        hint: t('console:devices.noRequestsHint'),
      }}
    />
  );
}
