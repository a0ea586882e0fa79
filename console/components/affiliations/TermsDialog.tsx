import type { ReactElement } from 'react';
import type { Affiliation } from '../../../domain/records';
import {
  ChoiceRow,
  FormDialog,
  type DismissProps,
} from '../../../src/components/common';
import { useLanguage } from '../../../src/hooks';
import { useConsoleText, useLocalTime, useOperationForm } from '../../hooks';
import { DateTimeField } from '../common';
import { formatTerms, TermsFields, toTermsPayload } from './TermsFields';

export function TermsDialog({
  affiliation,
  onDismiss,
}: DismissProps & { affiliation: Affiliation }): ReactElement {
  const t = useConsoleText();
  const { localNow, toTimestamp } = useLocalTime();
  const form = useOperationForm('setAffiliationTerms', {
    initialValues: {
      ...formatTerms(affiliation, useLanguage()),
      isBackdated: false,
      startsAt: localNow,
    },
    toPayload: (values) => ({
      ...toTermsPayload(values),
      affiliationId: affiliation.id,
      startsAt: values.isBackdated ? toTimestamp(values.startsAt) : null,
    }),
    onSaved: onDismiss,
  });
  const { isBackdated } = form.values;
  return (
    <FormDialog
      isWide
      title={t('console:affiliation.termsTitle')}
      confirmLabel={t('common.save')}
      {...{ form, onDismiss }}
    >
      <TermsFields form={form} />
      <ChoiceRow
        role="checkbox"
        label={t('console:affiliation.backdate')}
        description={t('console:affiliation.backdateHint')}
        isChecked={isBackdated}
        onPress={() => form.updateValues({ isBackdated: !isBackdated })}
      />
      {isBackdated && (
        <DateTimeField
          type="datetime-local"
          label={t('console:affiliation.ratesSince')}
          {...form.bindField('startsAt')}
        />
      )}
    </FormDialog>
  );
}
