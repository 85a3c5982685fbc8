import { MAX_CLOCK_STEP_SECONDS } from '@vendor-wallet/contract';
import type { Bus } from './bus.ts';
import { DAY_MS, SECOND_MS, type Clock } from './clock.ts';
import type { Db } from './database/index.ts';
import type { Log } from './log.ts';
import { invalidField } from './refusal.ts';

export interface SandboxClock extends Clock {
  advance(ms: number): Promise<void>;
}

/** A clock that runs ahead of real time by a shift, which every process reads from the database. */
export async function openSandboxClock(
  { db, bus, log }: { db: Db; bus: Bus; log: Log },
  realTimeMs: () => number,
): Promise<SandboxClock> {
  let shiftMs = 0;
  const reload = async () => {
    const row = await db.selectFrom('deployment').select('clockShiftMs').executeTakeFirstOrThrow();
    shiftMs = Math.max(shiftMs, row.clockShiftMs);
  };
  await reload();
  bus.subscribe(signal => {
    if (signal.kind === 'clock-moved' || signal.kind === 'signals-missed') {
      reload().catch(err => log.error({ err }, 'could not read the sandbox clock'));
    }
  });

  return {
    now: () => new Date(realTimeMs() + shiftMs),
    async advance(ms) {
      const maxMs = MAX_CLOCK_STEP_SECONDS * SECOND_MS;
      if (ms < 0 || ms > maxMs) {
        throw invalidField('now', `The clock only moves forward, by up to ${maxMs / DAY_MS} days.`);
      }
      await db
        .updateTable('deployment')
        .set(eb => ({ clockShiftMs: eb('clockShiftMs', '+', Math.round(ms)) }))
        .execute();
      await reload();
      bus.publish({ kind: 'clock-moved' });
    },
  };
}
