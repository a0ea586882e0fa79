import type { ReactElement } from 'react';
import {
  formatPercentage,
  parsePercentage,
} from '../../../domain/administration/percentage';
import { findLatestRate } from '../../../domain/administration/rates';
import type { Payload } from '../../../domain/api';
import type { Language } from '../../../domain/language';
import { formatAmount, type Amount } from '../../../domain/money';
import type { Affiliation } from '../../../domain/records';
import { TextField, type TextFieldProps } from '../../../src/components/common';
import type { Form } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { AmountTextField, Columns } from '../common';

const RATE_FIELDS = ['commissionShareBps', 'savingsRateBps'] as const;
const LIMIT_FIELDS = ['creditLimit', 'lowStockThreshold'] as const;
export const TERM_FIELDS = [...RATE_FIELDS, ...LIMIT_FIELDS];

/** Rates as percentages. An empty limit means none. */
export type TermsValues = Record<(typeof TERM_FIELDS)[number], string>;

export function formatTerms(
  affiliation: Affiliation,
  language: Language
): TermsValues {
  const { commissionShareBps, savingsRateBps } = findLatestRate(affiliation);
  const formatLimit = (limit: Amount | null): string =>
    limit === null ? '' : formatAmount(limit, language);
  return {
    commissionShareBps: formatPercentage(commissionShareBps, language),
    savingsRateBps: formatPercentage(savingsRateBps, language),
    creditLimit: formatLimit(affiliation.creditLimit),
    lowStockThreshold: formatLimit(affiliation.lowStockThreshold),
  };
}

export function toTermsPayload(
  values: TermsValues
): Pick<Payload<'setAffiliationTerms'>, keyof TermsValues> {
  return {
    commissionShareBps: parsePercentage(values.commissionShareBps),
    savingsRateBps: parsePercentage(values.savingsRateBps),
    creditLimit: values.creditLimit.trim() || null,
    lowStockThreshold: values.lowStockThreshold.trim() || null,
  };
}

export function TermsFields({
  form,
}: {
  form: Pick<Form<TermsValues>, 'bindPath'>;
}): ReactElement {
  const t = useConsoleText();
  const getFieldProps = (field: keyof TermsValues): TextFieldProps => ({
    ...form.bindPath(field),
    label: t(`console:affiliation.terms.${field}`),
    hint: t(`console:affiliation.termHints.${field}`),
  });
  return (
    <>
      <Columns>
        {RATE_FIELDS.map((field) => (
          <TextField key={field} selectTextOnFocus {...getFieldProps(field)} />
        ))}
      </Columns>
      <Columns>
        {LIMIT_FIELDS.map((field) => (
          <AmountTextField key={field} {...getFieldProps(field)} />
        ))}
      </Columns>
    </>
  );
}
