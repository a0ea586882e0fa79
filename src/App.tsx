import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootNavigator } from './components/navigation';
import { AppShell } from './components/shell';
import { AppServicesContext } from './hooks';
import type { AppServices } from './types/services';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <AppServicesContext value={services}>
        <AppShell
          services={services}
          onSessionEnd={services.documents.deleteDownloads}
        >
          <RootNavigator />
        </AppShell>
      </AppServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
