export { RoleChoiceScreen } from './RoleChoiceScreen';
