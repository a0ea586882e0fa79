import type { ComponentType } from 'react';
import type { IconName } from '../src/components/common';
import { AffiliationPage, AffiliationsPage } from './components/affiliations';
import { AuditLogPage } from './components/auditLog';
import { BranchesPage, PointsOfSalePage } from './components/branches';
import { DevicesPage } from './components/devices';
import { FeedPage } from './components/feed';
import { ImportsPage } from './components/imports';
import { MemberPage, MembersPage } from './components/members';
import { MonthEndPage } from './components/monthEnd';
import { ProfilePage } from './components/profile';
import { RosterPage } from './components/roster';
import { TargetsPage } from './components/targets';
import { VerificationPage } from './components/verification';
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
  {
    name: 'members',
    Component: MembersPage,
    menu: { section: 'network', icon: 'account-group-outline' },
  },
  { name: 'member', Component: MemberPage, parent: 'members' },
  { name: 'roster', Component: RosterPage, parent: 'members' },
  {
    name: 'devices',
    Component: DevicesPage,
    menu: { section: 'network', icon: 'cellphone-key' },
  },
  {
    name: 'branches',
    Component: BranchesPage,
    menu: { section: 'network', icon: 'office-building-outline' },
  },
  {
    name: 'pointsOfSale',
    Component: PointsOfSalePage,
    menu: { section: 'network', icon: 'storefront-outline' },
  },
  {
    name: 'affiliations',
    Component: AffiliationsPage,
    menu: { section: 'books', icon: 'sim-outline' },
  },
  { name: 'affiliation', Component: AffiliationPage, parent: 'affiliations' },
  {
    name: 'imports',
    Component: ImportsPage,
    menu: { section: 'books', icon: 'file-upload-outline' },
  },
  {
    name: 'feed',
    Component: FeedPage,
    menu: { section: 'books', icon: 'access-point' },
  },
  {
    name: 'monthEnd',
    Component: MonthEndPage,
    menu: { section: 'books', icon: 'calendar-check-outline' },
  },
  {
    name: 'targets',
    Component: TargetsPage,
    menu: { section: 'oversight', icon: 'bullseye-arrow' },
    needsFieldModule: true,
  },
  {
    name: 'verification',
    Component: VerificationPage,
    menu: { section: 'oversight', icon: 'scale-balance' },
  },
  {
    name: 'auditLog',
    Component: AuditLogPage,
    menu: { section: 'oversight', icon: 'history' },
  },
  { name: 'profile', Component: ProfilePage },
];
