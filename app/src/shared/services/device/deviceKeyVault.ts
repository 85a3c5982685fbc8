import { keychainEntry } from './keychainEntry';

/** The device key, in the keychain. It lasts as long as the app stays installed. */
export const deviceKeyVault = keychainEntry('device-key');
