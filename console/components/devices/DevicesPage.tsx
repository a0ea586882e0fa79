import { useState, type ReactElement } from 'react';
import { RecordFilterChip } from '../../../src/components/common';
import { useConsoleText } from '../../hooks';
import { ALL_MEMBERS_SOURCE, Page, Panel } from '../common';
import { DeviceRequestTable } from './DeviceRequestTable';
import { DeviceTable } from './DeviceTable';

export function DevicesPage(): ReactElement {
  const t = useConsoleText();
  const [userId, setUserId] = useState<string | null>(null);
  return (
    <Page
      title={t('console:devices.title')}
      description={t('console:devices.description')}
    >
      <Panel title={t('console:devices.requests')}>
        <DeviceRequestTable />
      </Panel>
      <Panel
        title={t('console:devices.known')}
        actions={
          <RecordFilterChip
            label={t('console:shared.member')}
            source={ALL_MEMBERS_SOURCE}
            value={userId}
            onChange={setUserId}
          />
        }
      >
        <DeviceTable userId={userId} />
      </Panel>
    </Page>
  );
}
