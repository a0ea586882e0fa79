export { AffiliationPage } from './AffiliationPage';
export { AffiliationsPage } from './AffiliationsPage';
export { MemberAffiliations } from './MemberAffiliations';
