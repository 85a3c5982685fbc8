/**
 * Finds news that has gone a minute unfetched, and queues its mail. It walks forward in time, and
 * commits how far it got together with the mail, so each piece is looked at once by one process.
 */
import { sql } from 'kysely';
import { earlier, later, MINUTE_MS, SECOND_MS } from '../../../platform/clock.ts';
import { transactOnce, type Context, type Tx } from '../../../platform/context.ts';
import { anyOf, tableOf } from '../../../platform/database/index.ts';
import type { Job } from '../../../platform/jobs/index.ts';
import type { WriteBehind } from '../../../platform/write-behind.ts';
import { queueNotices, type NewNotice } from '../../notices/index.ts';
import { ANSWER_WITHIN_MS } from '../deadlines.ts';
import { HISTORY } from '../history.ts';
import { FETCH_WITHIN_MS, NEWS_KINDS, NEWS_LASTS_MS, newsOf } from './news.ts';
import { saveTold, versionTold } from './told.ts';

const BATCH_SIZE = 200;
/** In a rush, the orders of this long share one mail. */
const GATHER_NEW_ORDERS_MS = MINUTE_MS;

interface Span {
  after: Date;
  through: Date;
}

const latestOf = (...times: Date[]) => new Date(Math.max(...times.map(Number)));

const placedIn = ({ db }: Context, { after, through }: Span) =>
  db
    .selectFrom('orders')
    .where('status', '=', sql.lit('placed'))
    .where('placedAt', '>', after)
    .where('placedAt', '<=', through);

const changesIn = ({ db }: Context, { after, through }: Span) =>
  db
    .selectFrom('orderChanges')
    .where(
      'kind',
      'in',
      NEWS_KINDS.map(kind => sql.lit(kind)),
    )
    .where('madeAt', '>', after)
    .where('madeAt', '<=', through);

/** The next stretch of time that holds about a batch, or nothing if nothing is due. */
async function nextSpan(ctx: Context, doneThrough: Date): Promise<Span | undefined> {
  const now = ctx.clock.now();
  const due = {
    after: latestOf(doneThrough, earlier(now, NEWS_LASTS_MS)),
    through: earlier(now, FETCH_WITHIN_MS),
  };
  const firstOf = [
    placedIn(ctx, due).select('placedAt as at').orderBy('placedAt').limit(BATCH_SIZE),
    changesIn(ctx, due).select('madeAt as at').orderBy('madeAt').limit(BATCH_SIZE),
  ];
  const { rows } = await sql<{ at: Date }>`
    ${sql.join(firstOf, sql` union all `)} order by at limit ${sql.lit(BATCH_SIZE)}`.execute(
    ctx.db,
  );
  return rows[0] && { after: due.after, through: rows[BATCH_SIZE - 1]?.at ?? due.through };
}

async function tellMerchants(tx: Tx, span: Span): Promise<NewNotice[]> {
  const unfetched = await placedIn(tx, span)
    .leftJoin('newOrderMails as last', 'last.merchantUserId', 'orders.merchantUserId')
    .select(['orders.merchantUserId as userId', 'placedThrough'])
    .distinct()
    .where(versionTold('merchant'), '=', 0)
    .where(sql<boolean>`placed_at > coalesce(placed_through, '-infinity')`)
    .execute();
  const mails = unfetched.map(({ userId, placedThrough: last }) => ({
    userId,
    after: latestOf(span.after, last ?? span.after),
    through: last ? latestOf(span.through, later(last, GATHER_NEW_ORDERS_MS)) : span.through,
  }));
  const rows = mails.map(({ userId, through }) => ({ id: userId, through }));
  await sql`
    insert into new_order_mails (merchant_user_id, placed_through, expires_at)
    select id, through, ${later(span.through, NEWS_LASTS_MS)}
    from ${tableOf(rows, 'id uuid, through timestamptz')} mails
    on conflict (merchant_user_id) do update
      set placed_through = excluded.placed_through, expires_at = excluded.expires_at`.execute(
    tx.db,
  );
  return mails.map(({ userId, after, through }) => ({
    userId,
    content: { kind: 'order_placed', after: after.toISOString(), through: through.toISOString() },
    sendAt: later(through, FETCH_WITHIN_MS),
    expiresAt: later(through, ANSWER_WITHIN_MS),
  }));
}

async function tellConsumers(tx: Tx, span: Span): Promise<NewNotice[]> {
  const told = versionTold('consumer', 'mail');
  const changed = await tx.db
    .selectFrom('orders')
    .selectAll()
    .select([HISTORY, told.as('toldVersion')])
    .where('id', '=', sql<string>`any(array${changesIn(tx, span).select('orderId')})`)
    .where('version', '>', told)
    .execute();
  const now = tx.clock.now();
  const untold = changed.filter(order =>
    newsOf(order, now).some(({ version, at }) => version > order.toldVersion && at <= span.through),
  );
  // The mail also tells what has happened since, which then needs no mail of its own.
  await saveTold(
    tx,
    untold.map(({ id, version }) => ({ id, way: 'mail', version })),
  );
  return untold.map(({ id, consumerId, toldVersion, version }) => ({
    userId: consumerId,
    content: { kind: 'order_changed', orderId: id, after: toldVersion, through: version },
    expiresAt: later(now, NEWS_LASTS_MS),
  }));
}

/**
 * A notice refers to its user, so one who is being deleted would hold up the rest. Skipping loses no
 * other mail: only erasing the email, which is a key, locks the row against a key share.
 */
async function toUsersWhoStay({ db }: Tx, notices: NewNotice[]): Promise<NewNotice[]> {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', anyOf(notices.map(({ userId }) => userId)))
    .where('deletedAt', 'is', null)
    .forKeyShare()
    .skipLocked()
    .execute();
  const staying = new Set(users.map(({ id }) => id));
  return notices.filter(({ userId }) => staying.has(userId));
}

async function queueBatch(tx: Tx): Promise<boolean> {
  const progress = tx.db.selectFrom('orderMailProgress').select('doneThrough');
  const locked = await progress.forUpdate().skipLocked().executeTakeFirst();
  const span = locked && (await nextSpan(tx, locked.doneThrough));
  if (!span) {
    return false;
  }
  const notices = [...(await tellMerchants(tx, span)), ...(await tellConsumers(tx, span))];
  await queueNotices(tx, await toUsersWhoStay(tx, notices));
  await tx.db.updateTable('orderMailProgress').set({ doneThrough: span.through }).execute();
  return true;
}

export const queueOrderMail = (fetches: WriteBehind): Job => ({
  name: 'queue-order-mail',
  everyMs: 2 * SECOND_MS,
  async runBatch(ctx) {
    // Even a lock is a write, which a quiet market can do without.
    const progress = ctx.db.selectFrom('orderMailProgress').select('doneThrough');
    if (!(await nextSpan(ctx, (await progress.executeTakeFirstOrThrow()).doneThrough))) {
      return { more: false };
    }
    await fetches.flush();
    return { more: await transactOnce(ctx, queueBatch) };
  },
});
