export { AccountExits } from './AccountExits';
export { useAccountDeletion } from './useAccountDeletion';
