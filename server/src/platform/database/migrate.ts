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

/** Kysely holds an advisory lock and one transaction, so processes may start together. */
export async function migrate<Tables>(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new SetupError(`The database could not be migrated: ${String(error)}`, { cause: error });
  }
}
