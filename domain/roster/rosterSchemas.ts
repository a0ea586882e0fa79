import * as v from 'valibot';
import { openingEntries } from '../administration/affiliationSchemas';
import {
  identityEntries,
  workingHoursSchema,
} from '../administration/memberSchemas';
import type { RefusalReason } from '../api';
import { newPasswordSchema } from '../api/signIn';
import type { RefusalDetails } from '../refusal';
import { idSchema, nameSchema } from '../schemas';
import { ROLES } from '../scope';

export const MAX_ROSTER_CALL_MEMBER_COUNT = 20;
const MAX_AFFILIATION_COUNT = 10;

export const rosterMemberSchema = v.pipe(
  v.object({
    ...identityEntries,
    role: v.picklist(ROLES, 'roleUnknown'),
    branchName: v.nullable(nameSchema),
    posName: v.nullable(nameSchema),
    affiliations: v.pipe(
      v.array(v.object(openingEntries)),
      v.maxLength(MAX_AFFILIATION_COUNT, 'tooManyAffiliations')
    ),
  }),
  v.forward(
    v.check(
      ({ role, branchName }) => role === 'networkAdmin' || branchName !== null,
      'required'
    ),
    ['branchName']
  ),
  v.forward(
    v.check(
      ({ role, posName }) => role !== 'agent' || posName !== null,
      'required'
    ),
    ['posName']
  ),
  v.forward(
    v.check(
      ({ role, affiliations }) => role === 'agent' || affiliations.length === 0,
      'affiliationNeedsAgent'
    ),
    ['role']
  )
);

export type RosterMember = v.InferOutput<typeof rosterMemberSchema>;
export type RosterMemberPayload = v.InferInput<typeof rosterMemberSchema>;

export const rosterSchemas = {
  previewRoster: v.object({
    members: v.pipe(
      v.array(rosterMemberSchema),
      v.maxLength(MAX_ROSTER_CALL_MEMBER_COUNT, 'tooManyMembers')
    ),
  }),
  importRoster: v.object({
    requestId: idSchema,
    workingHours: workingHoursSchema,
    entries: v.pipe(
      v.array(
        v.object({ member: rosterMemberSchema, password: newPasswordSchema })
      ),
      v.maxLength(MAX_ROSTER_CALL_MEMBER_COUNT, 'tooManyMembers')
    ),
  }),
};

export interface RosterRefusal {
  reason: RefusalReason;
  details: RefusalDetails;
}

export interface RosterOutcome {
  /** `extended`: the member exists, and gains an affiliation or a SIM. */
  status: 'new' | 'extended' | 'unchanged' | 'refused';
  refusal: RosterRefusal | null;
  /** True when this requestId created the member, even if a later step was refused. */
  isPasswordSet?: boolean;
}
