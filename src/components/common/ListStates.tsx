import type { ReactElement } from 'react';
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

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
