import type { Tokens } from '@vendor-wallet/contract';
import { keychainEntry } from './keychainEntry';

export interface HeldTokens extends Tokens {
  /** The idempotency key that this refresh token has been sent with, if it has been sent. */
  refreshKey?: string;
}

// One entry holds them all, so a crash cannot leave half of a rotated pair.
const entry = keychainEntry('tokens');

/** The sign-in tokens, in the keychain. */
export const tokenVault = {
  read: async (): Promise<HeldTokens | null> => JSON.parse((await entry.read()) ?? 'null'),
  write: ({ sessionToken, refreshToken, refreshKey }: HeldTokens) =>
    entry.write(JSON.stringify({ sessionToken, refreshToken, refreshKey })),
  clear: entry.clear,
};
