import type * as Phone from './checkoutPage';

const PARAMETER = 'topup';

/** The page opens in this tab, which no pop-up blocker stops and which keeps its session storage. */
export const checkoutPage: typeof Phone.checkoutPage = {
  returnTo: 'browser',

  open: url => window.location.assign(url),

  onReturn(listener) {
    const address = new URL(window.location.href);
    const topUpId = address.searchParams.get(PARAMETER);
    if (topUpId !== null) {
      address.searchParams.delete(PARAMETER);
      window.history.replaceState(null, '', address);
      listener(topUpId);
    }
    return () => {};
  },
};
