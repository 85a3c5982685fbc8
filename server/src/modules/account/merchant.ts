import type { Merchant, routes } from '@vendor-wallet/contract';
import type { z } from 'zod';
import { transact, type Context } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { switchAutoDebit } from '../bank/index.ts';
import { rezoneFees, startFees } from '../fees/index.ts';
import { lockAccount } from '../identity/index.ts';
import {
  createMerchant,
  presentToOwner,
  updateMerchant,
  type NewMerchant,
} from '../merchants/index.ts';

export const setUpMerchant = (
  ctx: Context,
  owner: Member,
  profile: NewMerchant,
): Promise<Merchant> =>
  transact(ctx, async tx => {
    await lockAccount(tx, owner.userId);
    const merchant = await createMerchant(tx, owner, profile);
    await startFees(tx, merchant);
    return presentToOwner(merchant, tx);
  });

export const changeMerchant = (
  ctx: Context,
  owner: Member,
  id: string,
  { autoDebit, expectedAccountId, ...changes }: z.output<typeof routes.updateMerchant.body>,
): Promise<Merchant> =>
  transact(ctx, async tx => {
    const merchant = await updateMerchant(tx, owner, id, changes);
    if (autoDebit !== undefined) {
      await switchAutoDebit(tx, merchant, autoDebit, expectedAccountId);
      merchant.autoDebit = autoDebit;
    }
    if (changes.lat !== undefined || changes.lng !== undefined) {
      await rezoneFees(tx, merchant);
    }
    return presentToOwner(merchant, tx);
  });
