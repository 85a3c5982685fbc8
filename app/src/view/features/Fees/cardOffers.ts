import { formatMoney, topUpRange } from '@vendor-wallet/contract';
import { counted } from '@/shared/utils/words';
import { costOfFees, feesCovered } from './cover';
import type { Finances } from './useFinances';

const DAYS_AHEAD = [14, 30];

/**
 * The card amounts that the server will take, smallest first, with what each buys. The first is the
 * least that does any good. `note` says why they are not the amounts that one would expect.
 */
export function cardOffers(finances: Finances) {
  const { balanceMinor, owedMinor, card, currency } = finances;
  const { minMinor } = topUpRange(currency);
  const spareMinor = owedMinor > 0 ? 0 : balanceMinor;
  const covered = feesCovered(spareMinor, finances);
  const wanted = [owedMinor > 0 ? 0 : 1, ...DAYS_AHEAD].map(days => {
    const aheadMinor = costOfFees(covered + days, finances) - costOfFees(covered, finances);
    return Math.max(minMinor, owedMinor + aheadMinor);
  });
  const amounts = card.maxMinor > 0 ? wanted.map(amount => Math.min(amount, card.maxMinor)) : [];

  function captionOf(amountMinor: number) {
    const days = feesCovered(spareMinor + amountMinor - owedMinor, finances) - covered;
    if (days > 0 || owedMinor === 0) return counted(days, 'day');
    return amountMinor < owedMinor ? 'Part of what’s owed' : 'What’s owed';
  }

  const isAboveDebt = amounts.length > 0 && owedMinor > 0 && owedMinor < minMinor;
  const notes = [
    isAboveDebt &&
      `The smallest card payment is ${formatMoney(minMinor, currency)}. The rest stays in your balance.`,
    wanted.some(amount => amount > card.maxMinor) && card.reason,
  ];
  return {
    offers: [...new Set(amounts)].map(amountMinor => ({
      amountMinor,
      caption: captionOf(amountMinor),
    })),
    note: notes.filter(Boolean).join(' '),
  };
}
