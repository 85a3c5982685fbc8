import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

export interface Tokens {
  sessionToken: string;
  refreshToken: string;
}

const service = 'com.vendorwallet.app.tokens';

/** The sign-in tokens, in the keychain. Every call rejects when the keychain cannot be used. */
export const tokenVault = {
  async read(): Promise<Tokens | null> {
    const entry = await getGenericPassword({ service });
    return entry ? (JSON.parse(entry.password) as Tokens) : null;
  },

  async write({ sessionToken, refreshToken }: Tokens): Promise<void> {
    // One entry holds both, so a crash cannot leave half of a rotated pair.
    const pair = JSON.stringify({ sessionToken, refreshToken });
    const saved = await setGenericPassword('tokens', pair, {
      service,
      // A refresh may finish after the screen locks, and tokens must not follow a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain did not save the sign-in.');
    }
  },

  async clear(): Promise<void> {
    await resetGenericPassword({ service });
  },
};
