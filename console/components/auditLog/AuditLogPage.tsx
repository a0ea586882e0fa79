import { useState, type ReactElement } from 'react';
import type { AuditAction } from '../../../domain/api';
import { getTimeRange, type Period } from '../../../domain/calendar';
import { buildAuditLogQuery } from '../../../domain/queries/administration';
import type { AuditEntry } from '../../../domain/records';
import {
  Button,
  FilterChip,
  PeriodChip,
  RecordFilterChip,
  type Option,
} from '../../../src/components/common';
import {
  useFormatters,
  useLanguage,
  usePagedRecords,
  useSession,
} from '../../../src/hooks';
import { useConsoleText, type ConsoleText } from '../../hooks';
import { ALL_MEMBERS_SOURCE, Page, RecordTable, type Column } from '../common';
import { describeDetails } from './describeDetails';

function listActionOptions(t: ConsoleText): Option<AuditAction | null>[] {
  const labelsByTarget = t('auditActions', { returnObjects: true });
  const options = Object.entries(labelsByTarget).flatMap(([target, labels]) =>
    Object.entries(labels).map(([verb, label]) => ({
      value: `${target}.${verb}` as AuditAction,
      label,
    }))
  );
  options.sort((left, right) => left.label.localeCompare(right.label));
  return [{ value: null, label: t('common.all') }, ...options];
}

export function AuditLogPage(): ReactElement {
  const t = useConsoleText();
  const language = useLanguage();
  const { formatInstant } = useFormatters();
  const { actor, workspace } = useSession();
  const [actorId, setActorId] = useState<string | null>(null);
  const [action, setAction] = useState<AuditAction | null>(null);
  const [period, setPeriod] = useState<Period | null>(null);
  const range = period && getTimeRange(period, workspace.timezone);
  const list = usePagedRecords(
    buildAuditLogQuery(actor, { actorId, action, range })
  );
  const columns: Column<AuditEntry>[] = [
    {
      title: t('console:shared.date'),
      weight: 1.4,
      renderCell: ({ at }) => formatInstant(at),
    },
    {
      title: t('console:auditLog.person'),
      weight: 1.3,
      renderCell: ({ actorName }) => actorName,
    },
    {
      title: t('console:auditLog.action'),
      weight: 1.7,
      renderCell: (entry) => t(`auditActions.${entry.action}`),
    },
    {
      title: t('console:auditLog.change'),
      weight: 3.6,
      renderCell: ({ details }) =>
        describeDetails(details, t, language) || null,
    },
    {
      title: t('console:auditLog.details.deviceId'),
      weight: 1.4,
      renderCell: ({ deviceId }) => deviceId || null,
    },
  ];
  const filters = (
    <>
      <RecordFilterChip
        label={t('console:auditLog.person')}
        source={ALL_MEMBERS_SOURCE}
        value={actorId}
        onChange={setActorId}
      />
      <FilterChip
        label={t('console:auditLog.action')}
        options={listActionOptions(t)}
        value={action}
        onChange={setAction}
      />
      <PeriodChip value={period} onChange={setPeriod} />
    </>
  );
  return (
    <Page
      title={t('console:auditLog.title')}
      description={t('console:auditLog.description')}
      actions={
        <Button
          variant="secondary"
          icon="refresh"
          label={t('console:shared.refresh')}
          onPress={list.refresh}
        />
      }
    >
      <RecordTable
        label={t('console:auditLog.title')}
        list={list}
        columns={columns}
        filters={filters}
        empty={{ icon: 'history', title: t('console:auditLog.empty') }}
      />
    </Page>
  );
}
