export { fold } from './fold.ts';
export { placesModule } from './routes.ts';
export { timeZoneAt } from './time-zone.ts';
