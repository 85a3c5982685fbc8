import type { Merchant } from '@vendor-wallet/contract';
import { serverNow } from '@/shared/services/serverClock';
import { useHasPassed } from '@/shared/utils/useHasPassed';
import { whyNoOrders } from '@/view/features/Trading';

/** Why the merchant takes no orders, if so. It draws again as a pause ends or closing time comes. */
export function useNoOrders(merchant: Merchant | undefined) {
  useHasPassed(merchant?.pausedUntil);
  useHasPassed(merchant?.openUntil);
  return merchant ? whyNoOrders(merchant, serverNow()) : null;
}
