import { profile } from './profile';
import { shared } from './shared';

/** Every key but `shared` names a page, and has a `title`. */
export const en = {
  profile,
  shared,
};

export type ConsoleTexts = typeof en;
