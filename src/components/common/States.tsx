import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../../App.styles';
import { useErrorText, usePalette } from '../../hooks';
import { IconDisc, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Button } from './Button';
import { Stack } from './Layout';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Stack style={styles.state}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={palette.accent}
      />
    </Stack>
  );
}

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  hint,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack gap="md" style={styles.state}>
      <IconDisc name={icon} size={56} />
      <AppText isStrong isCentered>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText variant="label" tone="muted" isCentered>
          {hint}
        </AppText>
      )}
      {children}
    </Stack>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      hint={getErrorText(error)}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryViewProps<T> {
  query: UseQueryResult<T>;
  children(data: T): ReactNode;
}

/** Renders a query's data, or its loading or error state while it has none. */
export function QueryView<T>({
  query,
  children,
}: QueryViewProps<T>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error !== null) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <LoadingState />;
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xl * 2,
  },
});
