export { MissingOrder, MissingScreen } from './MissingScreen';
