import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Affiliation } from '../../../domain/records';
import type { StatementRequest } from '../../types/navigation';
import { joinParts } from '../../utils/text';
import { Chip, ChipRow, EmptyState } from '../common';
import { PeriodList } from './PeriodList';

interface AgentStatementsProps {
  affiliations: Affiliation[];
  /** The statement that is shown beside the list. */
  selected: StatementRequest | undefined;
  onOpen(request: StatementRequest): void;
}

export function AgentStatements({
  affiliations,
  selected,
  onOpen,
}: AgentStatementsProps): ReactElement {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string>();
  const choices = [...affiliations].sort(
    (left, right) =>
      Number(left.closed) - Number(right.closed) ||
      right.cashDebtValue - left.cashDebtValue
  );
  const affiliationId = (
    choices.find(({ id }) => id === chosenId) ?? choices[0]
  )?.id;
  if (affiliationId === undefined) {
    return (
      <EmptyState icon="file-document-outline" title={t('statements.empty')} />
    );
  }
  const chips = choices.length > 1 && (
    <ChipRow>
      {choices.map(({ id, operatorName, posName, closed }) => (
        <Chip
          key={id}
          label={joinParts(
            operatorName,
            closed && posName,
            closed && t('balances.closed')
          )}
          isSelected={id === affiliationId}
          onPress={() => setChosenId(id)}
        />
      ))}
    </ChipRow>
  );
  return (
    <PeriodList
      affiliationId={affiliationId}
      header={chips}
      selectedPeriod={
        selected?.affiliationId === affiliationId ? selected.period : undefined
      }
      onOpen={(period) => onOpen({ affiliationId, period })}
    />
  );
}
