import type { Role, Tokens } from '@vendor-wallet/contract';
import type { Selectable } from 'kysely';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import type { Tables } from '../../platform/database/index.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { forgetDevices } from './devices.ts';
import { endSignIns, startSignIn, type Resumable } from './tokens.ts';

export type UserRow = Selectable<Tables['users']>;

export const ERASED_NAME = 'Deleted account';

/** Signs in the proven owner of an email. The first time, that makes a user with no role. */
export const signIn = (
  ctx: Context,
  email: string,
  resumable?: Resumable,
): Promise<{ user: UserRow; tokens: Tokens }> =>
  transact(ctx, async tx => {
    const user = await tx.db
      .insertInto('users')
      .values({ email, createdAt: tx.clock.now() })
      .onConflict(conflict => conflict.column('email').doUpdateSet({ deletedAt: null }))
      .returningAll()
      .executeTakeFirstOrThrow();
    return { user, tokens: await startSignIn(tx, user.id, resumable) };
  });

export async function readUser(
  ctx: Context,
  which: { id: string } | { email: string },
): Promise<UserRow> {
  const user = await ctx.db
    .selectFrom('users')
    .selectAll()
    .where(eb => eb.and(which))
    .executeTakeFirst();
  return found(user, 'user');
}

/** Comes before any other lock. Refuses if the account was deleted since its request was let in. */
export function lockAccount({ db }: Tx, userId: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('unauthorized', 'This account was deleted.'));
}

export async function assignRole(tx: Tx, userId: string, role: Role, displayName: string) {
  await lockAccount(tx, userId);
  const { numUpdatedRows } = await tx.db
    .updateTable('users')
    .set({ role, displayName })
    .where('id', '=', userId)
    .where('role', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    throw new Refusal('invalid_state', 'This account already has a role, which cannot change.');
  }
}

export async function updateUser(
  tx: Tx,
  userId: string,
  changes: Partial<Pick<UserRow, 'displayName' | 'phone' | 'notificationsEnabled'>>,
): Promise<void> {
  if (Object.keys(changes).length > 0) {
    await tx.db
      .updateTable('users')
      .set(changes.phone === '' ? { ...changes, phone: null } : changes)
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .execute();
  }
}

export async function eraseUser(tx: Tx, userId: string): Promise<void> {
  // First, because a refresh locks its sign-in before it refers to the user.
  await endSignIns(tx, { userId });
  await forgetDevices(tx, userId);
  await tx.db
    .updateTable('users')
    .set({ email: null, phone: null, displayName: ERASED_NAME, deletedAt: tx.clock.now() })
    .where('id', '=', userId)
    .execute();
}
