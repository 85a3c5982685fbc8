import type { Merchant } from '@vendor-wallet/contract';
import { transact, type Context } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import {
  createMerchant,
  presentToOwner,
  updateMerchant,
  type MerchantChanges,
  type NewMerchant,
} from '../merchants/index.ts';

export const setUpStall = (ctx: Context, owner: Member, profile: NewMerchant): Promise<Merchant> =>
  transact(ctx, async tx => {
    const merchant = await createMerchant(tx, owner, profile);
    return presentToOwner(merchant, tx.settings);
  });

export const changeStall = (
  ctx: Context,
  owner: Member,
  id: string,
  changes: MerchantChanges,
): Promise<Merchant> =>
  transact(ctx, async tx => {
    const merchant = await updateMerchant(tx, owner, id, changes);
    return presentToOwner(merchant, tx.settings);
  });
