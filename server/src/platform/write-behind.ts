import type { FastifyInstance } from 'fastify';
import type { Context } from './context.ts';

const GATHER_MS = 250;

/** Notes numbers that only grow, at no cost to the request that learns of them. */
export interface WriteBehind {
  note(key: string, value: number): void;
  /** Resolves once all that was noted before has been tried. */
  flush(): Promise<void>;
}

/**
 * Hands `save` the highest number noted for each key, a moment later and in one batch. The keys are
 * sorted, so that two processes lock their rows in the same order. A batch that fails is tried again,
 * but a crash loses it: this is only for facts whose loss does no harm.
 */
export function writeBehind(
  fastify: FastifyInstance,
  { bus, log }: Context,
  save: (batch: [key: string, value: number][]) => Promise<unknown>,
): WriteBehind {
  const noted = new Map<string, number>();
  let timer: NodeJS.Timeout | undefined;
  let saving = Promise.resolve();
  let isClosed = false;

  function note(key: string, value: number): void {
    if (!isClosed) {
      noted.set(key, Math.max(value, noted.get(key) ?? value));
      timer ??= setTimeout(flush, GATHER_MS).unref();
    }
  }

  async function saveNoted(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const batch = [...noted].sort(([a], [b]) => (a < b ? -1 : 1));
    noted.clear();
    if (batch.length > 0) {
      await save(batch).catch(err => {
        log.warn({ err }, 'could not save a batch, and will try again');
        batch.forEach(([key, value]) => note(key, value));
      });
    }
  }

  const flush = () => (saving = saving.then(saveNoted));

  // Whichever process moved the sandbox's clock is about to run the jobs that read this.
  bus.subscribe(signal => void (signal.kind === 'clock-moved' && flush()));
  fastify.addHook('onClose', () => {
    isClosed = true;
    return flush();
  });
  return { note, flush };
}
