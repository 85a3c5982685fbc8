/** Fails if server code writes a table that another module declares, by Kysely or in plain SQL. */
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const SOURCE = 'server/src';
const TABLES_BLOCK = /^ {2}interface Tables \{$.*?^ {2}\}$/gms;
const DECLARED_TABLE = /^ {4}(\w+): /gm;
const KYSELY_WRITE = /\b(?:insertInto|updateTable|deleteFrom|mergeInto)\(\s*(?:'(\w+))?/g;
const SQL_WRITE = /\b(?:insert into|merge into|delete from|update)\s+(\w+)/g;

const camelCase = (name: string) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
const captures = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), ([, name = '']) => name);

const files = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
  .filter(path => path.endsWith('.ts') && !path.endsWith('.test.ts'))
  .map(path => ({
    path: join(SOURCE, path),
    module: path.split(sep).find(folder => folder !== 'modules'),
    text: readFileSync(join(SOURCE, path), 'utf8'),
  }));

const owners = new Map(
  files.flatMap(({ module, text }) =>
    captures(String(text.match(TABLES_BLOCK)), DECLARED_TABLE).map(table => [table, module]),
  ),
);

const faults = files.flatMap(({ path, module, text }) => {
  const inSql = captures(text, SQL_WRITE).map(camelCase);
  return [...captures(text, KYSELY_WRITE), ...inSql.filter(word => owners.has(word))]
    .filter(table => owners.get(table) !== module)
    .map(table =>
      table
        ? `${path} writes ${table}. Only ${owners.get(table)} may, so call a function of that.`
        : `${path} writes a table without naming it, so its owner cannot be checked.`,
    );
});

console.log(
  faults.join('\n') || `Each of ${owners.size} tables is written by its own module alone.`,
);
process.exitCode = faults.length > 0 ? 1 : 0;
