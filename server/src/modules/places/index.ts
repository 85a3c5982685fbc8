export { fold } from './fold.ts';
export { timeZoneAt } from './time-zone.ts';
