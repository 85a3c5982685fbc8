/** Which version of an order each side has fetched, and which its consumer was mailed. */
import { Order, routes, type Page, type Role } from '@vendor-wallet/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { earlier, later } from '../../../platform/clock.ts';
import type { Context } from '../../../platform/context.ts';
import { tableOf } from '../../../platform/database/index.ts';
import { writeBehind, type WriteBehind } from '../../../platform/write-behind.ts';
import type { ToldBy } from '../tables.ts';
import { NEWS_KINDS, NEWS_LASTS_MS } from './news.ts';

/** For a query on `orders`. Zero if none of these has told of it. */
export const versionTold = (...ways: ToldBy[]) => sql<number>`(
  select coalesce(max(told.version), 0) from order_versions_told told
  where told.order_id = orders.id and told_by = any(${ways}))`;

export async function saveTold(
  { db, clock }: Context,
  told: { id: string; way: string; version: number }[],
): Promise<void> {
  await sql`
    insert into order_versions_told (order_id, told_by, version, expires_at)
    select id, way, version, ${later(clock.now(), NEWS_LASTS_MS)}
    from ${tableOf(told, 'id uuid, way text, version integer')} told
    on conflict (order_id, told_by) do update
      set version = excluded.version, expires_at = excluded.expires_at
      where excluded.version > order_versions_told.version`.execute(db);
}

const MAILED_KINDS = new Set<string>(NEWS_KINDS);

/** Most copies hold nothing that could be mailed to their reader, and need no record. */
function mayHoldNews({ status, events, amendments }: Order, reader: Role, since: string): boolean {
  return reader === 'merchant'
    ? status === 'placed'
    : events.some(event => event.at > since && MAILED_KINDS.has(event.status)) ||
        amendments.some(({ at, kind }) => at > since && MAILED_KINDS.has(kind));
}

/**
 * Records the version of each order in each answer, on every route that gives orders. So a read that
 * began before a change, or a page that lacks the order, does not count as having shown it.
 */
export function trackFetches(fastify: FastifyInstance, ctx: Context): WriteBehind {
  const fetched = writeBehind(fastify, ctx, batch =>
    saveTold(
      ctx,
      batch.map(([key, version]) => {
        const [id = '', way = ''] = key.split(' ');
        return { id, way, version };
      }),
    ),
  );

  async function noteAnswer(request: FastifyRequest, reply: FastifyReply, answer: unknown) {
    const reader = request.bearer?.role;
    // An app that has hung up gets no answer.
    if (reader && reply.statusCode < 300 && request.socket.writable) {
      const given = answer as Order | Page<Order>;
      const since = earlier(ctx.clock.now(), NEWS_LASTS_MS).toISOString();
      ('items' in given ? given.items : [given])
        .filter(order => mayHoldNews(order, reader, since))
        .forEach(({ id, version }) => fetched.note(`${id} ${reader}`, version));
    }
    return answer;
  }

  fastify.addHook('onRoute', options => {
    const route = options.config?.route;
    if (route === routes.listOrders || route?.response === Order) {
      options.preSerialization = [options.preSerialization ?? [], noteAnswer].flat();
    }
  });
  return fetched;
}
