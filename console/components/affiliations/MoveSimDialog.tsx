import type { ReactElement } from 'react';
import { buildAgentAffiliationsQuery } from '../../../domain/queries/affiliations';
import type { Affiliation, SimBalance } from '../../../domain/records';
import {
  AppText,
  ErrorNotice,
  FormDialog,
  Notice,
  RecordField,
  SelectField,
  type DismissProps,
} from '../../../src/components/common';
import { useFormatters, useRecords, useSession } from '../../../src/hooks';
import { useConsoleText, useOperationForm } from '../../hooks';
import { ACTIVE_AGENT_SOURCE } from '../common';

export interface SimProps {
  affiliation: Affiliation;
  sim: SimBalance;
}

function DebtChange({
  affiliation,
  change,
}: {
  affiliation: Affiliation;
  change: bigint;
}): ReactElement {
  const t = useConsoleText();
  const { formatAmount } = useFormatters();
  const { userName: name, cashDebt } = affiliation;
  return (
    <Notice
      tone="accent"
      text={t('console:affiliation.debtChange', {
        name,
        before: formatAmount(cashDebt),
        after: formatAmount(BigInt(cashDebt) + change),
      })}
    />
  );
}

export function MoveSimDialog({
  affiliation,
  sim,
  onDismiss,
}: SimProps & DismissProps): ReactElement {
  const t = useConsoleText();
  const { actor } = useSession();
  const { formatAmount } = useFormatters();
  const form = useOperationForm('moveSim', {
    initialValues: { agentId: '', toAffiliationId: '' },
    toPayload: ({ toAffiliationId }) => ({ simId: sim.id, toAffiliationId }),
    onSaved: onDismiss,
  });
  const { agentId, toAffiliationId } = form.values;
  const { data = [], error } = useRecords(
    'affiliations',
    agentId === '' ? null : buildAgentAffiliationsQuery(actor, agentId)
  );
  const targets = data.filter(({ id }) => id !== affiliation.id);
  const target = targets.find(({ id }) => id === toAffiliationId);
  return (
    <FormDialog
      title={t('console:affiliation.moveSimTitle', { sim: sim.msisdnMasked })}
      confirmLabel={t('console:affiliation.moveSim')}
      {...{ form, onDismiss }}
    >
      <AppText tone="muted">
        {t('console:affiliation.moveSimDescription', {
          amount: formatAmount(sim.uvStock),
        })}
      </AppText>
      <RecordField
        label={t('roles.agent')}
        source={ACTIVE_AGENT_SOURCE}
        value={agentId}
        onChange={(id) =>
          form.updateValues({ agentId: id, toAffiliationId: '' })
        }
      />
      <SelectField
        label={t('common.affiliation')}
        options={targets.map(({ id, operatorName, posName }) => ({
          value: id,
          label: operatorName,
          description: posName,
        }))}
        emptyText={t('console:affiliation.noTarget')}
        {...form.bindField('toAffiliationId')}
      />
      <ErrorNotice error={error} />
      {target && (
        <>
          <DebtChange affiliation={affiliation} change={-BigInt(sim.uvStock)} />
          <DebtChange affiliation={target} change={BigInt(sim.uvStock)} />
        </>
      )}
    </FormDialog>
  );
}
