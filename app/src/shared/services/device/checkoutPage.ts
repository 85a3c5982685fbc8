import type { ReturnTo } from '@vendor-wallet/contract';

/** The way to a card provider's page. */
export const checkoutPage = {
  returnTo: 'phone' as ReturnTo,

  open(_url: string, showInApp: () => void) {
    showInApp();
  },
};
