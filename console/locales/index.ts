import type { i18n } from 'i18next';
import type { Language } from '../../domain/language';
import { createTranslator } from '../../src/locales';
import { en, type ConsoleTexts } from './en';
import { fr } from './fr';

declare module '../../src/locales' {
  interface Namespaces {
    console: ConsoleTexts;
  }
}

const CONSOLE_TEXTS: Record<Language, ConsoleTexts> = { en, fr };

export function createConsoleTranslator(language: Language): i18n {
  return createTranslator(language, { console: CONSOLE_TEXTS[language] });
}
