import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useLanguage } from '../../../src/hooks';
import { createConsoleTranslator } from '../../locales';

/** Adds the console's namespace, which the phone bundle does not carry. */
export function ConsoleTextProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const language = useLanguage();
  const translator = useMemo(
    () => createConsoleTranslator(language),
    [language]
  );
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
