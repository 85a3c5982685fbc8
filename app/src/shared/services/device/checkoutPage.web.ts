import type * as Phone from './checkoutPage';

/** The page opens in this tab, which no pop-up blocker stops and which keeps its session storage. */
export const checkoutPage: typeof Phone.checkoutPage = {
  returnTo: 'browser',
  open: url => window.location.assign(url),
};
