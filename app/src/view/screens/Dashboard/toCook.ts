import { linesLeftOf, type Order } from '@vendor-wallet/contract';

export interface DishTotal {
  id: string;
  name: string;
  quantity: number;
}

/** How many of each dish these orders still need, most first. A renamed dish counts as another. */
export function totalsToCook(orders: Order[]): DishTotal[] {
  const totals = new Map<string, DishTotal>();
  for (const { menuItemId, nameSnapshot: name, quantity } of orders.flatMap(linesLeftOf)) {
    const id = menuItemId + name;
    totals.set(id, { id, name, quantity: quantity + (totals.get(id)?.quantity ?? 0) });
  }
  return [...totals.values()].sort((a, b) => b.quantity - a.quantity);
}
