import { addMonths, monthOf } from '@vendor-wallet/contract';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { useServerNow } from '@/shared/services/serverClock';
import { localDateOf } from '@/shared/utils/time';

/** Every month since the stall began, newest first. None until its profile is known. */
export function useStatementMonths(): string[] {
  const merchant = useOwnMerchant().data;
  const nowMs = useServerNow(60_000);
  if (!merchant) return [];
  const monthAt = (moment: string | number) => monthOf(localDateOf(moment, merchant.timeZone));
  const first = monthAt(merchant.createdAt);
  const months = [];
  for (let month = monthAt(nowMs); month >= first; month = addMonths(month, -1)) {
    months.push(month);
  }
  return months;
}
