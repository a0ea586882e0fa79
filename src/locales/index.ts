// Hermes has no Intl.PluralRules, without which French zero reads as a plural.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../../domain/language';
import { en } from './en';
import { fr } from './fr';

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    // React Native renders text as text, so nothing needs escaping.
    interpolation: { escapeValue: false },
  });
  return translator;
}
