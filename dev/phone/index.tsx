// The entry of debug builds: the phone's services against `npm run dev`.
import { Suspense, use, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { loadDevelopmentServices } from './developmentServices';

const servicesPromise = loadDevelopmentServices();

function DevelopmentApp(): ReactElement {
  return <App services={use(servicesPromise)} />;
}

function Root(): ReactElement {
  return (
    <Suspense>
      <DevelopmentApp />
    </Suspense>
  );
}

AppRegistry.registerComponent(appName, () => Root);
