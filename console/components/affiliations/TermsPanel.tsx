import type { ReactElement } from 'react';
import { findLatestRate } from '../../../domain/administration/rates';
import type { Affiliation } from '../../../domain/records';
import { DialogButton, Hint } from '../../../src/components/common';
import { useFormatters, useLanguage } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { Columns, Panel, Statistic } from '../common';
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
      <Columns minWidth={200}>
        {TERM_FIELDS.map((field) => (
          <Statistic
            key={field}
            variant="heading"
            label={t(`console:affiliation.terms.${field}`)}
            value={terms[field] || t('console:shared.none')}
          />
        ))}
      </Columns>
      <Hint
        text={t('console:affiliation.ratesInForce', {
          time: formatInstant(findLatestRate(affiliation).startsAt),
        })}
      />
    </Panel>
  );
}
