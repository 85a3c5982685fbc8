export { PersonalDetailsScreen } from './PersonalDetailsScreen';
