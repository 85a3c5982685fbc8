import { browserStorage, unlessLeftBehind } from './browserStorage.web';
import { TOKENS } from './shelf.web';
import type * as Phone from './tokenVault';

export const tokenVault: typeof Phone.tokenVault = {
  read: () => unlessLeftBehind(() => JSON.parse(browserStorage.read(TOKENS) ?? 'null')),

  write: ({ sessionToken, refreshToken, refreshKey }) =>
    unlessLeftBehind(() =>
      browserStorage.keepTokens(JSON.stringify({ sessionToken, refreshToken, refreshKey })),
    ),

  clear: () => unlessLeftBehind(browserStorage.dropTokens),
};
