export { BalanceDetail } from './components/BalanceDetail';
export { HomeScreen } from './components/HomeScreen';
export { SimList } from './components/SimList';
export { useAffiliationSearch } from './hooks/useAffiliationSearch';
