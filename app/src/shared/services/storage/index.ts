import { deviceStore } from '@/shared/services/device/deviceStore';
import { emptyStore, migrateStore } from './migrations';

let migrated: Promise<void> | undefined;

const ready = () => (migrated ??= migrateStore());

/**
 * The device's store in today's format. Every call waits for the migration. If that fails they all
 * reject, so that the next start finds the data as it was.
 */
export const storage: typeof deviceStore = {
  getItem: key => ready().then(() => deviceStore.getItem(key)),
  setItem: (key, value) => ready().then(() => deviceStore.setItem(key, value)),
  removeItem: key => ready().then(() => deviceStore.removeItem(key)),
  // Later calls wait for this too, so nothing is written to a store that has no format mark.
  clear: () => (migrated = ready().then(emptyStore, emptyStore)),
};
