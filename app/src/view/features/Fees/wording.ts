import { daysCovered, formatMoney, UNPAID_FEES_TO_SUSPEND } from '@vendor-wallet/contract';
import { daysFromToday, formatDay, formatDayAndTime, formatTime } from '@/shared/utils/time';
import { counted } from '@/shared/utils/words';
import type { Tone } from '@/view/assets/styles';
import { isNextFeeCovered } from './isNextFeeCovered';
import type { Finances } from './useFinances';

interface FeeNews {
  tone: Tone;
  title: string;
  message: string;
  actionLabel: string;
}

const HIDDEN = 'Customers can’t find you or order until you pay.';
const SUSPENSION = `After ${UNPAID_FEES_TO_SUSPEND} unpaid days you’re suspended.`;
const MOST_DAYS_COUNTED = 99;

/** `12 days`. A good week's takings would cover years, which nobody needs counted. */
export const daysInWords = (days: number) =>
  days > MOST_DAYS_COUNTED ? `${MOST_DAYS_COUNTED}+ days` : counted(days, 'day');

/** `Tomorrow, 12:05 AM`, in the merchant's time zone. */
export const nextChargeOf = ({ nextChargeAt, timeZone }: Finances, nowMs: number) =>
  formatDayAndTime(nextChargeAt, nowMs, timeZone);

/** `tomorrow, 12:05 AM`, for the middle of a sentence. */
function dueOf({ nextChargeAt: at, timeZone }: Finances, nowMs: number) {
  const nearDay = ['today', 'tomorrow'][daysFromToday(at, nowMs, timeZone)];
  return `${nearDay ?? formatDay(at, nowMs, timeZone)}, ${formatTime(at, timeZone)}`;
}

/** What an unpaid fee means for trading. */
export const ifUnpaid = ({ tradeInArrears }: Finances) =>
  `${tradeInArrears ? 'You can still trade for now.' : HIDDEN} ${SUSPENSION}`;

function describeDebt(finances: Finances): FeeNews {
  const { feeStatus, unpaidCount, tradeInArrears } = finances;
  const owed = `${formatMoney(finances.owedMinor, finances.currency)}\u00a0owed`;
  if (feeStatus === 'suspended') {
    return {
      tone: 'danger',
      title: `Suspended: ${owed}`,
      message: `${HIDDEN} No more fees are added meanwhile.`,
      actionLabel: 'Pay now',
    };
  }
  return {
    tone: tradeInArrears ? 'warning' : 'danger',
    title: `In arrears, day ${unpaidCount} of ${UNPAID_FEES_TO_SUSPEND}: ${owed}`,
    message: ifUnpaid(finances),
    actionLabel: 'Pay now',
  };
}

function describeCover(finances: Finances, nowMs: number): FeeNews {
  const { balanceMinor, dailyFeeMinor, tradeInArrears } = finances;
  const fee = formatMoney(dailyFeeMinor, finances.currency);
  const days = daysCovered(balanceMinor, dailyFeeMinor);
  const due = dueOf(finances, nowMs);
  if (!isNextFeeCovered(finances)) {
    const outcome = tradeInArrears ? 'you’ll fall into arrears' : 'your stall will be hidden';
    return {
      tone: 'warning',
      title: `Next ${fee} fee isn’t covered`,
      message: `Due ${due}. With no sale or payment by then, ${outcome}.`,
      actionLabel: 'Pay ahead',
    };
  }
  return {
    tone: 'success',
    title: days > 0 ? `Fees covered for ${daysInWords(days)}` : 'Covered by automatic debit',
    message: `${fee} due ${due}`,
    actionLabel: 'Manage',
  };
}

/** What the fee banner says. */
export function describeFees(finances: Finances, nowMs: number): FeeNews {
  const news = finances.owedMinor > 0 ? describeDebt(finances) : describeCover(finances, nowMs);
  switch (finances.cardWaitsFor) {
    case 'provider':
      return {
        ...news,
        message: 'Your card payment is waiting to be confirmed.',
        actionLabel: 'View',
      };
    case 'payer':
      return {
        ...news,
        message: `Your card payment isn’t finished. ${news.message}`,
        actionLabel: 'Finish or cancel',
      };
    default:
      return news;
  }
}
