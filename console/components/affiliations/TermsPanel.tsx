import type { ReactElement } from 'react';
import { findLatestRate } from '../../../domain/administration/rates';
import type { Affiliation } from '../../../domain/records';
import { Card, DetailRow } from '../../../src/components/common';
import { useFormatters, useLanguage } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { DialogButton, Panel } from '../common';
import { TermsDialog } from './TermsDialog';
import { formatTerms, TERM_FIELDS } from './TermsFields';

export function TermsPanel({
  affiliation,
}: {
  affiliation: Affiliation;
}): ReactElement {
  const t = useConsoleText();
  const { formatInstant } = useFormatters();
  const terms = formatTerms(affiliation, useLanguage());
  return (
    <Panel
      title={t('console:affiliation.termsTitle')}
      actions={
        !affiliation.closed && (
          <DialogButton
            variant="link"
            label={t('console:affiliation.editTerms')}
            renderDialog={(close) => (
              <TermsDialog affiliation={affiliation} onDismiss={close} />
            )}
          />
        )
      }
    >
      <Card>
        {TERM_FIELDS.map((field) => (
          <DetailRow
            key={field}
            label={t(`console:affiliation.terms.${field}`)}
            value={terms[field] || t('console:shared.none')}
          />
        ))}
        <DetailRow
          label={t('console:affiliation.ratesSince')}
          value={formatInstant(findLatestRate(affiliation).startsAt)}
        />
      </Card>
    </Panel>
  );
}
