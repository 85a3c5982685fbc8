import { browserStorage } from './browserStorage.web';
import type * as Phone from './otherTabs';
import { STORE } from './shelf.web';

// Work that outlives its sign-in never ends, and must not hold up the next person's.
const lockOf = ({ name }: Phone.Turn) => `${browserStorage.sharedId()} ${name}`;

/** Gives null if the lock was not to be had. Work whose lock is taken away still gives its result. */
function withLock<Result>(lock: string, options: LockOptions, work: () => Promise<Result>) {
  return new Promise<{ outcome: Promise<Result> } | null>(resolve => {
    navigator.locks
      .request(lock, options, granted => {
        if (!granted) return resolve(null);
        const outcome = work();
        resolve({ outcome });
        return outcome;
      })
      .catch(() => resolve(null));
  });
}

export const otherTabs: typeof Phone.otherTabs = {
  async inTurn(turn, work) {
    if (!browserStorage.sharedId()) return work();
    const lock = lockOf(turn);
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), turn.limitMs);
    const begun = await withLock(lock, { signal: patience.signal }, work);
    clearTimeout(timer);
    return (begun ?? (await withLock(lock, { steal: true }, work)))?.outcome ?? work();
  },

  async ifFree(turn, work) {
    if (!browserStorage.sharedId()) return work();
    return (await withLock(lockOf(turn), { ifAvailable: true }, work))?.outcome ?? null;
  },

  written: key => browserStorage.writtenElsewhere(STORE + key),

  onWrite: (key, listener) => browserStorage.onWriteElsewhere(STORE + key, listener),
};
