import { priceCart, totalOf, type MenuItem, type PricedLine } from '@vendor-wallet/contract';
import type { CartLine } from '@/shared/redux/cart';

/** `name` and `unitPriceMinor` are today's. */
export interface ReviewedLine extends CartLine {
  agreedName: string;
  agreedPriceMinor: number;
  photoUrl: string | null;
  isSoldOut: boolean;
}

const asAdded = (line: CartLine): ReviewedLine => ({
  ...line,
  agreedName: line.name,
  agreedPriceMinor: line.unitPriceMinor,
  photoUrl: null,
  isSoldOut: false,
});

/** A line that is sold out keeps the name that the person knows it by. */
const asOnMenu = ({
  line,
  item,
  available,
  unitPriceMinor,
}: PricedLine<CartLine, MenuItem>): ReviewedLine => ({
  ...asAdded(line),
  ...(available && { name: item.name, unitPriceMinor }),
  photoUrl: item?.photoUrl ?? null,
  isSoldOut: !available,
});

/** The lines and the total at today's prices or, until the menu is known, as they were added. */
export function reviewCart(lines: CartLine[], menu: MenuItem[] | undefined) {
  if (!menu) return { lines: lines.map(asAdded), totalMinor: totalOf(lines) };
  const priced = priceCart(lines, menu);
  return { lines: priced.lines.map(asOnMenu), totalMinor: priced.totalMinor };
}

export const isRepriced = (line: ReviewedLine) => line.unitPriceMinor !== line.agreedPriceMinor;

export const isRenamed = (line: ReviewedLine) => line.name !== line.agreedName;
