import type * as Phone from './tokenVault';

const KEY = 'tokens';

/** Session storage survives a reload and belongs to one tab, so two roles can sit side by side. */
export const tokenVault: typeof Phone.tokenVault = {
  async read() {
    const pair = sessionStorage.getItem(KEY);
    return pair === null ? null : (JSON.parse(pair) as Phone.Tokens);
  },

  async write({ sessionToken, refreshToken }) {
    sessionStorage.setItem(KEY, JSON.stringify({ sessionToken, refreshToken }));
  },

  async clear() {
    sessionStorage.removeItem(KEY);
  },
};
