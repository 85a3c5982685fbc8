import DataLoader from 'dataloader';
import type { Context } from './context.ts';

/** Larger batches would leave this process and the database each idle while the other works. */
const MAX_BATCH_SIZE = 8;

const BATCH_FAILED = new Error('A batch of several inputs failed.');

/**
 * Lets requests that arrive in the same turn of the event loop share one statement, which costs
 * little more for several rows than for one. No request waits for others to arrive, and
 * nothing is cached.
 * `run` answers in the order of its inputs. If it fails, it is run again for each input alone, so
 * that one request's fault is only its own.
 */
export function batched<Input, Output>(
  run: (ctx: Context, inputs: readonly Input[]) => Promise<Output[]>,
): (ctx: Context, input: Input) => Promise<Output> {
  const runAlone = async (ctx: Context, input: Input) => (await run(ctx, [input]))[0] as Output;
  const runTogether = (ctx: Context, inputs: readonly Input[]) =>
    run(ctx, inputs).catch(error => Promise.reject(inputs.length > 1 ? BATCH_FAILED : error));

  const options = { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate };
  const loaders = new WeakMap<Context, DataLoader<Input, Output>>();
  return (ctx, input) => {
    const loader =
      loaders.get(ctx) ??
      new DataLoader<Input, Output>(inputs => runTogether(ctx, inputs), options);
    loaders.set(ctx, loader);
    return loader
      .load(input)
      .catch(error => (error === BATCH_FAILED ? runAlone(ctx, input) : Promise.reject(error)));
  };
}
