import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Log } from '../log.ts';
import type { Settings } from '../settings.ts';
import type { Engine } from './engine.ts';
import { withoutLockLimit } from './lock-waits.ts';
import { migrate } from './migrate.ts';
import { awaitStandby, openPostgres } from './postgres.ts';
import { preparingPool } from './prepared.ts';

export { anyOf } from './any-of.ts';
export type { Engine } from './engine.ts';
export { isLockBusy, isUnreachable, violates } from './errors.ts';
export { retryingLocks, waitingForLocks, withoutLockLimit } from './lock-waits.ts';
export { preparedFor, tableOf } from './prepared.ts';

/** Each module declares its own tables into this interface, in its `tables.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

export type Db = Kysely<Tables>;

export async function openEngine(
  settings: Settings,
  log: Log,
  onConnect?: typeof awaitStandby,
): Promise<Engine> {
  if (settings.databaseUrl) {
    return openPostgres(settings.databaseUrl, settings.databasePoolSize, log, onConnect);
  }
  const { openEmbeddedFolder } = await import('./embedded.ts');
  return openEmbeddedFolder(settings.dataDir);
}

export const queryBuilder = (engine: Engine): Db =>
  new Kysely({
    dialect: new PostgresDialect({ pool: preparingPool(engine.pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

export async function openDatabase(settings: Settings, log: Log, given?: Engine) {
  const engine = given ?? (await openEngine(settings, log, awaitStandby));
  const db = queryBuilder(engine);
  try {
    await withoutLockLimit(db, migrate);
  } catch (error) {
    await engine.close();
    throw error;
  }
  return { db, engine };
}
