export { BalanceDetail } from './components/BalanceDetail';
export { HomeScreen } from './components/HomeScreen';
export { useAffiliationSearch } from './hooks/useAffiliationSearch';
