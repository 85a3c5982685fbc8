import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text that survives a restart. It is not encrypted, and `clear` leaves the token vault alone. */
export const deviceStore = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  setItem: (key: string, value: string) => AsyncStorage.setItem(key, value),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  clear: () => AsyncStorage.clear(),
};
