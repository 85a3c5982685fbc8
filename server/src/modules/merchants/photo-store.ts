import { sql } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { found } from '../../platform/refusal.ts';

type Size = 'large' | 'thumb';

export async function storePhoto(tx: Tx, merchantId: string, copies: Record<Size, Buffer>) {
  const { id } = await tx.db
    .insertInto('photos')
    .values({ merchantId, ...copies })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function readPhoto({ db }: Context, id: string, size: Size): Promise<Buffer> {
  const photo = await db.selectFrom('photos').select(size).where('id', '=', id).executeTakeFirst();
  return found(photo, 'photo')[size];
}

/** Deletes a merchant's photos that neither its profile nor its menu shows any more. */
export async function dropUnusedPhotos(tx: Tx, merchantId: string): Promise<void> {
  await sql`
    delete from photos where id in (
      select id from photos where merchant_id = ${merchantId}
      except select photo_id from merchants where id = ${merchantId}
      except select photo_id from menu_items where merchant_id = ${merchantId} and deleted_at is null
    )`.execute(tx.db);
}

/** Deletes every photo of a merchant whose account is being deleted. */
export async function erasePhotos(tx: Tx, merchantId: string): Promise<void> {
  await tx.db.deleteFrom('photos').where('merchantId', '=', merchantId).execute();
}
