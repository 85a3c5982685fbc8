/** What a cart is made of and what it costs. The app shows this price, and the server charges it. */
import { z } from 'zod';
import { IdInput } from './fields.ts';
import { MenuItemDraft, type MenuItem } from './merchants.ts';

export const MAX_QUANTITY = 20;
export const MAX_ORDER_LINES = 50;

const QUANTITY_RULE = `Order 1 to ${MAX_QUANTITY} of each item.`;

const WantedLine = z.object({
  menuItemId: IdInput,
  quantity: z.int(QUANTITY_RULE).min(1, QUANTITY_RULE).max(MAX_QUANTITY, QUANTITY_RULE),
});
export type WantedLine = z.output<typeof WantedLine>;

const RequestedLine = WantedLine.extend({
  /** The name that the person saw. If the item has another by now, nothing is charged. */
  expectedName: MenuItemDraft.shape.name.optional(),
});
type RequestedLine = z.output<typeof RequestedLine>;

/** A line's identity: lines with the same key ask for the same thing, and count as one. */
export const lineKeyOf = (line: Omit<WantedLine, 'quantity'>): string => line.menuItemId;

function expectsOneNameEach(lines: RequestedLine[]): boolean {
  const named = lines.filter(line => line.expectedName !== undefined);
  const names = new Map(named.map(line => [line.menuItemId, line.expectedName]));
  return named.every(line => names.get(line.menuItemId) === line.expectedName);
}

function mergeLines(lines: RequestedLine[]): RequestedLine[] {
  const merged = new Map<string, RequestedLine>();
  for (const line of lines) {
    const key = lineKeyOf(line);
    const earlier = merged.get(key);
    merged.set(key, { ...earlier, ...line, quantity: (earlier?.quantity ?? 0) + line.quantity });
  }
  return [...merged.values()];
}

export const WantedLines = z
  .array(RequestedLine)
  .min(1, 'Add at least one item.')
  .refine(expectsOneNameEach, 'Expect one name for each item.')
  .overwrite(mergeLines)
  .max(MAX_ORDER_LINES, `An order holds at most ${MAX_ORDER_LINES} different items.`)
  .refine(lines => lines.every(({ quantity }) => quantity <= MAX_QUANTITY), QUANTITY_RULE);

export const totalOf = (lines: readonly { unitPriceMinor: number; quantity: number }[]): number =>
  lines.reduce((sum, { unitPriceMinor, quantity }) => sum + unitPriceMinor * quantity, 0);

/** As much of a menu item as a price depends on. */
export type PricedItem = Pick<MenuItem, 'id' | 'priceMinor' | 'available'>;

/** A sold-out item still has its price. One that is not on the menu has none. */
export type PricedLine<Line, Item> = { line: Line } & (
  | { available: boolean; item: Item; unitPriceMinor: number }
  | { available: false; item?: undefined; unitPriceMinor?: undefined }
);

/** Prices each line from the menu. The total counts only the lines that are available. */
export function priceCart<Line extends WantedLine, Item extends PricedItem>(
  wanted: readonly Line[],
  menu: readonly Item[],
) {
  const lines = wanted.map((line): PricedLine<Line, Item> => {
    const item = menu.find(({ id }) => id === line.menuItemId);
    return item
      ? { line, available: item.available, item, unitPriceMinor: item.priceMinor }
      : { line, available: false };
  });
  const payable = lines.flatMap(({ line, available, unitPriceMinor }) =>
    available ? [{ unitPriceMinor, quantity: line.quantity }] : [],
  );
  return { lines, totalMinor: totalOf(payable) };
}
