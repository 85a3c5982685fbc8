export { PastOrdersScreen } from './PastOrdersScreen';
