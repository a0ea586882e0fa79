import type { Language } from '../../domain/language';
import type { AppServices, CoreServices } from '../types/services';
import type { LocalSession } from '../types/session';
import { createRequiredContext } from './createRequiredContext';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

export interface PreferencesState {
  preferences: Preferences;
  updatePreferences(changes: Partial<Preferences>): void;
}

export interface SessionState extends LocalSession {
  signOut(): Promise<void>;
}

export const [ServicesContext, useServices] =
  createRequiredContext<CoreServices>('ServicesContext');

export const [AppServicesContext, useAppServices] =
  createRequiredContext<AppServices>('AppServicesContext');

export const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesState>('PreferencesContext');

export const [SessionContext, useSession] =
  createRequiredContext<SessionState>('SessionContext');

/** False while the device has no network or the server does not answer. */
export const [OnlineContext, useIsOnline] =
  createRequiredContext<boolean>('OnlineContext');

export const [ToastContext, useToast] =
  createRequiredContext<(message: string) => void>('ToastContext');
