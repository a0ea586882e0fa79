import type { ReactElement } from 'react';
import { AppShell } from '../src/components/shell';
import type { CoreServices } from '../src/types/services';
import {
  AdministratorGate,
  ConsoleNavigator,
  ConsoleTextProvider,
} from './components/shell';

interface ConsoleAppProps {
  services: CoreServices;
}

export function ConsoleApp({ services }: ConsoleAppProps): ReactElement {
  return (
    <AppShell services={services}>
      <ConsoleTextProvider>
        <AdministratorGate>
          <ConsoleNavigator />
        </AdministratorGate>
      </ConsoleTextProvider>
    </AppShell>
  );
}
