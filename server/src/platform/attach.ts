/** A context for a command that visits a deployment's database, and must leave it as it is. */
import { contextOn, type Context, type OpenContext } from './context.ts';
import { openEngine, queryBuilder } from './database/index.ts';
import { requireMigrated } from './database/migrate.ts';
import { readDeployment } from './deployment.ts';
import { openLog } from './log.ts';
import { SetupError } from './refusal.ts';
import type { Settings } from './settings.ts';

/** It creates and migrates nothing, and takes the mode and currency from the database. */
export async function attachContext(given: Settings): Promise<OpenContext> {
  const { databaseUrl, dataDir } = given;
  if (!databaseUrl && !(await import('./database/embedded.ts')).hasEmbeddedFolder(dataDir)) {
    throw new SetupError(
      `There is no database in ${dataDir}. Set DATABASE_URL, or the sandbox's DATA_DIR.`,
    );
  }
  const log = openLog(given);
  const engine = await openEngine(given, log);
  const db = queryBuilder(engine);
  return contextOn({ db, engine, log }, async () => {
    await requireMigrated(db);
    return readDeployment(db, given);
  });
}

/** A visitor needs the server's secret only to read or store a bank account. */
export function requireDataKey({ dataKey }: Context): void {
  if (dataKey.length === 0) {
    throw new SetupError("Bank accounts are encrypted. Set the server's ENCRYPTION_KEY.");
  }
}
