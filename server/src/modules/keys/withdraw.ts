/**
 * A request and the withdrawal of its key each take the wallet's lock, and then look for what the
 * other left. So whichever comes second gives way, on any process.
 */
import type { KeyOutcome } from '@vendor-wallet/contract';
import { DAY_MS, later, MINUTE_MS } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { countAttempt, type RateLimit } from '../identity/index.ts';
import { lockOpenWallet } from '../ledger/index.ts';
import type { ScopedKey } from './tables.ts';

/** Far longer than a request can be on its way: the token that it carries lasts an hour. */
export const WITHDRAWN_KEY_KEPT_MS = 30 * DAY_MS;

const PER_WALLET: RateLimit = { name: 'withdrawn-keys', max: 100, windowMs: 15 * MINUTE_MS };

/** Says what a key has made, if anything. It runs under the wallet's lock. */
export type FindKeyUse = (
  tx: Tx,
  key: ScopedKey,
) => Promise<Exclude<KeyOutcome, 'withdrawn'> | undefined>;

const findWithdrawn = ({ db }: Context, key: ScopedKey) =>
  db
    .selectFrom('withdrawnKeys')
    .select('expiresAt')
    .where(eb => eb.and(key))
    .executeTakeFirst();

export const keyWithdrawn = () =>
  new Refusal('invalid_state', 'This request was withdrawn, so it had no effect. Make a new one.');

/** Whoever goes on to make a record under this key must hold the wallet's lock already. */
export async function refuseIfWithdrawn(ctx: Context, key: ScopedKey): Promise<void> {
  if (await findWithdrawn(ctx, key)) {
    throw keyWithdrawn();
  }
}

export const withdrawKey = (ctx: Context, key: ScopedKey, findUse: FindKeyUse) =>
  transact(ctx, async (tx): Promise<KeyOutcome> => {
    await lockOpenWallet(tx, key.walletId);
    const use = await findUse(tx, key);
    if (use) {
      return use;
    }
    if (!(await findWithdrawn(tx, key))) {
      await countAttempt(tx, [PER_WALLET, key.walletId]);
    }
    const expiresAt = later(tx.clock.now(), WITHDRAWN_KEY_KEPT_MS);
    await tx.db
      .insertInto('withdrawnKeys')
      .values({ ...key, expiresAt })
      .onConflict(known => known.columns(['walletId', 'path', 'key']).doUpdateSet({ expiresAt }))
      .execute();
    return 'withdrawn';
  });

export async function eraseWithdrawnKeys(tx: Tx, walletId: string): Promise<void> {
  await tx.db.deleteFrom('withdrawnKeys').where('walletId', '=', walletId).execute();
}
