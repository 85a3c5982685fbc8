/** Checks the cart against today's menu and the wallet. The server checks all of it again. */
import {
  formatMoney,
  OrderRequest,
  priceCart,
  REFUSALS,
  totalOf,
  type Currency,
  type MenuItem,
  type Merchant,
  type PricedLine,
  type TopUp,
} from '@vendor-wallet/contract';
import type { CartLine } from '@/shared/redux/cart';

/** `unitPriceMinor` is today's price. */
export interface ReviewedLine extends CartLine {
  agreedPriceMinor: number;
  photoUrl: string | null;
  isSoldOut: boolean;
}

const asAdded = (line: CartLine): ReviewedLine => ({
  ...line,
  agreedPriceMinor: line.unitPriceMinor,
  photoUrl: null,
  isSoldOut: false,
});

const asOnMenu = ({
  line,
  item,
  available,
  unitPriceMinor,
}: PricedLine<CartLine, MenuItem>): ReviewedLine => ({
  ...asAdded(line),
  ...(item && { name: item.name, photoUrl: item.photoUrl, unitPriceMinor }),
  isSoldOut: !available,
});

/** The lines and the total at today's prices or, until the menu is known, as they were added. */
export function reviewCart(lines: CartLine[], menu: MenuItem[] | undefined) {
  if (!menu) return { lines: lines.map(asAdded), totalMinor: totalOf(lines) };
  const priced = priceCart(lines, menu);
  return { lines: priced.lines.map(asOnMenu), totalMinor: priced.totalMinor };
}

export const isRepriced = (line: ReviewedLine) => line.unitPriceMinor !== line.agreedPriceMinor;

export const noteFault = (note: string) =>
  OrderRequest.shape.note.safeParse(note).error?.issues[0]?.message;

interface Obstacle {
  message: string;
  remedy?: 'removeSoldOut' | 'agreePrices' | 'topUp' | 'finishTopUp';
}

interface Circumstances {
  lines: ReviewedLine[];
  totalMinor: number;
  note: string;
  online: boolean;
  merchant: Pick<Merchant, 'isOpen' | 'acceptingOrders'> | undefined;
  hasMerchantLeft: boolean;
  shortfallMinor: number;
  topUpWaitsFor?: TopUp['waitingFor'];
  currency: Currency;
}

/** The first reason that the cart cannot be paid. Money comes last, so nobody tops up in vain. */
export function obstacleToPaying(now: Circumstances): Obstacle | null {
  const { lines, merchant, shortfallMinor, currency } = now;
  const soldOut = lines.filter(line => line.isSoldOut);
  if (!now.online) {
    return { message: 'You can pay as soon as the signal is back.' };
  }
  if (now.hasMerchantLeft) {
    return { message: 'This vendor has left the market.' };
  }
  if (merchant && !merchant.acceptingOrders) {
    return { message: REFUSALS[merchant.isOpen ? 'suspended' : 'closed'].title };
  }
  if (soldOut[0]) {
    const others = soldOut.length > 1 ? ` and ${soldOut.length - 1} more` : '';
    return {
      message: `No longer available: ${soldOut[0].name}${others}.`,
      remedy: 'removeSoldOut',
    };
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
