import { daysCovered, topUpRange } from '@vendor-wallet/contract';
import { counted } from '@/shared/utils/words';
import type { Finances } from './useFinances';

const DAYS_AHEAD = [14, 30];

/** Card amounts with what each buys, smallest first. The first is the least that does any good. */
export function cardOffers({ owedMinor, dailyFeeMinor, currency }: Finances) {
  const { minMinor, maxMinor } = topUpRange(currency);
  const amounts = [owedMinor > 0 ? 0 : 1, ...DAYS_AHEAD].map(days =>
    Math.min(maxMinor, Math.max(minMinor, owedMinor + days * dailyFeeMinor)),
  );

  function captionOf(amountMinor: number) {
    const days = daysCovered(amountMinor - owedMinor, dailyFeeMinor);
    if (days > 0 || owedMinor === 0) return counted(days, 'day');
    return amountMinor < owedMinor ? 'Part of what’s owed' : 'What’s owed';
  }

  return [...new Set(amounts)].map(amountMinor => ({
    amountMinor,
    caption: captionOf(amountMinor),
  }));
}
