import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { MIGRATIONS_DIR } from '../../paths.ts';
import { SetupError } from '../refusal.ts';

const fromFile = (file: string): Migration => ({
  async up(db) {
    await sql.raw(await readFile(join(MIGRATIONS_DIR, file), 'utf8')).execute(db);
  },
});

async function getMigrations() {
  const files = (await readdir(MIGRATIONS_DIR)).filter(file => file.endsWith('.sql'));
  return Object.fromEntries(files.map(file => [basename(file, '.sql'), fromFile(file)]));
}

const migratorOf = <Tables>(db: Kysely<Tables>) =>
  new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });

export async function requireMigrated<Tables>(db: Kysely<Tables>): Promise<void> {
  const migrations = await migratorOf(db).getMigrations();
  if (migrations.some(({ executedAt }) => !executedAt)) {
    throw new SetupError(
      'This database is empty or from an earlier release. If it is the right one, start the server on it first.',
    );
  }
}

/** Kysely holds an advisory lock and one transaction, so processes may start together. */
export async function migrate<Tables>(db: Kysely<Tables>): Promise<void> {
  const { error } = await migratorOf(db).migrateToLatest();
  if (error) {
    throw new SetupError(`The database could not be migrated: ${String(error)}`, { cause: error });
  }
}
