export { MemberPage } from './MemberPage';
export { MembersPage } from './MembersPage';
export { DEFAULT_WORKING_HOURS, WorkingHoursPanel } from './WorkingHoursPanel';
