import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_SECONDS = 90;

type Maybe<T> = T | false | null | undefined;

/** Looks until there is something to give. Every wait of the run is one of these, which bounds it. */
export async function until<T>(what: string, look: () => Maybe<T> | Promise<Maybe<T>>): Promise<T> {
  const deadlineMs = performance.now() + PATIENCE_SECONDS * 1000;
  while (performance.now() < deadlineMs) {
    const found = await look();
    if (found) {
      return found;
    }
    await sleep(100);
  }
  throw new Error(`Gave up after waiting ${PATIENCE_SECONDS} s until ${what}.`);
}
