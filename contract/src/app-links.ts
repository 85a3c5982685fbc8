/** Addresses of the app's screens that mail and the server's pages link to. */

/** Screens live under this path, since the API has `/orders`, `/wallet` and others at the root. */
export const APP_PATH = '/app';

/** Opens the phone app. The Android manifest and Info.plist declare it. */
export const APP_SCHEME = 'vendorwallet';

export const appLinks = {
  order: (orderId: string) => `${APP_PATH}/orders/${orderId}`,
  stall: (merchantId: string) => `${APP_PATH}/stalls/${merchantId}`,
  settings: `${APP_PATH}/settings`,
  deleteAccount: `${APP_PATH}/delete-account`,
  notFound: `${APP_PATH}/not-found`,
};

/** Whether a path, which may have a query, is the app's to answer. */
export const isAppPath = (path: string) => new RegExp(`^${APP_PATH}([/?#]|$)`).test(path);
