export { liveModule } from './sockets.ts';
