export { timeZoneAt } from './time-zone.ts';
