import { affiliation } from './affiliation';
import { affiliations } from './affiliations';
import { auditLog } from './auditLog';
import { branches } from './branches';
import { devices } from './devices';
import { feed } from './feed';
import { imports } from './imports';
import { member } from './member';
import { members } from './members';
import { monthEnd } from './monthEnd';
import { pointsOfSale } from './pointsOfSale';
import { profile } from './profile';
import { roster } from './roster';
import { shared } from './shared';
import { targets } from './targets';
import { verification } from './verification';

/** Every key but `shared` names a page, and has a `title`. */
export const en = {
  affiliation,
  affiliations,
  auditLog,
  branches,
  devices,
  feed,
  imports,
  member,
  members,
  monthEnd,
  pointsOfSale,
  profile,
  roster,
  shared,
  targets,
  verification,
};

export type ConsoleTexts = typeof en;
