import type { ReactElement } from 'react';
import { useRecord } from '../../../src/hooks';
import { useAdministration, useConsoleText } from '../../hooks';
import type { PageProps } from '../../types/navigation';
import { MemberAffiliations } from '../affiliations';
import { Columns, DetailPage, Page } from '../common';
import { MemberDevices } from '../devices';
import { AccessPanel } from './AccessPanel';
import { MemberActions } from './MemberActions';
import { WorkingHoursPanel } from './WorkingHoursPanel';

export function MemberPage({ id }: PageProps): ReactElement {
  const t = useConsoleText();
  const setWorkingHours = useAdministration('setWorkingHours');
  return (
    <DetailPage page="member" parent="members" query={useRecord('users', id)}>
      {(user) => (
        <Page
          title={user.displayName}
          parent="members"
          actions={<MemberActions user={user} />}
        >
          <Columns minWidth={360} gap="xl">
            <AccessPanel user={user} />
            <WorkingHoursPanel
              title={t('profile.workingHours')}
              slots={user.workingHours}
              onSave={(workingHours) =>
                setWorkingHours.mutateAsync({ userId: user.id, workingHours })
              }
            />
          </Columns>
          {user.role === 'agent' && <MemberAffiliations userId={user.id} />}
          <MemberDevices user={user} />
        </Page>
      )}
    </DetailPage>
  );
}
