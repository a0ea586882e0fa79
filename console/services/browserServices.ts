import { browserSessionPersistence } from 'firebase/auth';
import { createBackend } from '../../src/services/firebase/backend';
import {
  createFirebaseClients,
  type FirebaseSettings,
} from '../../src/services/firebase/clients';
import type { CoreServices } from '../../src/types/services';
import { BrowserDatePicker } from '../components/common/BrowserDatePicker';
import { createBrowserDevice } from './browserDevice';
import { createWebStore } from './webStore';

/** Tokens and cached lists end with the tab. Only the device identity outlives it. */
export function createBrowserServices(
  settings: FirebaseSettings
): CoreServices {
  return {
    backend: createBackend(
      createFirebaseClients(settings, browserSessionPersistence)
    ),
    storage: createWebStore(sessionStorage, 'guinze'),
    secureStorage: createWebStore(sessionStorage, 'guinze.secure'),
    device: createBrowserDevice(createWebStore(localStorage, 'guinze')),
    DatePicker: BrowserDatePicker,
  };
}
