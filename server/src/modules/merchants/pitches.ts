/** The places that a merchant has left, so that going back to one takes a tap. */
import {
  isSamePitch,
  MAX_RECENT_PITCHES,
  pitchOf,
  type Page,
  type Pitch,
  type RecentPitch,
} from '@vendor-wallet/contract';
import type { Context, Tx } from '../../platform/context.ts';
import { isSameSpot } from '../places/index.ts';
import { readOwnMerchant } from './lookup.ts';
import type { MerchantRow } from './tables.ts';

const latestFirst = ({ db }: Context, merchantId: string) =>
  db
    .selectFrom('pitches')
    .selectAll()
    .where('merchantId', '=', merchantId)
    .orderBy('seq', 'desc')
    .execute();

/** Takes a locked merchant, before and after a change. A corrected address or pin is not kept. */
export async function rememberPitch(tx: Tx, before: MerchantRow, after: Pitch): Promise<void> {
  if (isSamePitch(before, after)) {
    return;
  }
  const isElsewhere = (pitch: Pitch) =>
    pitch.addressText !== after.addressText && !isSameSpot(pitch, after);
  if (isElsewhere(before)) {
    await tx.db
      .insertInto('pitches')
      .values({ merchantId: before.id, ...pitchOf(before), leftAt: tx.clock.now() })
      .execute();
  }
  const kept = (await latestFirst(tx, before.id)).filter(isElsewhere).slice(0, MAX_RECENT_PITCHES);
  await tx.db
    .deleteFrom('pitches')
    .where('merchantId', '=', before.id)
    .where(eb => eb.and(kept.map(({ seq }) => eb('seq', '<>', seq))))
    .execute();
}

export async function listPitches(
  ctx: Context,
  owner: { userId: string },
): Promise<Page<RecentPitch>> {
  const rows = await latestFirst(ctx, (await readOwnMerchant(ctx, owner)).id);
  const items = rows.map(row => ({ ...pitchOf(row), leftAt: row.leftAt.toISOString() }));
  return { items, next: null };
}

export async function erasePitches(tx: Tx, merchantId: string): Promise<void> {
  await tx.db.deleteFrom('pitches').where('merchantId', '=', merchantId).execute();
}
