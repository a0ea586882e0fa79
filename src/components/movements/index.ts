export { MovementDetail } from './components/MovementDetail';
export { MovementFormScreen } from './components/MovementFormScreen';
export { MovementsScreen } from './components/MovementsScreen';
export { useDecidableCount } from './hooks/useDecidableCount';
export { useUnconfirmedMovement } from './hooks/useMovementDraft';
