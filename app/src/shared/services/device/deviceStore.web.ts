import type * as Phone from './deviceStore';

// The prefix keeps `clear` away from the token vault, which shares this tab's session storage.
const PREFIX = 'store:';

export const deviceStore: typeof Phone.deviceStore = {
  getItem: async key => sessionStorage.getItem(PREFIX + key),
  setItem: async (key, value) => sessionStorage.setItem(PREFIX + key, value),
  removeItem: async key => sessionStorage.removeItem(PREFIX + key),
  clear: async () =>
    Object.keys(sessionStorage)
      .filter(key => key.startsWith(PREFIX))
      .forEach(key => sessionStorage.removeItem(key)),
};
