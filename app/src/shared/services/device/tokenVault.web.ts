import type * as Phone from './tokenVault';

const KEY = 'tokens';

/** Session storage survives a reload and belongs to one tab, so two roles can sit side by side. */
export const tokenVault: typeof Phone.tokenVault = {
  read: async () => JSON.parse(sessionStorage.getItem(KEY) ?? 'null'),

  async write({ sessionToken, refreshToken, refreshKey }) {
    sessionStorage.setItem(KEY, JSON.stringify({ sessionToken, refreshToken, refreshKey }));
  },

  async clear() {
    sessionStorage.removeItem(KEY);
  },
};
