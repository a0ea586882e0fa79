export { TransactionDetail } from './components/TransactionDetail';
export { TransactionsScreen } from './components/TransactionsScreen';
