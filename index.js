import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createPhoneBackend, createPhoneServices } from './src/services/phone';

const services = createPhoneServices(createPhoneBackend());

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
