import {
  MAX_ORDER_LINES,
  MAX_QUANTITY,
  type MenuItem,
  type Merchant,
} from '@vendor-wallet/contract';
import PlusIcon from 'lucide-static/icons/plus.svg';
import { findLine, itemAdded, oneOf, quantitySet } from '@/shared/redux/cart';
import { useAppDispatch, useAppSelector } from '@/shared/redux/store';
import { Button, QuantityControl, StatusPill } from '@/view/elements';
import { askToReplaceCart } from './askToReplaceCart';

/** Add, which turns into the quantity control once the item is in the cart. */
export function AddToCart({ merchant, item }: { merchant: Merchant; item: MenuItem }) {
  const dispatch = useAppDispatch();
  const isSameMerchant = useAppSelector(({ cart }) => cart.merchant?.id === merchant.id);
  const isFull = useAppSelector(({ cart }) => cart.lines.length >= MAX_ORDER_LINES);
  const inCart = useAppSelector(({ cart }) => findLine(cart.lines, oneOf(item)));

  async function add() {
    if (isSameMerchant || (await askToReplaceCart())) {
      dispatch(itemAdded({ merchant, item }));
    }
  }

  if (!item.available) return null;
  if (inCart) {
    return (
      <QuantityControl
        name={item.name}
        value={inCart.quantity}
        max={MAX_QUANTITY}
        onChange={quantity => dispatch(quantitySet({ ...inCart, quantity }))}
      />
    );
  }
  if (isSameMerchant && isFull) return <StatusPill label="Cart is full" tone="neutral" />;
  return (
    <Button
      label="Add"
      aria-label={`Add ${item.name}`}
      icon={PlusIcon}
      variant="outlined"
      size="small"
      onPress={add}
    />
  );
}
