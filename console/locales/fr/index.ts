import type { ConsoleTexts } from '../en';
import { profile } from './profile';
import { shared } from './shared';

export const fr: ConsoleTexts = {
  profile,
  shared,
};
