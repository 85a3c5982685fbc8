import { formatMoney, UNPAID_FEES_TO_SUSPEND } from '@vendor-wallet/contract';
import type { DebitOutcome } from '@/shared/queries/fees';
import {
  formatDayAndTime,
  formatDayMidSentence,
  formatLocalDate,
  formatTime,
} from '@/shared/utils/time';
import { counted } from '@/shared/utils/words';
import type { Tone } from '@/view/assets/styles';
import { costOfFees, feesCovered, freeDaysAhead, isInDoubt, isOverdue, likelyByNow } from './cover';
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

const sentences = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' ');

/** `12 days`. A good week's takings would cover years, which nobody needs counted. */
export const daysInWords = (days: number) =>
  days > MOST_DAYS_COUNTED ? `${MOST_DAYS_COUNTED}+ days` : counted(days, 'day');

/** `Tomorrow, 12:05 AM`, in the merchant's time zone. */
export const nextChargeOf = ({ nextChargeAt, timeZone }: Finances, nowMs: number) =>
  formatDayAndTime(nextChargeAt, nowMs, timeZone);

/** `tomorrow, 12:05 AM`, for the middle of a sentence. */
const dueOf = ({ nextChargeAt: at, timeZone }: Finances, nowMs: number) =>
  `${formatDayMidSentence(at, nowMs, timeZone)}, ${formatTime(at, timeZone)}`;

const unbrokenDate = (date: string) => formatLocalDate(date).replace(/ /g, '\u00a0');

export const waiverOf = ({ waivedUntil }: Finances) =>
  waivedUntil && `Fees waived through ${unbrokenDate(waivedUntil)}`;

export const riseOf = ({ feeRise, currency }: Finances) =>
  feeRise &&
  `The fee rises to ${formatMoney(feeRise.amountMinor, currency)} on ${unbrokenDate(feeRise.firstDate)}`;

/** What an unpaid fee means for trading. */
export const ifUnpaid = ({ tradeInArrears }: Finances) =>
  `${tradeInArrears ? 'You can still trade for now.' : HIDDEN} ${SUSPENSION}`;

/** The same of a fee that is still to come, for the end of a sentence. */
export const uncoveredOutcomeOf = ({ tradeInArrears }: Finances) =>
  tradeInArrears ? 'you’ll fall into arrears' : 'your stall will be hidden';

/** How long the next fees are provided for, with the days that are free. */
export function coverOf(finances: Finances, nowMs: number) {
  const paid = feesCovered(finances.balanceMinor, finances);
  if (paid === 0 && finances.autoDebit) return 'Covered by automatic debit';
  return `Fees covered for ${daysInWords(freeDaysAhead(finances, nowMs) + paid)}`;
}

function describeDebt(finances: Finances, nowMs: number): FeeNews {
  const { feeStatus, unpaidCount, tradeInArrears, owedAgain, debitsBlocked } = finances;
  const owed = `${formatMoney(finances.owedMinor, finances.currency)}\u00a0owed`;
  // Only a return blocks debits. Support can also cancel one.
  const undoing = debitsBlocked ? 'Your bank returned a debit' : 'A debit didn’t go through';
  const cause = owedAgain && `${undoing}, so its fees are owed again.`;
  if (feeStatus === 'suspended') {
    return {
      tone: 'danger',
      title: `Suspended: ${owed}`,
      message: sentences(cause, HIDDEN, 'No more fees are added meanwhile.'),
      actionLabel: 'Pay now',
    };
  }
  const waiver = freeDaysAhead(finances, nowMs) > 0 && `${waiverOf(finances)}, but not these.`;
  return {
    tone: tradeInArrears ? 'warning' : 'danger',
    title: `In arrears, day ${unpaidCount} of ${UNPAID_FEES_TO_SUSPEND}: ${owed}`,
    message: sentences(cause, ifUnpaid(finances), waiver),
    actionLabel: 'Pay now',
  };
}

function describeCover(finances: Finances, nowMs: number): FeeNews {
  const fee = formatMoney(costOfFees(1, finances), finances.currency);
  const due = dueOf(finances, nowMs);
  const isCovered = isNextFeeCovered(finances);
  if (freeDaysAhead(finances, nowMs) > 0) {
    return {
      tone: 'success',
      title: String(waiverOf(finances)),
      message: sentences(`Then ${fee} is due ${due}.`, isCovered && `${coverOf(finances, nowMs)}.`),
      actionLabel: 'Manage',
    };
  }
  if (!isCovered) {
    return {
      tone: 'warning',
      title: `Next ${fee} fee isn’t covered`,
      message: `Due ${due}. With no sale or payment by then, ${uncoveredOutcomeOf(finances)}.`,
      actionLabel: 'Pay ahead',
    };
  }
  return {
    tone: 'success',
    title: coverOf(finances, nowMs),
    message: `${fee} due ${due}.`,
    actionLabel: 'Manage',
  };
}

/** A fee has fallen due since the last answer, so this tells what was, and guesses no further. */
function describeDoubt(finances: Finances, nowMs: number): FeeNews {
  const { balanceMinor, owedMinor, currency, online } = finances;
  const had =
    owedMinor > 0
      ? `you owed ${formatMoney(owedMinor, currency)}`
      : `your balance was ${formatMoney(balanceMinor, currency)}`;
  const { owes, isHidden } = likelyByNow(finances, nowMs);
  return {
    tone: owes ? 'warning' : 'neutral',
    title: online ? 'Checking your fees…' : 'Your fee status is out of date',
    message: sentences(
      `Before the fee due ${dueOf(finances, nowMs)}, ${had}.`,
      owes && (isHidden ? 'Your stall may be hidden by now.' : 'You may be in arrears by now.'),
      !online && 'We’ll check when the signal is back.',
    ),
    actionLabel: 'Manage',
  };
}

const WAITING: FeeNews = {
  tone: 'info',
  title: 'Your daily fees are waiting',
  message:
    'Bank transfers are paused for now. The fees are charged afterwards, and don’t hide your stall meanwhile.',
  actionLabel: 'Manage',
};

function describeStanding(finances: Finances, nowMs: number): FeeNews {
  if (finances.owedMinor > 0) return describeDebt(finances, nowMs);
  return isOverdue(finances, nowMs) ? WAITING : describeCover(finances, nowMs);
}

function withCardPayment(news: FeeNews, { cardWaitsFor }: Finances): FeeNews {
  switch (cardWaitsFor) {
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

/** What the fee banner says. */
export function describeFees(finances: Finances, nowMs: number): FeeNews {
  if (isInDoubt(finances, nowMs)) return describeDoubt(finances, nowMs);
  const news = describeStanding(finances, nowMs);
  const rise = riseOf(finances);
  return withCardPayment(
    { ...news, message: sentences(news.message, rise && `${rise}.`) },
    finances,
  );
}

/** A debit whose reply was lost may be found days later, so this tells of it and not of the stall. */
export function debitNewsOf(
  outcome: DebitOutcome,
  { currency, timeZone }: Finances,
  nowMs: number,
) {
  if (!('createdAt' in outcome)) return 'Fees paid by debit';
  const day = formatDayMidSentence(outcome.createdAt, nowMs, timeZone);
  return `Your debit of ${formatMoney(outcome.amountMinor, currency)} was made ${day}`;
}
