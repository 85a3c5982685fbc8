import { sql } from 'kysely';
import { later, MINUTE_MS, SECOND_MS } from '../clock.ts';
import type { Context } from '../context.ts';
import { isLockBusy } from '../database/index.ts';

export type RowId = string | number;

/** A row is often locked for a moment, so that is logged only once it has lasted. */
const QUIET_LOCK_FAILURES = 3;

/** At the next run, then after 1, 3, 7 … seconds, and at least once a minute. */
const waitAfter = (failures: number) => Math.min((2 ** (failures - 1) - 1) * SECOND_MS, MINUTE_MS);

/**
 * The rows that one job has failed on, which it passes over for a while so that they hold up no
 * others. Only this process knows of them, and a restart simply tries them again.
 */
export class SetAside {
  readonly #rows = new Map<RowId, { failures: number; retryAt: Date }>();
  readonly #passedOver = new Set<RowId>();

  constructor(
    private readonly ctx: Context,
    private readonly job: string,
  ) {}

  get size(): number {
    return this.#rows.size;
  }

  /** A row whose next try is `bookedFor` a time in the database needs no passing over. */
  add(id: RowId, err: unknown, bookedFor?: Date): void {
    const failures = (this.#rows.get(id)?.failures ?? 0) + 1;
    const retryAt = bookedFor ?? later(this.ctx.clock.now(), waitAfter(failures));
    this.#rows.set(id, { failures, retryAt });
    if (!bookedFor) {
      this.#passedOver.add(id);
    }
    if (!isLockBusy(err) || failures > QUIET_LOCK_FAILURES) {
      this.ctx.log.error({ err, job: this.job, id, failures }, 'a job set a row aside');
    }
  }

  /** A condition that leaves out the rows which are not to be tried now. */
  except(idColumn: string) {
    return sql<boolean>`${sql.ref(idColumn)} <> all(${[...this.#passedOver]})`;
  }

  /** Lets one run try the rows whose time has come, and forgets those that do not fail again. */
  async retryDuring(run: () => Promise<void>): Promise<void> {
    const now = this.ctx.clock.now();
    const retried = [...this.#rows].filter(([, { retryAt }]) => retryAt <= now);
    retried.forEach(([id]) => this.#passedOver.delete(id));
    await run();
    for (const [id, before] of retried) {
      if (this.#rows.get(id) === before) {
        this.#rows.delete(id);
      }
    }
  }
}
