import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buildAgentAffiliationsQuery } from '../../../domain/queries/affiliations';
import { buildAffiliationHistoryQuery } from '../../../domain/queries/reports';
import type { Affiliation } from '../../../domain/records';
import { isSupervisor } from '../../../domain/scope';
import { spacing } from '../../App.styles';
import {
  useIsSplitView,
  usePagedRecords,
  useRecords,
  useSession,
  useStackNavigation,
} from '../../hooks';
import type { StackRoutes } from '../../types/navigation';
import { joinParts } from '../../utils/text';
import {
  Chip,
  ChipRow,
  AGENT_SOURCE,
  EmptyState,
  ListPlaceholder,
  QueryView,
  RecordField,
  Screen,
  SplitView,
  Stack,
  TabHeader,
} from '../common';
import { PeriodList } from './PeriodList';
import { StatementScreen } from './StatementScreen';

type StatementRequest = StackRoutes['Statement'];

interface AgentStatementsProps {
  affiliations: Affiliation[];
  onOpen(request: StatementRequest): void;
}

function AgentStatements({
  affiliations,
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
      onOpen={(period) => onOpen({ affiliationId, period })}
    />
  );
}

export function StatementsScreen(): ReactElement {
  const { t } = useTranslation();
  const { actor, scopeName } = useSession();
  const navigation = useStackNavigation();
  const isSplitView = useIsSplitView();
  const [chosenAgentId, setAgentId] = useState(
    isSupervisor(actor) ? undefined : actor.userId
  );
  const firstAgent = usePagedRecords(
    { ...AGENT_SOURCE.buildQuery(actor, ''), limit: 1 },
    { isEnabled: chosenAgentId === undefined }
  );
  const agentId = chosenAgentId ?? firstAgent.records?.[0]?.id ?? '';
  const [selected, setSelected] = useState<StatementRequest>();
  // Home's cached page stands in, so the months load in the first round trip.
  const { records: placeholderData } = usePagedRecords(
    buildAgentAffiliationsQuery(actor, agentId),
    { isEnabled: false, isLive: !isSupervisor(actor) }
  );
  const affiliationsQuery = useRecords(
    'affiliations',
    agentId === '' ? null : buildAffiliationHistoryQuery(actor, agentId),
    { staleTime: Infinity, placeholderData }
  );
  const openStatement = isSplitView
    ? setSelected
    : (request: StatementRequest) => navigation.navigate('Statement', request);

  return (
    <SplitView
      detail={
        selected && (
          <StatementScreen key={JSON.stringify(selected)} {...selected} />
        )
      }
    >
      <Screen
        hasOwnScroll
        header={
          <TabHeader title={t('statements.title')} subtitle={scopeName} />
        }
      >
        {isSupervisor(actor) && (
          <Stack style={styles.agentField}>
            <RecordField
              label={t('roles.agent')}
              source={AGENT_SOURCE}
              value={agentId}
              onChange={setAgentId}
            />
          </Stack>
        )}
        {agentId === '' ? (
          <ListPlaceholder
            list={firstAgent}
            empty={{
              icon: 'file-document-outline',
              title: t('statements.empty'),
            }}
          />
        ) : (
          <QueryView query={affiliationsQuery}>
            {(affiliations) => (
              <AgentStatements
                affiliations={affiliations}
                onOpen={openStatement}
              />
            )}
          </QueryView>
        )}
      </Screen>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  agentField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
