export { LateHandOver } from './LateHandOver';
