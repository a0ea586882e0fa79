import type { ConsoleTexts } from '../en';
import { affiliation } from './affiliation';
import { affiliations } from './affiliations';
import { auditLog } from './auditLog';
import { branches } from './branches';
import { devices } from './devices';
import { member } from './member';
import { members } from './members';
import { pointsOfSale } from './pointsOfSale';
import { profile } from './profile';
import { roster } from './roster';
import { shared } from './shared';

export const fr: ConsoleTexts = {
  affiliation,
  affiliations,
  auditLog,
  branches,
  devices,
  member,
  members,
  pointsOfSale,
  profile,
  roster,
  shared,
};
