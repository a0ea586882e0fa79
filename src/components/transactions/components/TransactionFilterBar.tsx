import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DIRECTIONS, TRANSACTION_STATUSES } from '../../../../domain/records';
import { isSupervisor } from '../../../../domain/scope';
import { useSession } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import {
  ChipRow,
  AGENT_SOURCE,
  FilterChip,
  PeriodChip,
  RecordFilterChip,
  SearchField,
  Stack,
} from '../../common';
import type { TransactionList } from '../hooks/useTransactionList';

export function TransactionFilterBar({
  search,
  filters,
  updateFilters,
  affiliations,
}: TransactionList): ReactElement {
  const { t } = useTranslation();
  const { actor } = useSession();
  const allOption = { value: null, label: t('common.all') };
  const simOptions = affiliations.flatMap(({ sims, operatorName }) =>
    Object.values(sims).map(({ id, msisdnMasked, closed }) => ({
      value: id,
      label: msisdnMasked,
      description: joinParts(operatorName, closed && t('balances.closed')),
    }))
  );
  return (
    <Stack gap="xs">
      <SearchField label={t('transactions.search')} {...search.field} />
      <ChipRow>
        <PeriodChip
          value={filters.period}
          onChange={(period) => updateFilters({ period })}
        />
        <FilterChip
          label={t('transactions.status')}
          options={[
            allOption,
            ...TRANSACTION_STATUSES.map((value) => ({
              value,
              label: t(`statuses.${value}`),
            })),
          ]}
          value={filters.status}
          onChange={(status) => updateFilters({ status })}
        />
        <FilterChip
          label={t('transactions.type')}
          options={[
            allOption,
            ...DIRECTIONS.map((value) => ({
              value,
              label: t(`sources.${value}`),
            })),
          ]}
          value={filters.direction}
          onChange={(direction) => updateFilters({ direction })}
        />
        {isSupervisor(actor) && (
          <RecordFilterChip
            label={t('roles.agent')}
            source={AGENT_SOURCE}
            value={filters.agentId}
            onChange={(agentId) => updateFilters({ agentId, simId: null })}
          />
        )}
        <FilterChip
          label={t('common.sim')}
          emptyText={t(
            isSupervisor(actor) && !filters.agentId
              ? 'movements.chooseAgentFirst'
              : 'balances.noSims'
          )}
          options={simOptions.length === 0 ? [] : [allOption, ...simOptions]}
          value={filters.simId}
          onChange={(simId) => updateFilters({ simId })}
        />
      </ChipRow>
    </Stack>
  );
}
