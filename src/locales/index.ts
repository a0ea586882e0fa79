// Hermes has no Intl.PluralRules, without which French zero reads as a plural.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../../domain/language';
import { en, type Texts } from './en';
import { fr } from './fr';

const APP_TEXTS: Record<Language, Texts> = { en, fr };

/** The texts of each i18next namespace. The console declares one more. */
export interface Namespaces {
  translation: Texts;
}

export function createTranslator(
  language: Language,
  extraNamespaces: Partial<Namespaces> = {}
): i18n {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: {
      [language]: { translation: APP_TEXTS[language], ...extraNamespaces },
    },
    initAsync: false,
    // React Native renders text as text, so nothing needs escaping.
    interpolation: { escapeValue: false },
  });
  return translator;
}
