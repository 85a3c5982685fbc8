/** Why a cart cannot be paid. The server checks all of it again. */
import { formatMoney, OrderRequest, type Currency, type TopUp } from '@vendor-wallet/contract';
import { isRenamed, isRepriced, type ReviewedLine } from '@/view/features/Cart/reviewCart';

export const noteFault = (note: string) =>
  OrderRequest.shape.note.safeParse(note).error?.issues[0]?.message;

interface Obstacle {
  message: string;
  remedy?:
    | 'reload'
    | 'agreePlace'
    | 'removeSoldOut'
    | 'agreeNames'
    | 'agreePrices'
    | 'topUp'
    | 'finishTopUp';
}

interface Circumstances {
  lines: ReviewedLine[];
  totalMinor: number;
  note: string;
  online: boolean;
  awaitsEarlierOrder: boolean;
  /** What is known of the merchant, and with it of the place. */
  merchant: 'known' | 'loading' | 'failed' | 'left';
  whyNoOrders?: string;
  movedTo?: string;
  shortfallMinor: number;
  topUpWaitsFor?: TopUp['waitingFor'];
  currency: Currency;
}

const andOthers = ({ length }: unknown[]) => (length > 1 ? ` and ${length - 1} more` : '');

const UNKNOWN_MERCHANT = {
  left: { message: 'This vendor has left the market.' },
  loading: { message: 'Finding where this vendor is…' },
  failed: { message: 'The pickup place didn’t load.', remedy: 'reload' },
} satisfies Record<string, Obstacle>;

/** The first reason that the cart cannot be paid. Money comes last, so nobody tops up in vain. */
export function obstacleToPaying(now: Circumstances): Obstacle | null {
  const { lines, merchant, shortfallMinor, currency } = now;
  const soldOut = lines.filter(line => line.isSoldOut);
  const renamed = lines.filter(isRenamed);
  if (!now.online) {
    return { message: 'You can pay as soon as the signal is back.' };
  }
  if (now.awaitsEarlierOrder) {
    return { message: 'You can pay once we know whether your earlier order went through.' };
  }
  if (merchant !== 'known') {
    return UNKNOWN_MERCHANT[merchant];
  }
  if (now.whyNoOrders) {
    return { message: now.whyNoOrders };
  }
  if (now.movedTo) {
    return { message: `This vendor has moved to ${now.movedTo}.`, remedy: 'agreePlace' };
  }
  if (soldOut[0]) {
    return {
      message: `No longer available: ${soldOut[0].name}${andOthers(soldOut)}.`,
      remedy: 'removeSoldOut',
    };
  }
  if (renamed[0]) {
    const { agreedName, name } = renamed[0];
    const message =
      renamed.length > 1
        ? `Renamed on the menu: ${agreedName}${andOthers(renamed)}.`
        : `“${agreedName}” is now “${name}”.`;
    return { message, remedy: 'agreeNames' };
  }
  if (lines.some(isRepriced)) {
    const total = formatMoney(now.totalMinor, currency);
    return { message: `Prices have changed. The total is now ${total}.`, remedy: 'agreePrices' };
  }
  const fault = noteFault(now.note);
  if (fault) {
    return { message: `Check your note. ${fault}` };
  }
  if (shortfallMinor > 0) {
    const short = `Your wallet is ${formatMoney(shortfallMinor, currency)} short.`;
    if (now.topUpWaitsFor === 'payer') {
      return { message: `${short} A top-up is not paid yet.`, remedy: 'finishTopUp' };
    }
    const pending = now.topUpWaitsFor === 'provider' ? ' A top-up is pending.' : '';
    return { message: short + pending, remedy: 'topUp' };
  }
  return null;
}
