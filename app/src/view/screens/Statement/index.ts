export { StatementScreen } from './StatementScreen';
