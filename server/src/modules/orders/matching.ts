/** Finds orders by what a person types: `b42`, `#B 42`, `42`, or `jose` for José. */
import { withAsciiDigits, type Role } from '@vendor-wallet/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Tables } from '../../platform/database/index.ts';
import { fold } from '../places/index.ts';
import { numberOf } from './present.ts';

type Orders = SelectQueryBuilder<Tables, 'orders', object>;

const ORDER_NUMBER = /^#?\s*(?<letter>[a-z])?[\s-]*0*(?<digits>\d{1,2})$/;

const plain = (text: string) => fold(text).replaceAll("'", '');

async function numbered(orders: Orders, typed: string) {
  const { letter, digits } = ORDER_NUMBER.exec(withAsciiDigits(typed))?.groups ?? {};
  if (!digits) {
    return undefined;
  }
  const ticket = Number(digits);
  if (!letter) {
    return sql<boolean>`ticket = ${ticket}`;
  }
  const rows = await orders.select('seq').where('ticket', '=', ticket).execute();
  const seqs = rows
    .map(({ seq }) => seq)
    .filter(seq => numberOf({ seq, ticket }).toLowerCase().startsWith(letter));
  return sql<boolean>`seq = any(${seqs}::bigint[])`;
}

/** SQL cannot fold as `fold` does, so the distinct names are read, one to a line, and folded here. */
async function named(
  { db }: Context,
  orders: Orders,
  typed: string,
  column: 'consumerName' | 'merchantName',
) {
  // A `distinct` inside the aggregate would sort every order.
  const { lines } = await db
    .selectFrom(orders.select(`${column} as name`).distinct().as('names'))
    .select(sql<string | null>`string_agg(name, e'\n')`.as('lines'))
    .executeTakeFirstOrThrow();
  const words = typed.split(' ');
  const folded = plain(lines ?? '').split('\n');
  const names = lines
    ?.split('\n')
    .filter((_, at) => words.every(word => folded[at]?.includes(word)));
  return names?.length ? sql<boolean>`${sql.ref(column)} = any(${names}::text[])` : undefined;
}

/** The condition that picks, out of `orders`, those with this number or the other side's name. */
export async function matching(ctx: Context, orders: Orders, text: string, viewer: Role) {
  const typed = plain(text).trim() || text;
  const conditions = [
    await numbered(orders, typed),
    await named(ctx, orders, typed, viewer === 'merchant' ? 'consumerName' : 'merchantName'),
  ].filter(condition => condition !== undefined);
  return sql<boolean>`(${sql.join([...conditions, sql`false`], sql` or `)})`;
}
