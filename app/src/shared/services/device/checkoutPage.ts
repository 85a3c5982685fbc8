import type { ReturnTo } from '@vendor-wallet/contract';
import { Linking } from 'react-native';

/** The Android manifest and Info.plist declare this scheme. */
const RETURN_LINK = /^vendorwallet:\/\/topups\/([\w-]+)/;

// The system gives the same answer for as long as the app runs, also to the next sign-in.
let hasReadLaunchLink = false;

/** The way to a card provider's page, and back. */
export const checkoutPage = {
  returnTo: 'phone' as ReturnTo,

  open(_url: string, showInApp: () => void) {
    showInApp();
  },

  /** Hears which top-up the return page has opened the app for. Gives the function that stops it. */
  onReturn(listener: (topUpId: string) => void): () => void {
    function read(url: string | null) {
      const topUpId = url?.match(RETURN_LINK)?.[1];
      if (topUpId) listener(topUpId);
    }
    if (!hasReadLaunchLink) Linking.getInitialURL().then(read, () => {});
    hasReadLaunchLink = true;
    const links = Linking.addEventListener('url', ({ url }) => read(url));
    return () => links.remove();
  },
};
