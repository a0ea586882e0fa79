export { StatementScreen } from './StatementScreen';
export { StatementsScreen } from './StatementsScreen';
