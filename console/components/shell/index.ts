export { AdministratorGate } from './AdministratorGate';
export { ConsoleNavigator } from './ConsoleNavigator';
export { ConsoleTextProvider } from './ConsoleTextProvider';
export { MissingSettings } from './MissingSettings';
