/** A device is a secret that it makes up and keeps. Hashed with each email, it links no two accounts. */
import { DAY_MS, later } from '../../platform/clock.ts';
import type { Context, Tx } from '../../platform/context.ts';
import { keyedHash } from '../../platform/crypto.ts';

export const DEVICE_KNOWN_FOR_MS = 2 * 365 * DAY_MS;

const hashOf = ({ dataKey }: Context, email: string, deviceKey: string) =>
  keyedHash(dataKey, 'device', `${email} ${deviceKey}`);

export async function isKnownDevice(ctx: Context, email: string, deviceKey: string) {
  const device = await ctx.db
    .selectFrom('knownDevices')
    .select('userId')
    .where('deviceHash', '=', hashOf(ctx, email, deviceKey))
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirst();
  return Boolean(device);
}

export async function rememberDevice(tx: Tx, userId: string, email: string, deviceKey: string) {
  const expiresAt = later(tx.clock.now(), DEVICE_KNOWN_FOR_MS);
  await tx.db
    .insertInto('knownDevices')
    .values({ deviceHash: hashOf(tx, email, deviceKey), userId, expiresAt })
    .onConflict(conflict => conflict.column('deviceHash').doUpdateSet({ expiresAt }))
    .execute();
}

export async function forgetDevices({ db }: Tx, userId: string): Promise<void> {
  await db.deleteFrom('knownDevices').where('userId', '=', userId).execute();
}
