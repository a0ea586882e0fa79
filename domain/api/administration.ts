import * as v from 'valibot';
import { affiliationSchemas } from '../administration/affiliationSchemas';
import { memberSchemas } from '../administration/memberSchemas';
import { rosterSchemas, type RosterOutcome } from '../roster/rosterSchemas';
import { idSchema, nameSchema } from '../schemas';
import { deviceIdSchema } from './signIn';

const deviceEntries = { userId: idSchema, deviceId: deviceIdSchema };

export const administrationSchemas = {
  createBranch: v.object({ requestId: idSchema, name: nameSchema }),
  renameBranch: v.object({ branchId: idSchema, name: nameSchema }),
  createPointOfSale: v.object({
    requestId: idSchema,
    branchId: idSchema,
    name: nameSchema,
  }),
  renamePointOfSale: v.object({ posId: idSchema, name: nameSchema }),
  authoriseDevice: v.object({ ...deviceEntries, label: nameSchema }),
  revokeDevice: v.object(deviceEntries),
  dismissDeviceRequest: v.object(deviceEntries),
  ...memberSchemas,
  ...affiliationSchemas,
  ...rosterSchemas,
};

export interface AdministrationResults {
  createBranch: { branchId: string };
  renameBranch: void;
  createPointOfSale: { posId: string };
  renamePointOfSale: void;
  authoriseDevice: void;
  revokeDevice: void;
  dismissDeviceRequest: void;
  createMember: { userId: string };
  updateMember: void;
  assignMember: void;
  setWorkingHours: void;
  setMemberDisabled: void;
  getAccountStatus: { isLocked: boolean; isPasswordTemporary: boolean };
  unlockMember: void;
  resetPassword: void;
  openAffiliation: { affiliationId: string; simIds: string[] };
  setAffiliationTerms: void;
  closeAffiliation: void;
  carryOverRemainder: void;
  addSim: { simId: string };
  moveSim: { simId: string };
  closeSim: void;
  previewRoster: { outcomes: RosterOutcome[] };
  importRoster: { outcomes: RosterOutcome[] };
}

export type AdministrationRefusalReason =
  | 'memberHasNoPointOfSale'
  | 'memberHasAffiliations'
  | 'lastAdministrator'
  | 'movementsPending'
  | 'balanceRemains'
  | 'stockRemains';

export type AdministrationAuditAction =
  | 'workspace.create'
  | 'workspace.setFieldModule'
  | 'branch.create'
  | 'branch.rename'
  | 'pointOfSale.create'
  | 'pointOfSale.rename'
  | 'member.create'
  | 'member.update'
  | 'member.assign'
  | 'member.setWorkingHours'
  | 'member.disable'
  | 'member.enable'
  | 'member.unlock'
  | 'member.resetPassword'
  | 'device.authorise'
  | 'device.revoke'
  | 'device.dismiss'
  | 'affiliation.open'
  | 'affiliation.setTerms'
  | 'affiliation.move'
  | 'affiliation.carryOverRemainder'
  | 'affiliation.close'
  | 'affiliation.reopen'
  | 'sim.add'
  | 'sim.move'
  | 'sim.reopen'
  | 'sim.close';
