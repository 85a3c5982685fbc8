import { PICKUP_ATTEMPTS, PICKUP_LOCK_MINUTES, type routes } from '@vendor-wallet/contract';
import type { z } from 'zod';
import { later, MINUTE_MS } from '../../platform/clock.ts';
import { Refusal } from '../../platform/refusal.ts';
import { lockedUntil } from './deadlines.ts';
import { changeOrder } from './history.ts';
import type { MoveStep } from './transition.ts';

const WRONG_CODE = { kind: 'wrong_code', madeBy: 'merchant' } as const;

const locked = (until: Date) =>
  new Refusal('locked', undefined, { lockedUntil: until.toISOString() });

/** A wrong code is counted although its request is refused. */
export const checkingCode =
  ({ code, handOverId }: z.output<typeof routes.collectOrder.body>): MoveStep =>
  async (tx, order) => {
    const now = tx.clock.now();
    const standingLock = lockedUntil(order, now);
    if (standingLock) {
      return locked(standingLock);
    }
    if (code === order.pickupCode) {
      return { handOverId };
    }
    const wrongCodes = order.wrongCodes + 1;
    if (wrongCodes < PICKUP_ATTEMPTS) {
      await changeOrder(tx, order, WRONG_CODE, { wrongCodes });
      return new Refusal('wrong_code', undefined, { attemptsLeft: PICKUP_ATTEMPTS - wrongCodes });
    }
    const newLock = later(now, PICKUP_LOCK_MINUTES * MINUTE_MS);
    await changeOrder(tx, order, WRONG_CODE, { wrongCodes: 0, lockedUntil: newLock });
    return locked(newLock);
  };
