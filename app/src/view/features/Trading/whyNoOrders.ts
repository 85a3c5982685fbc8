import { REFUSALS, resumesAt, type Merchant } from '@vendor-wallet/contract';
import { formatTime } from '@/shared/utils/time';
import { merchantAt, type TradingFacts } from '@/shared/utils/trading';

export interface NoOrders {
  kind: 'closed' | 'paused' | 'suspended';
  /** One word, for a pill. */
  label: string;
  message: string;
}

/** Why a customer cannot order at `nowMs`, or null if they can. The copy of the merchant may be old. */
export function whyNoOrders(
  merchant: TradingFacts & Pick<Merchant, 'timeZone'>,
  nowMs: number,
): NoOrders | null {
  const now = merchantAt(merchant, nowMs);
  if (now.acceptingOrders) return null;
  const resumes = resumesAt(now);
  if (resumes) {
    const message = `This vendor has paused orders until ${formatTime(resumes, now.timeZone)}.`;
    return { kind: 'paused', label: 'Paused', message };
  }
  const kind = now.isOpen && !now.pausedUntil ? 'suspended' : 'closed';
  return { kind, label: 'Closed', message: REFUSALS[kind].title };
}
