import { store } from '@/shared/redux/store';
import { askToConfirm } from '@/view/elements';

/** Whether what the cart holds may be thrown away. An empty cart needs no question. */
export async function askToReplaceCart() {
  const { merchant, lines } = store.getState().cart;
  if (!merchant || lines.length === 0) return true;
  return askToConfirm({
    title: 'Start a new cart?',
    message: `Your cart has items from ${merchant.name}. A new cart removes them.`,
    confirmLabel: 'Start new cart',
    cancelLabel: 'Keep my cart',
  });
}
