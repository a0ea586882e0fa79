import type { FirebaseSettings } from '../../src/services/firebase/clients';

// Vite inlines these from the root `.env` file at build time.
const VARIABLE_NAMES = {
  apiKey: 'GUINZE_FIREBASE_API_KEY',
  projectId: 'GUINZE_FIREBASE_PROJECT_ID',
  region: 'GUINZE_FIREBASE_REGION',
};

export const MISSING_SETTING_NAMES = Object.values(VARIABLE_NAMES).filter(
  (name) => !import.meta.env[name]
);

export const FIREBASE_SETTINGS: FirebaseSettings = {
  apiKey: import.meta.env[VARIABLE_NAMES.apiKey],
  projectId: import.meta.env[VARIABLE_NAMES.projectId],
  region: import.meta.env[VARIABLE_NAMES.region],
};
