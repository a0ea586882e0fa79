import type { ReactElement } from 'react';
import { MAX_SIM_COUNT } from '../../../domain/administration/affiliationSchemas';
import { formatPercentage } from '../../../domain/administration/percentage';
import { BASIS_POINTS } from '../../../domain/ledger/commission';
import {
  Button,
  FormDialog,
  RecordField,
  SectionTitle,
  TextField,
  type DismissProps,
} from '../../../src/components/common';
import { useLanguage } from '../../../src/hooks';
import { useConsoleText, useLocalTime, useOperationForm } from '../../hooks';
import {
  ACTIVE_AGENT_SOURCE,
  AmountTextField,
  Columns,
  RemovableRow,
} from '../common';
import { OpeningTimeField } from './OpeningTimeField';
import { EMPTY_SIM, SimFields, toSimPayload } from './SimFields';
import { TermsFields, toTermsPayload } from './TermsFields';

export function OpenAffiliationDialog({
  userId,
  onDismiss,
}: DismissProps & { userId: string }): ReactElement {
  const t = useConsoleText();
  const language = useLanguage();
  const { localNow, toTimestamp } = useLocalTime();
  const form = useOperationForm('openAffiliation', {
    initialValues: {
      userId,
      operatorName: '',
      openedAt: localNow,
      cashDebt: '0',
      savings: '0',
      sims: [EMPTY_SIM],
      commissionShareBps: formatPercentage(BASIS_POINTS, language),
      savingsRateBps: formatPercentage(0, language),
      creditLimit: '',
      lowStockThreshold: '',
    },
    toPayload: (values, requestId) => ({
      ...values,
      ...toTermsPayload(values),
      openedAt: toTimestamp(values.openedAt),
      sims: values.sims.map(toSimPayload),
      requestId,
    }),
    onSaved: onDismiss,
  });
  const { value: sims, onChange: setSims } = form.bindField('sims');
  return (
    <FormDialog
      isWide
      title={t('console:affiliations.add')}
      confirmLabel={t('console:shared.create')}
      {...{ form, onDismiss }}
    >
      <Columns>
        <RecordField
          label={t('roles.agent')}
          source={ACTIVE_AGENT_SOURCE}
          {...form.bindField('userId')}
        />
        <TextField
          label={t('console:affiliation.operator')}
          autoFocus={userId !== ''}
          {...form.bindField('operatorName')}
        />
      </Columns>
      <OpeningTimeField {...form.bindField('openedAt')} />
      <Columns>
        <AmountTextField
          label={t('figures.cashDebt')}
          hint={t('console:affiliation.debtHint')}
          {...form.bindField('cashDebt')}
        />
        <AmountTextField
          label={t('figures.savings')}
          {...form.bindField('savings')}
        />
      </Columns>
      {sims.map((_sim, index) => (
        <RemovableRow
          key={index}
          removeLabel={t('console:affiliation.removeSim')}
          onRemove={() => setSims(sims.toSpliced(index, 1))}
        >
          <SimFields form={form} path={`sims.${index}`} />
        </RemovableRow>
      ))}
      <Button
        variant="link"
        icon="plus"
        label={t('console:affiliation.addSim')}
        isDisabled={sims.length >= MAX_SIM_COUNT}
        onPress={() => setSims([...sims, EMPTY_SIM])}
      />
      <SectionTitle>{t('console:affiliation.termsTitle')}</SectionTitle>
      <TermsFields form={form} />
    </FormDialog>
  );
}
