export { LedgerHistory } from './LedgerHistory';
