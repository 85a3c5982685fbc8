import { keychainEntry } from './keychainEntry';

const { read, write } = keychainEntry('device-key');

/** The device key, in the keychain. Nothing ever removes it. */
export const deviceKeyVault = { read, write };
