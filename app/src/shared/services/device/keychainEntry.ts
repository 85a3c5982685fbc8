import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** One secret in the keychain. Every call rejects when the keychain cannot be used. */
export function keychainEntry(name: string) {
  const service = `com.vendorwallet.app.${name}`;
  return {
    async read(): Promise<string | null> {
      const entry = await getGenericPassword({ service });
      return entry ? entry.password : null;
    },

    async write(secret: string): Promise<void> {
      const saved = await setGenericPassword(name, secret, {
        service,
        // A refresh may finish after the screen locks, and secrets must not follow a backup.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) {
        throw new Error(`The keychain did not save the ${name}.`);
      }
    },

    async clear(): Promise<void> {
      await resetGenericPassword({ service });
    },
  };
}
