import { sql } from 'kysely';

/** For `= anyOf(values)`. Unlike `in`, it is one parameter however many there are, or none. */
export const anyOf = <T>(values: T[]) => sql<T>`any(${values})`;
