import { setMaxListeners } from 'node:events';
import { setImmediate as yieldToRequests, setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context.ts';
import { SetAside } from './set-aside.ts';

/**
 * A job is a query for rows that are due, so it keeps no state: it can be rerun, killed, or run by
 * several processes at once.
 */
export interface Job {
  name: string;
  everyMs: number;
  /** Nothing about it falls due with business time, so `runAll` leaves it to its timer. */
  upkeep?: true;
  /** Handles one bounded batch, sets aside each row that fails, and says whether more may be due. */
  runBatch(ctx: Context, setAside: SetAside): Promise<{ more: boolean }>;
}

export interface JobRunner {
  /** Starts each job's timer. */
  start(): void;
  /** Runs every job in turn, until nothing is due. */
  runAll(): Promise<void>;
  /** For each job in this process. `lagMs` is the time since it last had nothing due or set aside. */
  figures(): { name: string; lagMs: number; busyMs: number; rowsSetAside: number }[];
  /** Lets running batches finish. */
  stop(): Promise<void>;
}

/** Runs one job until nothing is due but what it has set aside. */
export const runToEnd = (
  ctx: Context,
  job: Job,
  setAside = new SetAside(ctx, job.name),
  stop?: AbortSignal,
): Promise<void> =>
  setAside.retryDuring(async () => {
    while (!stop?.aborted && (await job.runBatch(ctx, setAside)).more) {
      await yieldToRequests();
    }
  });

export function jobRunner(ctx: Context, jobs: Job[]): JobRunner {
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(jobs.length, signal);
  const lanes = jobs.map(job => ({
    job,
    setAside: new SetAside(ctx, job.name),
    running: Promise.resolve(),
    caughtUpAt: Date.now(),
    busyMs: 0,
  }));

  // Runs of one job queue behind each other, so that `runAll` never skips rows that a timer holds.
  function drain(lane: (typeof lanes)[number]): Promise<void> {
    lane.running = lane.running
      .then(async () => {
        const startMs = performance.now();
        await runToEnd(ctx, lane.job, lane.setAside, signal);
        if (lane.setAside.size === 0) {
          lane.caughtUpAt = Date.now();
        }
        lane.busyMs += performance.now() - startMs;
      })
      .catch(err => ctx.log.error({ err, job: lane.job.name }, 'job failed, and will run again'));
    return lane.running;
  }

  return {
    start() {
      lanes.forEach(async lane => {
        while (!signal.aborted) {
          await drain(lane);
          await sleep(lane.job.everyMs, undefined, { signal }).catch(() => undefined);
        }
      });
    },
    async runAll() {
      for (const lane of lanes.filter(({ job }) => !job.upkeep)) {
        await drain(lane);
      }
    },
    figures: () =>
      lanes.map(({ job: { name }, caughtUpAt, busyMs, setAside }) => ({
        name,
        lagMs: Date.now() - caughtUpAt,
        busyMs,
        rowsSetAside: setAside.size,
      })),
    async stop() {
      stopping.abort();
      await Promise.all(lanes.map(lane => lane.running));
    },
  };
}
