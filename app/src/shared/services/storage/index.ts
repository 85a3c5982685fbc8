import { CannotStore } from '@/shared/services/cannotStore';
import { deviceStore } from '@/shared/services/device/deviceStore';
import { otherTabs } from '@/shared/services/device/otherTabs';
import { emptyStore, isStoreNewer, migrateStore } from './migrations';

const MIGRATING = { name: 'migration', limitMs: 10_000 };

let migrated: Promise<void> | undefined;

const ready = () => (migrated ??= otherTabs.inTurn(MIGRATING, migrateStore));

const change = (write: () => Promise<void>) =>
  ready().then(() => {
    if (isStoreNewer()) throw new CannotStore('The app has been updated. Reload this page.');
    return write();
  });

/**
 * The device's store in today's format. Every call waits for the migration. If that fails they all
 * reject, so that the next start finds the data as it was. A tab stops writing once a later release
 * in another tab has migrated the store.
 */
export const storage: typeof deviceStore = {
  getItem: key => ready().then(() => deviceStore.getItem(key)),
  setItem: (key, value) => change(() => deviceStore.setItem(key, value)),
  removeItem: key => change(() => deviceStore.removeItem(key)),
  // Later calls wait for this too, so nothing is written to a store that has no format mark.
  clear: () => (migrated = ready().then(emptyStore, emptyStore)),
};

/** Calls `listener` when another tab has changed this key, in a format that this one can read. */
export const onStoredElsewhere = (key: string, listener: () => void) =>
  otherTabs.onWrite(key, () => isStoreNewer() || listener());
