import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollectionName } from '../../../domain/records';
import {
  getRecordKey,
  usePagedRecords,
  useRecord,
  useSearchText,
  useSession,
} from '../../hooks';
import { Dialog } from './Dialog';
import { ListPlaceholder, LoadMoreButton } from './ListStates';
import { OptionList, type Option } from './OptionDialog';
import type { RecordSource } from './recordSources';
import { SearchField } from './SearchField';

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
          empty={{
            icon: 'magnify',
            title: t(searchText === '' ? 'common.noChoices' : 'common.noMatch'),
          }}
        />
      )}
      <LoadMoreButton list={list} />
    </Dialog>
  );
}
