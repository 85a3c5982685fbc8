import type * as Phone from './pocketRing';

/** A hidden tab can play the app's own alarm. */
export const pocketRing: typeof Phone.pocketRing = {
  isSupported: false,
  channelId: '',
  start: async () => 'failed',
  stop: async () => {},
};
