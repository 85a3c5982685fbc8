import type { PageFact } from '@vendor-wallet/contract';

export const factOf = (page: Document, name: PageFact) =>
  page.querySelector<HTMLMetaElement>(`meta[name="${name}"]`)?.content;

/** The server writes these into the page, so they are known offline. `npm run dev` has neither. */
export const pageMode = factOf(document, 'market-mode');
export const pageRelease = factOf(document, 'release');
