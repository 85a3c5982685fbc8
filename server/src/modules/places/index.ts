export { fold } from './fold.ts';
export { placesModule } from './routes.ts';
export { isSameSpot } from './same-spot.ts';
export { timeZoneAt } from './time-zone.ts';
