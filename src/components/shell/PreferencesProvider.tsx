import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { resolveLanguage } from '../../../domain/language';
import { THEMES } from '../../App.styles';
import {
  PreferencesContext,
  useServices,
  useStoredValue,
  type Preferences,
} from '../../hooks';
import { createTranslator } from '../../locales';

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  language: 'system',
};

export function PreferencesProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const { device } = useServices();
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { initialValue, storeValue } =
    useStoredValue<Preferences>('preferences');
  const [edited, setEdited] = useState<Preferences>();
  const preferences = edited ?? initialValue ?? DEFAULT_PREFERENCES;
  const theme =
    preferences.theme === 'system' ? systemTheme : preferences.theme;
  const language =
    preferences.language === 'system'
      ? resolveLanguage(device.getLanguageTag())
      : preferences.language;
  const translator = useMemo(() => createTranslator(language), [language]);

  function updatePreferences(changes: Partial<Preferences>): void {
    const updated = { ...preferences, ...changes };
    setEdited(updated);
    storeValue(updated);
  }

  if (initialValue === undefined) {
    return null;
  }
  return (
    <PreferencesContext value={{ preferences, updatePreferences }}>
      <I18nextProvider i18n={translator}>
        <PaperProvider theme={THEMES[theme]}>{children}</PaperProvider>
      </I18nextProvider>
    </PreferencesContext>
  );
}
