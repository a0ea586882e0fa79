import { addSim } from './affiliations/addSim';
import { carryOverRemainder } from './affiliations/carryOverRemainder';
import { closeAffiliation } from './affiliations/closeAffiliation';
import { closeSim } from './affiliations/closeSim';
import { moveSim } from './affiliations/moveSim';
import { openAffiliation } from './affiliations/openAffiliation';
import { setAffiliationTerms } from './affiliations/setAffiliationTerms';
import { createBranch } from './branches/createBranch';
import { createPointOfSale } from './branches/createPointOfSale';
import { renameBranch } from './branches/renameBranch';
import { renamePointOfSale } from './branches/renamePointOfSale';
import { authoriseDevice } from './devices/authoriseDevice';
import { dismissDeviceRequest } from './devices/dismissDeviceRequest';
import { revokeDevice } from './devices/revokeDevice';
import { assignMember } from './members/assignMember';
import { createMember } from './members/createMember';
import { getAccountStatus } from './members/getAccountStatus';
import { resetPassword } from './members/resetPassword';
import { setMemberDisabled } from './members/setMemberDisabled';
import { setWorkingHours } from './members/setWorkingHours';
import { unlockMember } from './members/unlockMember';
import { updateMember } from './members/updateMember';
import { importRoster } from './roster/importRoster';
import { previewRoster } from './roster/previewRoster';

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
