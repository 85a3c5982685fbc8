import type { Tokens } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { DAY_MS, HOUR_MS, later, MINUTE_MS } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { keyedHash, randomToken, sha256 } from '../../platform/crypto.ts';
import { Refusal } from '../../platform/refusal.ts';

const SESSION_MS = HOUR_MS;
const REFRESH_MS = 60 * DAY_MS;
/** Replies get lost, so a refresh token that was just replaced still works for this long. */
const REPLAY_GRACE_MS = MINUTE_MS;

async function issue(
  tx: Tx,
  signInId: string,
  userId: string,
  refreshToken: string,
): Promise<Tokens> {
  const now = tx.clock.now();
  const sessionToken = randomToken();
  await tx.db
    .with('session', db =>
      db.insertInto('sessionTokens').values({
        hash: sha256(sessionToken),
        signInId,
        userId,
        expiresAt: later(now, SESSION_MS),
      }),
    )
    .insertInto('refreshTokens')
    .values({ hash: sha256(refreshToken), signInId, expiresAt: later(now, REFRESH_MS) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return { sessionToken, refreshToken };
}

export async function startSignIn(tx: Tx, userId: string): Promise<Tokens> {
  const { id } = await tx.db
    .insertInto('signIns')
    .values({ userId, expiresAt: later(tx.clock.now(), REFRESH_MS) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issue(tx, id, userId, randomToken());
}

/** Ends one sign-in by its id, or all of a user's. Their tokens and sockets end with them. */
export async function endSignIns(ctx: Context, which: { id: string } | { userId: string }) {
  const ended = await ctx.db
    .deleteFrom('signIns')
    .where(eb => eb.and(which))
    .returning('id')
    .execute();
  ended.forEach(({ id }) => ctx.bus.publish({ kind: 'signed-out', signInId: id }));
}

async function rotate(tx: Tx, refreshToken: string): Promise<Tokens | null> {
  const now = tx.clock.now();
  const hash = sha256(refreshToken);
  const owner = tx.db
    .selectFrom('refreshTokens')
    .select('signInId')
    .where('hash', '=', hash)
    .where('refreshTokens.expiresAt', '>', now);
  const signIn = await tx.db
    .updateTable('signIns')
    .set({ expiresAt: later(now, REFRESH_MS) })
    .where('id', '=', owner)
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (!signIn) {
    return null;
  }
  const { replacedAt } = await tx.db
    .updateTable('refreshTokens')
    .set({ replacedAt: sql`coalesce(replaced_at, ${now})` })
    .where('hash', '=', hash)
    .returning('replacedAt')
    .$narrowType<{ replacedAt: Date }>()
    .executeTakeFirstOrThrow();
  if (now > later(replacedAt, REPLAY_GRACE_MS)) {
    // Two parties hold this sign-in's tokens, and we cannot tell which is its owner.
    await endSignIns(tx, { id: signIn.id });
    return null;
  }
  // The successor follows from the token, so a replay gets the same one and the chain never forks.
  const successor = keyedHash(tx.dataKey, 'refresh-token', refreshToken).toString('base64url');
  return issue(tx, signIn.id, signIn.userId, successor);
}

export async function refreshTokens(ctx: Context, refreshToken: string): Promise<Tokens> {
  const tokens = await transact(ctx, tx => rotate(tx, refreshToken));
  if (!tokens) {
    throw new Refusal('unauthorized', 'This sign-in has ended. Sign in again.');
  }
  return tokens;
}
