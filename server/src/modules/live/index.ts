export { erasePresence, isInTouch } from './presence.ts';
export { liveModule } from './sockets.ts';
