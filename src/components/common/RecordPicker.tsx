import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildActiveMembersQuery } from '../../../domain/queries/members';
import type { PagedQuerySpec } from '../../../domain/queries/querySpec';
import type { CollectionName, Collections } from '../../../domain/records';
import type { Principal, Role } from '../../../domain/scope';
import {
  getRecordKey,
  usePagedRecords,
  useRecord,
  useSearchText,
  useSession,
} from '../../hooks';
import { Dialog } from './Dialog';
import { OptionList, type Option } from './OptionDialog';
import { ListPlaceholder, LoadMoreButton } from './RecordList';
import { SearchField } from './SearchField';

/** A collection that is too large to list whole, and how to search it. */
export interface RecordSource<Name extends CollectionName> {
  collection: Name;
  buildQuery(principal: Principal, searchText: string): PagedQuerySpec<Name>;
  describeRecord(record: Collections[Name]): Omit<Option, 'value'>;
}

export function createMemberSource(role: Role | null): RecordSource<'users'> {
  return {
    collection: 'users',
    buildQuery: (principal, searchText) =>
      buildActiveMembersQuery(principal, role, searchText),
    describeRecord: (user) => ({
      label: user.displayName,
      description: user.posName ?? user.branchName ?? undefined,
    }),
  };
}

/** Returns the chosen record's label, or undefined when `id` is null. */
export function useRecordLabel<Name extends CollectionName>(
  source: RecordSource<Name>,
  id: string | null
): string | undefined {
  const { data } = useRecord(source.collection, id, { staleTime: Infinity });
  if (id === null) {
    return undefined;
  }
  return data === undefined ? '…' : source.describeRecord(data).label;
}

interface RecordPickerProps<Name extends CollectionName> {
  title: string;
  source: RecordSource<Name>;
  value: string | null;
  /** Adds a first option that selects null. */
  noneLabel?: string;
  onSelect(id: string | null): void;
  onDismiss(): void;
}

export function RecordPicker<Name extends CollectionName>({
  title,
  source,
  value,
  noneLabel,
  onSelect,
  onDismiss,
}: RecordPickerProps<Name>): ReactElement {
  const { t } = useTranslation();
  const { actor } = useSession();
  const queryClient = useQueryClient();
  const { field, searchText } = useSearchText();
  const list = usePagedRecords(source.buildQuery(actor, searchText));
  const records = list.records ?? [];
  const options: Option<string | null>[] = [
    ...(noneLabel === undefined ? [] : [{ value: null, label: noneLabel }]),
    ...records.map((record) => ({
      ...source.describeRecord(record),
      value: record.id,
    })),
  ];

  function selectRecord(id: string | null): void {
    const record = records.find((candidate) => candidate.id === id);
    queryClient.setQueryData(getRecordKey(source.collection, id), record);
    onDismiss();
    onSelect(id);
  }

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <SearchField label={t('common.searchByName')} {...field} />
      <OptionList options={options} value={value} onSelect={selectRecord} />
      {records.length === 0 && (
        <ListPlaceholder
          list={list}
          empty={{ icon: 'magnify', title: t('common.noMatch') }}
        />
      )}
      <LoadMoreButton list={list} />
    </Dialog>
  );
}
