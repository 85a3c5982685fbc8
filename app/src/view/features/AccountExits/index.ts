export { AccountExits } from './AccountExits';
