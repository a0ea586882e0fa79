import type { ReactElement } from 'react';
import { buildAffiliationTableQuery } from '../../../domain/queries/administration';
import { DialogButton } from '../../../src/components/common';
import { usePagedRecords, useSession } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { Panel } from '../common';
import { AffiliationTable } from './AffiliationTable';
import { OpenAffiliationDialog } from './OpenAffiliationDialog';

export function MemberAffiliations({
  userId,
}: {
  userId: string;
}): ReactElement {
  const t = useConsoleText();
  const { actor } = useSession();
  const list = usePagedRecords(buildAffiliationTableQuery(actor, userId));
  return (
    <Panel
      title={t('console:affiliations.title')}
      actions={
        <DialogButton
          variant="link"
          icon="plus"
          label={t('console:affiliations.add')}
          renderDialog={(close) => (
            <OpenAffiliationDialog userId={userId} onDismiss={close} />
          )}
        />
      }
    >
      <AffiliationTable list={list} />
    </Panel>
  );
}
