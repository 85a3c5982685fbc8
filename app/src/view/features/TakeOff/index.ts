export { TakeOffSection } from './TakeOffSection';
