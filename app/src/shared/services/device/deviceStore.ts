import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text that survives a restart. It is not encrypted, and `clear` leaves the token vault alone. */
export const deviceStore = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  setItem: (key: string, value: string) => AsyncStorage.setItem(key, value),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  // The library's own clear() rejects on iOS when nothing has been stored yet.
  clear: async () => AsyncStorage.multiRemove(await AsyncStorage.getAllKeys()),
};
