/**
 * Compares the table types that the modules declare with those of the migrated database. A declared
 * type may be narrower, such as three words for a `text`, and may require a column with a default.
 */
import type { InsertType, SelectType } from 'kysely';
import type { Tables } from '../../server/src/platform/database/index.ts';

type IsNullable<Column> = null extends SelectType<Column> ? true : false;
type HasDefault<Column> = undefined extends InsertType<Column> ? true : false;

type ColumnDifference<Declared, Real> =
  | ([SelectType<Declared>] extends [SelectType<Real>] ? never : 'has another type')
  | (IsNullable<Declared> extends IsNullable<Real> ? never : 'differs in whether it can be null')
  | (HasDefault<Declared> extends HasDefault<Real> | false ? never : 'has no default');

type Names<Declared, Real> = (keyof Declared | keyof Real) & string;

type TableDifferences<Declared, Real> = {
  [Column in Names<Declared, Real>]: Column extends keyof Declared & keyof Real
    ? `${Column} ${ColumnDifference<Declared[Column], Real[Column]>}`
    : `${Column} is in only one of tables.ts and the migrations`;
}[Names<Declared, Real>];

/** A sentence for each difference. */
export type Differences<Real> = {
  [Table in Names<Tables, Real>]: Table extends keyof Tables & keyof Real
    ? `${Table}.${TableDifferences<Tables[Table], Real[Table]>}`
    : `${Table} is in only one of tables.ts and the migrations`;
}[Names<Tables, Real>];

/** The compiler's error then quotes the sentences. */
export type MustBeNone<Sentences extends 'no difference'> = Sentences;
