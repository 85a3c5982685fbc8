import { readPickupQr, type Order, type PickupPass } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useCollectOrder } from '@/shared/queries/handOvers';
import { useLookUpOrder, useOrder } from '@/shared/queries/orders';
import { isRefusal, messageOf } from '@/shared/services/api';
import { serverNow } from '@/shared/services/serverClock';
import { whyNotCollectable } from '@/view/features/HandOver';
import type { Standing } from './Attempts';
import { useHandOver } from './useHandOver';

function standingAfter(error: unknown): Standing | undefined {
  if (!isRefusal(error, 'wrong_code', 'locked')) return undefined;
  const { attemptsLeft = 0, lockedUntil = null } = error.problem;
  return { attemptsLeft, lockedUntil };
}

/** Checks scanned and typed codes. Only a code for one of the `ready` orders costs an attempt. */
export function usePickup(ready: Order[], openedForId: string | undefined) {
  const [orderId, setOrderId] = useState(
    openedForId ?? (ready.length === 1 ? ready[0]?.id : undefined),
  );
  const [versionTried, setVersionTried] = useState<number>();
  const { order } = useOrder(orderId);
  const collect = useCollectOrder();
  const collected = useHandOver(order);
  const lookUp = useLookUpOrder();
  const [qrFault, setQrFault] = useState<string | null>(null);
  const isChecking = collect.isPending || lookUp.isPending;

  /** An order that is not among the ready ones may have only just joined them. */
  async function whyNotReady(id: string) {
    if (ready.some(listed => listed.id === id)) return null;
    try {
      return whyNotCollectable(await lookUp.mutateAsync(id), serverNow());
    } catch (error) {
      return isRefusal(error, 'not_found')
        ? 'That code is for another vendor’s order.'
        : messageOf(error);
    }
  }

  function send(pass: PickupPass) {
    setQrFault(null);
    setVersionTried([order, ...ready].find(known => known?.id === pass.orderId)?.version);
    return collect.mutateAsync(pass);
  }

  async function scan(text: string) {
    if (isChecking) return;
    const pass = readPickupQr(text);
    if (!pass) return setQrFault('That QR isn’t a pickup code.');
    setQrFault(null);
    const fault = await whyNotReady(pass.orderId);
    if (fault) return setQrFault(fault);
    setOrderId(pass.orderId);
    // A failure shows as `error`.
    await send(pass).catch(() => {});
  }

  return {
    order,
    isChecking,
    /** Set if it was collected here, even if the answer was lost, and not if another phone did it. */
    collected,
    /** Its code was sent earlier, and the merchant has moved on since. */
    isLate: !!collected && collect.variables?.orderId !== collected.id,
    /** What the last refusal said, until a newer copy of the order counts every phone's tries. */
    refused: order?.version === versionTried ? standingAfter(collect.error) : undefined,
    qrFault,
    error: collect.error,
    scan,
    enter: send,
    choose(id: string) {
      collect.reset();
      setQrFault(null);
      setOrderId(id);
    },
  };
}

export type Pickup = ReturnType<typeof usePickup>;
