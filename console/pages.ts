import type { ComponentType } from 'react';
import type { IconName } from '../src/components/common';
import { ProfilePage } from './components/profile';
import type { PageName, PageProps } from './types/navigation';

export const SECTIONS = ['network', 'books', 'oversight'] as const;

export interface PageDefinition {
  /** Its address is `?page=<name>`, and its title `console:<name>.title`. */
  name: PageName;
  Component: ComponentType<PageProps>;
  /** Its entry in the sidebar. */
  menu?: { section: (typeof SECTIONS)[number]; icon: IconName };
  /** For a detail page, the entry that stays selected in the sidebar. */
  parent?: PageName;
  needsFieldModule?: boolean;
}

/** The first page is the default one. */
export const PAGES: PageDefinition[] = [
  { name: 'profile', Component: ProfilePage },
];
