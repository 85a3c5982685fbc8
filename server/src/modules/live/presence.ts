/** Whether any of a merchant's phones has been heard from lately, by any process. */
import { OUT_OF_TOUCH_MINUTES } from '@vendor-wallet/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { earlier, later, MINUTE_MS, SECOND_MS } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { tableOf, waitingForLocks } from '../../platform/database/index.ts';
import type { Bearer } from '../../platform/http/actor.ts';
import { sweepJob, type Job } from '../../platform/jobs/index.ts';
import { writeBehind } from '../../platform/write-behind.ts';

const IN_TOUCH_FOR_MS = OUT_OF_TOUCH_MINUTES * MINUTE_MS;
const NOTE_LISTENING_EVERY_MS = 30 * SECOND_MS;

/** Opening the stall counts as being heard from. */
export async function isInTouch(
  { db, clock }: Context,
  { userId, openedAt }: { userId: string; openedAt: Date | null },
): Promise<boolean> {
  const now = clock.now();
  if (openedAt && openedAt > earlier(now, IN_TOUCH_FOR_MS)) {
    return true;
  }
  const heard = db.selectFrom('presence').where('userId', '=', userId).where('expiresAt', '>', now);
  return (await heard.select('userId').executeTakeFirst()) !== undefined;
}

export async function erasePresence({ db }: Tx, userId: string): Promise<void> {
  await db.deleteFrom('presence').where('userId', '=', userId).execute();
}

function saveHeard({ db }: Context, heard: [userId: string, atMs: number][]) {
  const rows = heard.map(([id, atMs]) => ({ id, expires_at: new Date(atMs + IN_TOUCH_FOR_MS) }));
  return sql`
    insert into presence (user_id, expires_at)
    select id, expires_at from ${tableOf(rows, 'id uuid, expires_at timestamptz')} heard
    where (select deleted_at is null from users where users.id = heard.id)
    on conflict (user_id) do update set expires_at = greatest(presence.expires_at, excluded.expires_at)
  `.execute(db);
}

const noteListening = ({ db, clock }: Context) =>
  db.updateTable('listening').set({ notedAt: clock.now() }).execute();

const keepListening: Job = {
  name: 'note-listening',
  everyMs: NOTE_LISTENING_EVERY_MS,
  runBatch: ctx => noteListening(ctx).then(() => ({ more: false })),
};

/**
 * Silence means nothing while no server listens. So whoever was in touch when the last one stopped
 * gets time to come back, and so does every open stall at the first start after an upgrade.
 */
async function startListening(tx: Tx): Promise<void> {
  const now = tx.clock.now();
  const expiresAt = later(now, IN_TOUCH_FOR_MS);
  const listening = tx.db.selectFrom('listening').select('notedAt').forUpdate();
  const { notedAt } = await listening.executeTakeFirstOrThrow();
  if (!notedAt) {
    await sql`insert into presence select user_id, ${expiresAt} from merchants where is_open`.execute(
      tx.db,
    );
  } else if (notedAt < earlier(now, 2 * NOTE_LISTENING_EVERY_MS)) {
    await tx.db
      .updateTable('presence')
      .set({ expiresAt })
      .where('expiresAt', '>', notedAt)
      .execute();
  }
  await noteListening(tx);
}

/** Hears every request of a merchant's. Gives `hear`, for other signs of life. */
export async function trackPresence(fastify: FastifyInstance, ctx: Context) {
  await transact(ctx, tx => waitingForLocks(tx.db, () => startListening(tx)));
  const heard = writeBehind(fastify, ctx, batch => saveHeard(ctx, batch));

  function hear(bearer: Bearer | null): void {
    if (bearer?.role === 'merchant') {
      heard.note(bearer.userId, ctx.clock.now().getTime());
    }
  }

  fastify.addHook('onRequest', (request, _reply, done) => {
    hear(request.bearer);
    done();
  });
  return { hear, jobs: [keepListening, sweepJob('sweep-presence', ['presence'])] };
}
