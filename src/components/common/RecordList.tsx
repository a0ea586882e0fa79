import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../App.styles';
import type { ListState } from '../../hooks';
import { Stack } from './Layout';
import { ListPlaceholder, LoadMoreButton, StaleNotice } from './ListStates';
import type { EmptyStateProps } from './States';

interface RecordListProps<T> {
  list: ListState<T>;
  empty: EmptyStateProps;
  renderRecord(record: T, previous: T | undefined): ReactElement;
  header?: ReactNode;
}

export function RecordList<T extends { id: string }>({
  list,
  empty,
  renderRecord,
  header,
}: RecordListProps<T>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [hasScrolled, setHasScrolled] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await list.refresh();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={list.records}
      keyExtractor={(record) => record.id}
      renderItem={({ item, index }) =>
        renderRecord(item, list.records?.[index - 1])
      }
      ListHeaderComponent={
        <Stack>
          <StaleNotice list={list} />
          {header}
        </Stack>
      }
      ListEmptyComponent={<ListPlaceholder list={list} empty={empty} />}
      ListFooterComponent={<LoadMoreButton list={list} />}
      onScroll={() => setHasScrolled(true)}
      // Otherwise a first page that ends near the screen's edge reads the second.
      onEndReached={hasScrolled && !list.error ? list.loadMore : undefined}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      // A record that arrives at the top must be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
