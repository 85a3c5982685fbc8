import type * as Phone from './deviceKeyVault';

const KEY = 'device-key';

/** Local storage outlives the tab, so the whole browser is one device. */
export const deviceKeyVault: Omit<typeof Phone.deviceKeyVault, 'clear'> = {
  read: async () => localStorage.getItem(KEY),
  write: async secret => localStorage.setItem(KEY, secret),
};
