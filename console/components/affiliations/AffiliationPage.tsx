import type { ReactElement } from 'react';
import { hasRemainder } from '../../../domain/administration/remainder';
import { Notice } from '../../../src/components/common';
import { useFormatters, useLiveRecord } from '../../../src/hooks';
import { joinParts } from '../../../src/utils/text';
import { useConsoleText } from '../../hooks';
import type { PageProps } from '../../types/navigation';
import { DetailPage, FigureStatistics, Page } from '../common';
import { AffiliationActions } from './AffiliationActions';
import { SimPanel } from './SimPanel';
import { TermsPanel } from './TermsPanel';

export function AffiliationPage({ id }: PageProps): ReactElement {
  const t = useConsoleText();
  const { formatInstant } = useFormatters();
  const query = useLiveRecord('affiliations', id);
  return (
    <DetailPage page="affiliation" parent="affiliations" query={query}>
      {(affiliation) => (
        <Page
          title={joinParts(affiliation.userName, affiliation.operatorName)}
          description={joinParts(
            affiliation.posName,
            t('console:affiliation.opened', {
              time: formatInstant(affiliation.openedAt),
            })
          )}
          parent="affiliations"
          actions={<AffiliationActions affiliation={affiliation} />}
        >
          {affiliation.closed && (
            <Notice
              icon="lock-outline"
              text={t('refusals.affiliationClosed')}
            />
          )}
          {hasRemainder(affiliation) && (
            <Notice tone="warning" text={t('console:affiliation.remainder')} />
          )}
          <FigureStatistics figures={affiliation} />
          <SimPanel affiliation={affiliation} />
          <TermsPanel affiliation={affiliation} />
        </Page>
      )}
    </DetailPage>
  );
}
