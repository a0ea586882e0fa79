import { ConsoleApp } from './ConsoleApp';
import { MissingSettings } from './components/shell';
import { createBrowserServices } from './services/browserServices';
import { mountPage } from './services/mountPage';
import { FIREBASE_SETTINGS, MISSING_SETTING_NAMES } from './services/settings';

mountPage(
  MISSING_SETTING_NAMES.length > 0 ? (
    <MissingSettings names={MISSING_SETTING_NAMES} />
  ) : (
    <ConsoleApp services={createBrowserServices(FIREBASE_SETTINGS)} />
  )
);
