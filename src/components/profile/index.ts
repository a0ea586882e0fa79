export { ProfileContent, ProfileScreen } from './ProfileScreen';
export { WorkingHoursCard } from './WorkingHoursCard';
