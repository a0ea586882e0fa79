import Config from 'react-native-config';
import type { FirebaseSettings } from '../firebase/clients';

export const SENTRY_DSN = Config.GUINZE_SENTRY_DSN;
export const MAPS_API_KEY = Config.GUINZE_MAPS_API_KEY;

function getRequiredSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is empty: set it in .env and rebuild the app`);
  }
  return value;
}

export function getFirebaseSettings(): FirebaseSettings {
  return {
    apiKey: getRequiredSetting('GUINZE_FIREBASE_API_KEY'),
    projectId: getRequiredSetting('GUINZE_FIREBASE_PROJECT_ID'),
    region: getRequiredSetting('GUINZE_FIREBASE_REGION'),
  };
}
