import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../common';

function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.crashTitle')}
      hint={t('common.crashHint')}
    >
      <Button label={t('common.backToHome')} onPress={onRestart} />
    </EmptyState>
  );
}

interface ErrorBoundaryProps {
  onError?(error: unknown): void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError?.(error);
  }

  render(): ReactNode {
    if (this.state.hasCrashed) {
      return (
        <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
      );
    }
    return this.props.children;
  }
}
