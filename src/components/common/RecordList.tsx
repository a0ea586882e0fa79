import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../App.styles';
import {
  useErrorText,
  useFormatters,
  useIsOnline,
  type ListState,
} from '../../hooks';
import { Button } from './Button';
import { Stack } from './Layout';
import { Notice } from './Notice';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  type EmptyStateProps,
} from './States';

interface ListStatusProps {
  list: ListState<unknown>;
}

interface ListPlaceholderProps extends ListStatusProps {
  empty: EmptyStateProps;
}

interface RecordListProps<T> {
  list: ListState<T>;
  empty: EmptyStateProps;
  renderRecord(record: T, previous: T | undefined): ReactElement;
  header?: ReactNode;
}

/** Says how old the records are when they could not be refreshed. */
export function StaleNotice({ list }: ListStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeInstant } = useFormatters();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  if (list.records === undefined || (isOnline && !list.error)) {
    return null;
  }
  const age = t('common.lastUpdated', {
    time: formatRelativeInstant(new Date(list.updatedAtMs)),
  });
  return (
    <View style={styles.notice}>
      <Notice
        icon="history"
        text={isOnline ? `${getErrorText(list.error)} ${age}` : age}
      >
        {isOnline && (
          <Button
            variant="link"
            label={t('common.retry')}
            onPress={list.refresh}
          />
        )}
      </Notice>
    </View>
  );
}

/** What a list shows while it has no records. An error never reads as empty. */
export function ListPlaceholder({
  list,
  empty,
}: ListPlaceholderProps): ReactElement {
  if (list.error) {
    return <ErrorState error={list.error} onRetry={list.refresh} />;
  }
  return list.records === undefined ? (
    <LoadingState />
  ) : (
    <EmptyState {...empty} />
  );
}

export function LoadMoreButton({ list }: ListStatusProps): ReactElement | null {
  const { t } = useTranslation();
  if (!list.hasMore) {
    return null;
  }
  return (
    <Button
      variant="link"
      label={t('common.loadMore')}
      isBusy={list.isFetching}
      onPress={list.loadMore}
    />
  );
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
  notice: { marginBottom: spacing.md },
});
