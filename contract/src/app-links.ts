/** Addresses of the app's screens that mail and the server's pages link to. */

/** Screens live under this path, since the API has `/orders`, `/wallet` and others at the root. */
export const APP_PATH = '/app';

export const appLinks = {
  order: (orderId: string) => `${APP_PATH}/orders/${orderId}`,
  settings: `${APP_PATH}/settings`,
  deleteAccount: `${APP_PATH}/delete-account`,
};
