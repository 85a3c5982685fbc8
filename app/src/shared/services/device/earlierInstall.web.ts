import type * as Phone from './earlierInstall';

/** A browser clears a site's tokens together with the rest of its data. */
export const forgetEarlierInstall: typeof Phone.forgetEarlierInstall = async () => {};
