import {
  awaitsRefund,
  isPickupAt,
  isSamePitch,
  isUnfinished,
  pickupPitchOf,
  type routes,
} from '@vendor-wallet/contract';
import type { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { readOwnMerchant } from '../merchants/index.ts';
import { isSameSpot } from '../places/index.ts';
import { refuseEndlessChanges } from './change-limit.ts';
import { changeOrder, type OrderWithHistory } from './history.ts';
import { readOrder, type Party } from './queries.ts';
import { refundAwaited } from './refund-request.ts';
import { withLockedOrder } from './transition.ts';

export const movePickup = (
  ctx: Context,
  { by, id, body }: { by: Party; id: string; body: z.output<typeof routes.movePickup.body> },
): Promise<OrderWithHistory> =>
  withLockedOrder(ctx, { by, id }, async (tx, order) => {
    if (!isUnfinished(order.status)) {
      return new Refusal('invalid_state', `This order is ${order.status}, so it cannot be moved.`);
    }
    const merchant = await readOwnMerchant(tx, by);
    const wanted = body.expectedPitch ?? merchant;
    const current = await readOrder(tx, by, id);
    if (isPickupAt(order, wanted)) {
      return current;
    }
    if (awaitsRefund(order)) {
      return refundAwaited();
    }
    const { addressText: pickupAddress, lat: pickupLat, lng: pickupLng } = merchant;
    if (!isSamePitch(wanted, merchant)) {
      return new Refusal('place_changed', `Your stall is now at ${pickupAddress}.`, {
        pickupAddress,
      });
    }
    refuseEndlessChanges(current, 'pickup place', ['pickup_moved', 'address_corrected']);
    const before = pickupPitchOf(order);
    const place = { pickupAddress, pickupLat, pickupLng };
    return before && isSameSpot(before, merchant)
      ? changeOrder(tx, order, { kind: 'address_corrected', madeBy: 'merchant' }, place)
      : changeOrder(
          tx,
          order,
          { kind: 'pickup_moved', madeBy: 'merchant' },
          { ...place, noShowAt: null },
        );
  });
