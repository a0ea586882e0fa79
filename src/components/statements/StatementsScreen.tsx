import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buildAgentAffiliationsQuery } from '../../../domain/queries/affiliations';
import { buildAffiliationHistoryQuery } from '../../../domain/queries/reports';
import { isSupervisor } from '../../../domain/scope';
import { spacing } from '../../App.styles';
import {
  useIsWideWindow,
  usePagedRecords,
  useRecords,
  useSession,
  useStackNavigation,
} from '../../hooks';
import type { StatementRequest } from '../../types/navigation';
import {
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
import { AgentStatements } from './AgentStatements';
import { StatementScreen } from './StatementScreen';

export function StatementsScreen(): ReactElement {
  const { t } = useTranslation();
  const { actor, scopeName } = useSession();
  const navigation = useStackNavigation();
  const isSplitView = useIsWideWindow();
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
        selected ? (
          <StatementScreen key={JSON.stringify(selected)} {...selected} />
        ) : (
          agentId !== '' && (
            <EmptyState
              icon="gesture-tap"
              title={t('statements.selectPeriod')}
            />
          )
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
              onChange={(id) => {
                setAgentId(id);
                setSelected(undefined);
              }}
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
                selected={selected}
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
  agentField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
