import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '../../hooks';
import type { CoreServices } from '../../types/services';
import { AppFrame } from './AppFrame';
import { ConnectionProvider } from './ConnectionProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { PreferencesProvider } from './PreferencesProvider';
import { SessionGate } from './SessionGate';
import { ToastProvider } from './ToastProvider';

interface AppShellProps {
  services: CoreServices;
  /** Deletes what a session left on the device, besides its cached queries. */
  onSessionEnd?(): Promise<void>;
  /** Rendered once a member is signed in. */
  children: ReactNode;
}

/** Theme, language, connection state and sign-in, for the app and the console. */
export function AppShell({
  services,
  onSessionEnd,
  children,
}: AppShellProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <PreferencesProvider>
          <ConnectionProvider>
            <AppFrame>
              <ErrorBoundary onError={services.crashReporter?.reportError}>
                <ToastProvider>
                  <SessionGate onSessionEnd={onSessionEnd}>
                    {children}
                  </SessionGate>
                </ToastProvider>
              </ErrorBoundary>
            </AppFrame>
          </ConnectionProvider>
        </PreferencesProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
