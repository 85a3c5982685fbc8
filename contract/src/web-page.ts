/** What the server tells the browser app as it serves it. */

/** On every answer, so that a saved page notices when its address has changed to the other mode. */
export const SERVER_MODE_HEADER = 'server-mode';

/** The page's `<meta>` tags. `release` changes with the build, the market's name and the mode. */
export type PageFact = 'market-mode' | 'release';

/** The server puts the page's `release` in place of this in the service worker. */
export const RELEASE_MARK = '__RELEASE__';

export const WORKER_PATH = '/worker.js';

/** The icons that scripts/make-icons.ts draws for the web manifest. */
export const WEB_ICONS = [
  { src: '/icons/192.png', sizePx: 192, purpose: 'any' },
  { src: '/icons/512.png', sizePx: 512, purpose: 'any' },
  { src: '/icons/maskable.png', sizePx: 512, purpose: 'maskable' },
] as const;
