import type { ReactElement } from 'react';
import { buildAffiliationTableQuery } from '../../../domain/queries/administration';
import { AFFILIATION_PAGE_SIZE } from '../../../domain/queries/affiliations';
import { useAffiliationSearch } from '../../../src/components/balances';
import { DialogButton, Hint } from '../../../src/components/common';
import { usePagedRecords, useSearchText, useSession } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { Page } from '../common';
import { AffiliationTable } from './AffiliationTable';
import { OpenAffiliationDialog } from './OpenAffiliationDialog';

export function AffiliationsPage(): ReactElement {
  const t = useConsoleText();
  const { actor } = useSession();
  const { field, searchText } = useSearchText();
  const openList = usePagedRecords(buildAffiliationTableQuery(actor, null));
  const matches = useAffiliationSearch(searchText);
  return (
    <Page
      title={t('console:affiliations.title')}
      description={t('console:affiliations.description')}
      actions={
        <DialogButton
          icon="plus"
          label={t('console:affiliations.add')}
          renderDialog={(close) => (
            <OpenAffiliationDialog userId="" onDismiss={close} />
          )}
        />
      }
    >
      <AffiliationTable
        list={searchText === '' ? openList : matches}
        search={field}
      />
      {matches.records?.length === AFFILIATION_PAGE_SIZE && (
        <Hint text={t('common.refineSearch')} />
      )}
    </Page>
  );
}
