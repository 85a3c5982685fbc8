import type { Transaction } from 'kysely';
import type { DestinationStream } from 'pino';
import type { Bus, Signal } from './bus.ts';
import type { Clock } from './clock.ts';
import {
  openDatabase,
  retryingLocks,
  withoutLockLimit,
  type Db,
  type Engine,
  type Tables,
} from './database/index.ts';
import { claimDeployment } from './deployment.ts';
import { openLog, type Log } from './log.ts';
import { openMailer, type Mailer } from './mail.ts';
import { openSandboxClock, type SandboxClock } from './sandbox-clock.ts';
import type { Settings } from './settings.ts';

/** What every service takes first. Routes, jobs and operator commands all pass one. */
export interface Context {
  db: Db;
  bus: Bus;
  clock: Clock;
  log: Log;
  sendMail: Mailer;
  settings: Settings;
  /** Seals payout accounts and keys the hashes of guessable values. */
  dataKey: Buffer;
}

/** A context inside a transaction. A function that takes one relies on its locks or atomicity. */
export interface Tx extends Context {
  db: Transaction<Tables>;
  /** For a caller that wants to know: the ledger adds the name of each transfer that it posts. */
  postedTransfers?: string[];
}

const isTx = (ctx: Context): ctx is Tx => ctx.db.isTransaction;

/** One try at a transaction. Its signals go out only after the commit. */
export async function transactOnce<T>(ctx: Context, work: (tx: Tx) => Promise<T>): Promise<T> {
  // Each signal goes once, since every hint makes an app fetch again.
  const signals = new Map<string, Signal>();
  const bus: Bus = {
    ...ctx.bus,
    publish: signal => void signals.set(JSON.stringify(signal), signal),
  };
  const result = await ctx.db.transaction().execute(db => work({ ...ctx, db, bus }));
  signals.forEach(signal => ctx.bus.publish(signal));
  return result;
}

/**
 * Runs `work` in one transaction, or in the caller's. If it cannot get a lock, it is rolled back and
 * run again, so `work` must do nothing outside the database.
 */
export async function transact<T>(ctx: Context, work: (tx: Tx) => Promise<T>): Promise<T> {
  return isTx(ctx) ? work(ctx) : retryingLocks(ctx.log, () => transactOnce(ctx, work));
}

/** The outside world, for tests and simulations to replace. */
export interface Surroundings {
  engine?: Engine;
  /** What the sandbox clock adds its shift to. */
  realTimeMs?: () => number;
  sendMail?: Mailer;
  logTo?: DestinationStream;
}

export interface OpenContext extends Context {
  engine: Engine;
  /** Null in live mode. */
  sandboxClock: SandboxClock | null;
  close(): Promise<void>;
}

/** Builds a context on an open database, which it closes if that fails. */
export async function contextOn(
  { db, engine, log }: Pick<OpenContext, 'db' | 'engine' | 'log'>,
  readDeployment: () => Promise<Pick<Context, 'settings' | 'dataKey'>>,
  world: Surroundings = {},
): Promise<OpenContext> {
  const { bus, close } = engine;
  try {
    const { settings, dataKey } = await readDeployment();
    const sandboxClock =
      settings.mode === 'sandbox'
        ? await openSandboxClock({ db, bus, log }, world.realTimeMs ?? Date.now)
        : null;
    const clock = sandboxClock ?? { now: () => new Date() };
    const sendMail = world.sendMail ?? (await openMailer(settings));
    return { db, engine, bus, clock, sandboxClock, log, sendMail, settings, dataKey, close };
  } catch (error) {
    await close();
    throw error;
  }
}

export async function openContext(given: Settings, world: Surroundings = {}): Promise<OpenContext> {
  const log = openLog(given, world.logTo);
  const { db, engine } = await openDatabase(given, log, world.engine);
  // A server that is starting beside this one may hold the deployment's row for a while.
  const claim = () => withoutLockLimit(db, patient => claimDeployment(patient, given));
  return contextOn({ db, engine, log }, claim, world);
}
