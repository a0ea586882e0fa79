import { addSim } from './addSim';
import { assignMember } from './assignMember';
import { authoriseDevice } from './authoriseDevice';
import { carryOverRemainder } from './carryOverRemainder';
import { closeAffiliation } from './closeAffiliation';
import { closeSim } from './closeSim';
import { createBranch } from './createBranch';
import { createMember } from './createMember';
import { createPointOfSale } from './createPointOfSale';
import { dismissDeviceRequest } from './dismissDeviceRequest';
import { getAccountStatus } from './getAccountStatus';
import { moveSim } from './moveSim';
import { openAffiliation } from './openAffiliation';
import { renameBranch } from './renameBranch';
import { renamePointOfSale } from './renamePointOfSale';
import { resetPassword } from './resetPassword';
import { revokeDevice } from './revokeDevice';
import { importRoster } from './roster/importRoster';
import { previewRoster } from './roster/previewRoster';
import { setAffiliationTerms } from './setAffiliationTerms';
import { setMemberDisabled } from './setMemberDisabled';
import { setWorkingHours } from './setWorkingHours';
import { unlockMember } from './unlockMember';
import { updateMember } from './updateMember';

export const ADMINISTRATION_USE_CASES = {
  addSim,
  assignMember,
  authoriseDevice,
  carryOverRemainder,
  closeAffiliation,
  closeSim,
  createBranch,
  createMember,
  createPointOfSale,
  dismissDeviceRequest,
  getAccountStatus,
  importRoster,
  moveSim,
  openAffiliation,
  previewRoster,
  renameBranch,
  renamePointOfSale,
  resetPassword,
  revokeDevice,
  setAffiliationTerms,
  setMemberDisabled,
  setWorkingHours,
  unlockMember,
  updateMember,
};
