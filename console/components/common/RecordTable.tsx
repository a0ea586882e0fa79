import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ListPlaceholder,
  LoadMoreButton,
  Row,
  SearchField,
  Stack,
  StaleNotice,
  type EmptyStateProps,
} from '../../../src/components/common';
import type { FieldBinding, ListState } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { Table, type TableProps } from './Table';

interface RecordTableProps<T> extends Pick<TableProps<T>, 'label' | 'columns'> {
  list: ListState<T>;
  empty: EmptyStateProps;
  search?: FieldBinding<string> & { label: string };
  /** Chips shown beside the search field. */
  filters?: ReactNode;
}

/** A table of a paged list, with its search, filters and states. */
export function RecordTable<T extends { id: string }>({
  list,
  empty,
  search,
  filters,
  ...tableProps
}: RecordTableProps<T>): ReactElement {
  const t = useConsoleText();
  const rows = list.records ?? [];
  const placeholder: EmptyStateProps = search?.value
    ? { icon: 'magnify', title: t('common.noMatch') }
    : empty;
  return (
    <Stack gap="md">
      {search || filters ? (
        <Row isWrapping>
          {search && (
            <View style={styles.search}>
              <SearchField {...search} />
            </View>
          )}
          {filters}
        </Row>
      ) : null}
      <StaleNotice list={list} />
      <Table
        {...tableProps}
        rows={rows}
        footer={
          rows.length === 0 ? (
            <ListPlaceholder list={list} empty={placeholder} />
          ) : (
            <LoadMoreButton list={list} />
          )
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  search: { width: 340, maxWidth: '100%' },
});
