import type { ConsoleTexts } from '../locales/en';

export type PageName = Exclude<keyof ConsoleTexts, 'shared'>;

export type ConsoleRoutes = Record<PageName, { id?: string } | undefined>;

export interface PageProps {
  /** The record that the address names. */
  id: string | null;
}
