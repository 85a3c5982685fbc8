import type * as Phone from './deviceKeyVault';

const KEY = 'device-key';

/** Local storage outlives the tab, so the whole browser is one device. */
export const deviceKeyVault: typeof Phone.deviceKeyVault = {
  read: async () => localStorage.getItem(KEY),
  write: async secret => localStorage.setItem(KEY, secret),
};
