import { browserStorage, unlessLeftBehind } from './browserStorage.web';
import type * as Phone from './deviceStore';
import { STORE } from './shelf.web';

export const deviceStore: typeof Phone.deviceStore = {
  getItem: key => unlessLeftBehind(() => browserStorage.read(STORE + key)),
  setItem: (key, value) => unlessLeftBehind(() => browserStorage.write(STORE + key, value)),
  removeItem: key => unlessLeftBehind(() => browserStorage.remove(STORE + key)),
  clear: () =>
    unlessLeftBehind(() =>
      browserStorage
        .names()
        .filter(name => name.startsWith(STORE))
        .forEach(browserStorage.remove),
    ),
};
