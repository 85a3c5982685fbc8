import { setImmediate as yieldToRequests, setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context.ts';

/**
 * A job is a query for rows that are due, so it keeps no state: it can be rerun, killed, or run by
 * several processes at once.
 */
export interface Job {
  name: string;
  everyMs: number;
  /** Nothing about it falls due with business time, so `runAll` leaves it to its timer. */
  upkeep?: true;
  /** Handles one bounded batch, and says whether more may be due. */
  runBatch(ctx: Context): Promise<{ more: boolean }>;
}

export interface JobRunner {
  /** Starts each job's timer. */
  start(): void;
  /** Runs every job in turn, until nothing is due. */
  runAll(): Promise<void>;
  /** How long ago this process last saw each job finish all that was due, and its time on it so far. */
  timings(): { name: string; lagMs: number; busyMs: number }[];
  /** Lets running batches finish. */
  stop(): Promise<void>;
}

export function jobRunner(ctx: Context, jobs: Job[]): JobRunner {
  const stopping = new AbortController();
  const { signal } = stopping;
  const lanes = jobs.map(job => ({
    job,
    running: Promise.resolve(),
    caughtUpAt: Date.now(),
    busyMs: 0,
  }));

  // Runs of one job queue behind each other, so that `runAll` never skips rows that a timer holds.
  function drain(lane: (typeof lanes)[number]): Promise<void> {
    lane.running = lane.running
      .then(async () => {
        const startMs = performance.now();
        while (!signal.aborted && (await lane.job.runBatch(ctx)).more) {
          await yieldToRequests();
        }
        lane.caughtUpAt = Date.now();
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
    timings: () =>
      lanes.map(({ job: { name }, caughtUpAt, busyMs }) => ({
        name,
        lagMs: Date.now() - caughtUpAt,
        busyMs,
      })),
    async stop() {
      stopping.abort();
      await Promise.all(lanes.map(lane => lane.running));
    },
  };
}
