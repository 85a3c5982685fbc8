import DataLoader from 'dataloader';
import type { Context } from './context.ts';

/** Larger batches would leave this process and the database each idle while the other works. */
const MAX_BATCH_SIZE = 8;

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
  async function runOrSplit(ctx: Context, inputs: readonly Input[]): Promise<(Output | Error)[]> {
    try {
      return await run(ctx, inputs);
    } catch (error) {
      return inputs.length === 1
        ? [error as Error]
        : (await Promise.all(inputs.map(input => runOrSplit(ctx, [input])))).flat();
    }
  }

  const options = { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate };
  const loaders = new WeakMap<Context, DataLoader<Input, Output>>();
  return (ctx, input) => {
    const loader =
      loaders.get(ctx) ?? new DataLoader<Input, Output>(inputs => runOrSplit(ctx, inputs), options);
    loaders.set(ctx, loader);
    return loader.load(input);
  };
}
