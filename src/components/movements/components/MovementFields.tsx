import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, listMonths } from '../../../../domain/calendar';
import { listOpenSims } from '../../../../domain/ledger/balances';
import { getFormShape } from '../../../../domain/movements/movementForm';
import {
  MOVEMENT_DEFINITIONS,
  requiresField,
} from '../../../../domain/movements/movementTypes';
import {
  ADJUSTMENT_DIRECTIONS,
  FIGURES,
  type Adjustment,
} from '../../../../domain/records';
import { isSupervisor } from '../../../../domain/scope';
import {
  useFormatters,
  useSession,
  useToday,
  type FieldBinding,
} from '../../../hooks';
import { joinParts } from '../../../utils/text';
import {
  AGENT_SOURCE,
  ErrorNotice,
  FieldSet,
  RecordField,
  SegmentedControl,
  SelectField,
  TextField,
} from '../../common';
import type { MovementForm } from '../hooks/useMovementForm';

const COMMISSION_MONTH_COUNT = 12;

function AdjustmentFields({
  value,
  onChange,
}: FieldBinding<Adjustment>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        options={FIGURES.map((figure) => ({
          value: figure,
          label: t(`figures.${figure}`),
        }))}
        value={value.figure}
        onChange={(figure) => onChange({ ...value, figure })}
      />
      <SegmentedControl
        options={ADJUSTMENT_DIRECTIONS.map((direction) => ({
          value: direction,
          label: t(`movements.${direction}`),
        }))}
        value={value.direction}
        onChange={(direction) => onChange({ ...value, direction })}
      />
    </>
  );
}

function AgentField({ form }: Pick<MovementForm, 'form'>): ReactElement | null {
  const { t } = useTranslation();
  const { actor } = useSession();
  const isCollection = requiresField(getFormShape(form.values), 'fromAgentId');
  const label = t(isCollection ? 'movements.collectedFrom' : 'roles.agent');
  if (isSupervisor(actor)) {
    return (
      <RecordField
        label={label}
        source={AGENT_SOURCE}
        {...form.bindField('agentId')}
      />
    );
  }
  // Never preselected: naming who paid is the point of a collection.
  return isCollection ? (
    <SelectField
      label={label}
      options={[{ value: actor.userId, label: actor.userName }]}
      {...form.bindField('agentId')}
    />
  ) : null;
}

export function MovementFields({
  form,
  affiliations,
  affiliation,
}: MovementForm): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormatters();
  const { currentMonth } = useToday();
  const shape = getFormShape(form.values);
  const months = listMonths(
    addMonths(currentMonth, -COMMISSION_MONTH_COUNT),
    currentMonth
  );
  return (
    <>
      {shape.adjustment && (
        <AdjustmentFields {...form.bindField('adjustment')} />
      )}
      <FieldSet isDisabled={requiresField(shape, 'reversesId')}>
        <AgentField form={form} />
        <SelectField
          label={t('common.affiliation')}
          emptyText={t(
            affiliations.records
              ? 'balances.empty'
              : 'movements.chooseAgentFirst'
          )}
          options={(affiliations.records ?? []).map(
            ({ id, operatorName, cashDebt }) => ({
              value: id,
              label: operatorName,
              description: joinParts(
                t('figures.cashDebt'),
                formatAmount(cashDebt)
              ),
            })
          )}
          {...form.bindField('affiliationId')}
        />
      </FieldSet>
      {affiliations.records === undefined && (
        <ErrorNotice error={affiliations.error} />
      )}
      {requiresField(shape, 'simId') && (
        <SelectField
          label={t('common.sim')}
          emptyText={t(
            affiliation ? 'balances.noSims' : 'validation.affiliationRequired'
          )}
          options={(affiliation ? listOpenSims(affiliation) : []).map(
            (sim) => ({
              value: sim.id,
              label: t('movements.simOption', {
                sim: sim.msisdnMasked,
                amount: formatAmount(sim.uvStock),
              }),
            })
          )}
          {...form.bindField('simId')}
        />
      )}
      {requiresField(shape, 'commissionMonth') && (
        <SelectField
          label={t('common.month')}
          options={months.map((month) => ({
            value: month,
            label: formatMonth(month),
          }))}
          {...form.bindField('commissionMonth')}
        />
      )}
      <TextField
        label={t(
          requiresField(shape, 'note')
            ? 'common.reason'
            : 'movements.optionalNote'
        )}
        multiline
        {...form.bindField('note')}
      />
      {MOVEMENT_DEFINITIONS[shape.type].transferDirection && (
        <TextField
          label={t('movements.optionalReference')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.bindField('operatorReference')}
        />
      )}
    </>
  );
}
