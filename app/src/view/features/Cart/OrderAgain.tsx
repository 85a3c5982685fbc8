import { useNavigation } from '@react-navigation/native';
import type { Order } from '@vendor-wallet/contract';
import RepeatIcon from 'lucide-static/icons/rotate-ccw.svg';
import { orderRepeated } from '@/shared/redux/cart';
import { useAppDispatch } from '@/shared/redux/store';
import { layout } from '@/view/assets/styles';
import { Button } from '@/view/elements';
import { askToReplaceCart } from './askToReplaceCart';

/** Fills the cart from a past order and opens it. The cart prices it from today's menu. */
export function OrderAgain({ order }: { order: Order }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  async function repeat() {
    if (!(await askToReplaceCart())) return;
    dispatch(orderRepeated(order));
    navigation.navigate('CartReview');
  }

  return (
    <Button
      label="Order again"
      icon={RepeatIcon}
      variant="outlined"
      onPress={repeat}
      style={layout.grow}
    />
  );
}
