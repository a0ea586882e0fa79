import { en as consoleEn } from '../../console/locales/en';
import { fr as consoleFr } from '../../console/locales/fr';
import { en } from '../../src/locales/en';
import { fr } from '../../src/locales/fr';

export const TOUR_TEXTS = {
  en: { ...en, console: consoleEn },
  fr: { ...fr, console: consoleFr },
};
