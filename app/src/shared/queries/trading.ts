/** The Open switch and its times. A change names a time, not a length, so a repeat adds nothing. */
import { routes, type Merchant, type Pitch, type TradingChanges } from '@vendor-wallet/contract';
import { useLayoutEffect } from 'react';
import { api, fieldFaultOf, isRefusal, Refusal } from '@/shared/services/api';
import { serverNow } from '@/shared/services/serverClock';
import { merchantAt } from '@/shared/utils/trading';
import { useHasPassed } from '@/shared/utils/useHasPassed';
import { useWhen } from '@/shared/utils/useWhen';
import { queryClient } from './client';
import {
  cacheMerchantChange,
  ownMerchantQuery,
  refreshOwnMerchant,
  useOwnMerchant,
} from './ownMerchant';
import { useSend } from './useSend';

export type TradingChange = TradingChanges & Partial<Pitch>;

const shows = (merchant: Merchant, change: TradingChange) =>
  change.isOpen === merchant.isOpen ||
  Object.entries(change).every(([field, value]) => merchant[field as keyof Merchant] === value);

/** There is no form here to put a field's fault beside, so it is told without the field's name. */
function inPlainWords(error: Error | null) {
  const detail = fieldFaultOf(error, 'openUntil') ?? fieldFaultOf(error, 'pausedUntil');
  return detail && isRefusal(error) ? new Refusal({ ...error.problem, detail }) : error;
}

/** `onDone` runs on the answer or, if that is lost, once `merchant` shows the change. */
export function useChangeTrading(merchant: Merchant, onDone?: () => void) {
  const { id } = merchant;
  const { mutate, reset, error, isPending, variables } = useSend({
    mutationFn: (body: TradingChange) => api(routes.updateMerchant, { params: { id }, body }),
    onSuccess: saved => cacheMerchantChange(id, () => saved),
    onError: () => void refreshOwnMerchant(),
  });
  useWhen(!!error && shows(merchant, variables), () => {
    reset();
    onDone?.();
  });
  return {
    send: (change: TradingChange) => mutate(change, { onSuccess: () => onDone?.() }),
    /** The change that is on its way. */
    sending: isPending ? variables : undefined,
    error: inPlainWords(error),
  };
}

/** Ends the pause and closes the cached merchant on time, with or without a signal. Mount it once. */
export function useTradingClock() {
  const { data, dataUpdatedAt: updatedAt } = useOwnMerchant();
  const isPastClosing = useHasPassed(data?.openUntil);
  const isPastPause = useHasPassed(data?.pausedUntil);
  useLayoutEffect(() => {
    if (!data || !(isPastClosing || isPastPause)) return;
    queryClient.setQueryData(
      ownMerchantQuery(data.id).queryKey,
      cached => cached && merchantAt(cached, serverNow()),
      { updatedAt },
    );
  }, [data, updatedAt, isPastClosing, isPastPause]);
}
