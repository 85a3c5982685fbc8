/**
 * Writes the types of the tables that the migrations make to .cache/tables.ts, with a line that
 * compiles only if the modules' own table types agree with them.
 */
import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generate, PostgresDialect, type GenerateOptions } from 'kysely-codegen';
import { MIGRATIONS_DIR } from '../../server/src/paths.ts';
import { openEmbedded } from '../../server/src/platform/database/embedded.ts';
import { queryBuilder } from '../../server/src/platform/database/index.ts';
import { migrate } from '../../server/src/platform/database/migrate.ts';

const FILE = '.cache/tables.ts';

const COMPARISON = `
import type { Differences, MustBeNone } from '../scripts/tables/differences.ts';
export type Checked = MustBeNone<Differences<DB>>;
`;

async function typesOfMigratedDatabase(): Promise<string> {
  const engine = await openEmbedded();
  const db = queryBuilder(engine).withoutPlugins();
  await migrate(db);
  return generate({
    // The generator's types are those of Kysely's CommonJS build.
    db: db as unknown as GenerateOptions['db'],
    dialect: new PostgresDialect(),
    outFile: null,
    camelCase: true,
    typeOnlyImports: true,
    // As `columnTypes` reads them. What a JSON column holds is for its module to say.
    typeMapping: { int8: 'number', date: 'string', json: 'object', jsonb: 'object' },
  }).finally(engine.close);
}

const inputs = [
  import.meta.filename,
  ...readdirSync(MIGRATIONS_DIR).map(name => join(MIGRATIONS_DIR, name)),
];
const fingerprint = `// ${hash('sha256', Buffer.concat(inputs.map(file => readFileSync(file))))}\n`;
if (!existsSync(FILE) || !readFileSync(FILE, 'utf8').startsWith(fingerprint)) {
  mkdirSync('.cache', { recursive: true });
  writeFileSync(FILE, fingerprint + (await typesOfMigratedDatabase()) + COMPARISON);
}
