export { BranchesPage } from './BranchesPage';
export { PointsOfSalePage } from './PointsOfSalePage';
