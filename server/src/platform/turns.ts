/** Ways to keep one caller's many requests from taking what belongs to everyone. All are per process. */
import pLimit, { type LimitFunction } from 'p-limit';
import { SECOND_MS } from './clock.ts';
import { Refusal } from './refusal.ts';

/** With the wait for a lock, this stays well within the app's 15 s. */
const MAX_WAIT_MS = 5 * SECOND_MS;

/** Work under one key runs `atOnce` at a time, in order. Work whose turn comes too late is refused. */
export function takingTurns(atOnce: number) {
  const queues = new Map<string, { limit: LimitFunction; size: number }>();
  return async <T>(key: string, work: () => Promise<T>): Promise<T> => {
    const queue = queues.get(key) ?? { limit: pLimit(atOnce), size: 0 };
    queues.set(key, queue);
    queue.size += 1;
    const deadlineMs = performance.now() + MAX_WAIT_MS;
    try {
      return await queue.limit(() =>
        performance.now() < deadlineMs ? work() : Promise.reject(new Refusal('unavailable')),
      );
    } finally {
      queue.size -= 1;
      if (queue.size === 0) {
        queues.delete(key);
      }
    }
  };
}

/** While work under one key is under way, whoever asks for the same gets its outcome. */
export function sharingOutcomes<T>() {
  const underWay = new Map<string, Promise<T>>();
  return (key: string, work: () => Promise<T>): Promise<T> => {
    const outcome = underWay.get(key) ?? work().finally(() => underWay.delete(key));
    underWay.set(key, outcome);
    return outcome;
  };
}
