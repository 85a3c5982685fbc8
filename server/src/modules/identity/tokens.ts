import type { Tokens } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { DAY_MS, HOUR_MS, later, MINUTE_MS } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { keyedHash, randomToken, sha256 } from '../../platform/crypto.ts';
import { Refusal } from '../../platform/refusal.ts';
import { takingTurns } from '../../platform/turns.ts';
import { countAttempt } from './rate-counts.ts';

const SESSION_MS = HOUR_MS;
export const REFRESH_MS = 60 * DAY_MS;
/**
 * Replies get lost, so a refresh token that was just replaced still works for this long. After that
 * it works only with the key of the request that replaced it, and until its successor is used.
 */
const REPLAY_GRACE_MS = MINUTE_MS;

const REFRESHES_PER_SIGN_IN = { name: 'refreshes', max: 60, windowMs: MINUTE_MS };

const inTokenTurn = takingTurns(1);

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

/** What lets a device take up its sign-in again, if the reply with its tokens is lost. */
export interface Resumable {
  proofHash: Buffer;
  resumableUntil: Date;
}

export async function startSignIn(tx: Tx, userId: string, resumable?: Resumable): Promise<Tokens> {
  const { id } = await tx.db
    .insertInto('signIns')
    .values({ userId, expiresAt: later(tx.clock.now(), REFRESH_MS), ...resumable })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issue(tx, id, userId, randomToken());
}

/** New tokens for the sign-in that this proof began, if that was just now and it has not ended. */
export async function resumeSignIn(tx: Tx, email: string, proofHash: Buffer) {
  const signIn = await tx.db
    .selectFrom('signIns')
    .select(['id', 'userId'])
    .where('userId', '=', tx.db.selectFrom('users').select('id').where('email', '=', email))
    .where('proofHash', '=', proofHash)
    .where('resumableUntil', '>', tx.clock.now())
    .forKeyShare()
    .executeTakeFirst();
  return signIn && issue(tx, signIn.id, signIn.userId, randomToken());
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

async function isUnused({ db }: Tx, refreshToken: string): Promise<boolean> {
  const token = db.selectFrom('refreshTokens').where('hash', '=', sha256(refreshToken));
  return (await token.select('replacedAt').executeTakeFirst())?.replacedAt === null;
}

async function rotate(tx: Tx, refreshToken: string, key?: string): Promise<Tokens | null> {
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
  const keyHash = key === undefined ? null : sha256(key);
  const { replacedAt, replacedKeyHash } = await tx.db
    .updateTable('refreshTokens')
    .set({
      replacedAt: sql`coalesce(replaced_at, ${now})`,
      replacedKeyHash: sql`case when replaced_at is null then ${keyHash} else replaced_key_hash end`,
    })
    .where('hash', '=', hash)
    .returning(['replacedAt', 'replacedKeyHash'])
    .$narrowType<{ replacedAt: Date }>()
    .executeTakeFirstOrThrow();
  // The successor follows from the token, so a retry gets the same one and the chain never forks.
  const successor = keyedHash(tx.dataKey, 'refresh-token', refreshToken).toString('base64url');
  const isItsOwner =
    now <= later(replacedAt, REPLAY_GRACE_MS) ||
    (keyHash && replacedKeyHash?.equals(keyHash) && (await isUnused(tx, successor)));
  if (!isItsOwner) {
    // Two parties hold this sign-in's tokens, and we cannot tell which is its owner.
    await endSignIns(tx, { id: signIn.id });
    return null;
  }
  await countAttempt(tx, [REFRESHES_PER_SIGN_IN, signIn.id]);
  return issue(tx, signIn.id, signIn.userId, successor);
}

export async function refreshTokens(
  ctx: Context,
  refreshToken: string,
  key?: string,
): Promise<Tokens> {
  const tokens = await inTokenTurn(refreshToken, () =>
    transact(ctx, tx => rotate(tx, refreshToken, key)),
  );
  if (!tokens) {
    throw new Refusal('unauthorized', 'This sign-in has ended. Sign in again.');
  }
  return tokens;
}
