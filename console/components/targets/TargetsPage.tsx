import { useState, type ReactElement } from 'react';
import { KPI_NAMES, type KpiTargets } from '../../../domain/records';
import {
  ACTIVE_MEMBER_SOURCE,
  Button,
  ErrorNotice,
  QueryView,
  RecordFilterChip,
  Row,
  TextField,
} from '../../../src/components/common';
import {
  useFormatters,
  useInvalidation,
  useRecord,
  useSession,
} from '../../../src/hooks';
import { useConsoleText, useOperationForm } from '../../hooks';
import { Columns, Page, Panel } from '../common';

interface TargetsFormProps {
  title: string;
  userId: string | null;
  targets?: KpiTargets;
  /** What applies where a field is left empty. */
  defaults?: KpiTargets;
}

function TargetsForm({
  title,
  userId,
  targets = {},
  defaults = {},
}: TargetsFormProps): ReactElement {
  const t = useConsoleText();
  const { formatCount } = useFormatters();
  const invalidateCollections = useInvalidation();
  const formatTarget = (target?: number): string =>
    target === undefined ? '' : formatCount(target);
  const form = useOperationForm('setKpiTargets', {
    initialValues: {
      targets: Object.fromEntries(
        KPI_NAMES.map((name) => [name, formatTarget(targets[name])])
      ),
    },
    toPayload: (values) => ({
      userId,
      targets: Object.fromEntries(
        Object.entries(values.targets).filter(([, text]) => text.trim() !== '')
      ),
    }),
    onSaved: () => invalidateCollections(['users', 'workspaces']),
  });
  return (
    <Panel title={title}>
      <Columns minWidth={280}>
        {KPI_NAMES.map((name) => (
          <TextField
            key={name}
            label={t(`field.kpis.${name}`)}
            hint={
              defaults[name]
                ? t('console:targets.networkTarget', {
                    target: formatTarget(defaults[name]),
                  })
                : undefined
            }
            inputMode="numeric"
            onSubmitEditing={form.submit}
            {...form.bindPath(`targets.${name}`)}
          />
        ))}
      </Columns>
      <ErrorNotice error={form.submitError} />
      <Row>
        <Button
          label={t('common.save')}
          isBusy={form.isSubmitting}
          needsConnection
          onPress={form.submit}
        />
      </Row>
    </Panel>
  );
}

export function TargetsPage(): ReactElement {
  const t = useConsoleText();
  const [userId, setUserId] = useState<string | null>(null);
  const workspaceQuery = useRecord('workspaces', useSession().workspace.id);
  const userQuery = useRecord('users', userId);
  return (
    <Page
      title={t('console:targets.title')}
      description={t('console:targets.description')}
    >
      <Row>
        <RecordFilterChip
          label={t('field.member')}
          source={ACTIVE_MEMBER_SOURCE}
          value={userId}
          onChange={setUserId}
        />
      </Row>
      {userId === null ? (
        <QueryView query={workspaceQuery}>
          {({ kpiTargets }) => (
            <TargetsForm
              key={JSON.stringify(kpiTargets)}
              title={t('console:targets.network')}
              userId={null}
              targets={kpiTargets}
            />
          )}
        </QueryView>
      ) : (
        <QueryView query={userQuery}>
          {({ displayName, kpiTargets }) => (
            <TargetsForm
              key={userId + JSON.stringify(kpiTargets)}
              title={t('console:targets.member', { name: displayName })}
              userId={userId}
              targets={kpiTargets}
              defaults={workspaceQuery.data?.kpiTargets}
            />
          )}
        </QueryView>
      )}
    </Page>
  );
}
