import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceKeyVault } from './deviceKeyVault';
import { tokenVault } from './tokenVault';

/**
 * Removing the app from an iPhone empties its store and leaves its keychain, so whoever installed
 * it next would have the last person's wallet. Call it before anything is stored.
 */
export async function forgetEarlierInstall() {
  const keys = await AsyncStorage.getAllKeys();
  if (keys.length === 0) await Promise.all([tokenVault.clear(), deviceKeyVault.clear()]);
}
