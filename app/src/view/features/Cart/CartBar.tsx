import { useNavigation } from '@react-navigation/native';
import { totalOf } from '@vendor-wallet/contract';
import BagIcon from 'lucide-static/icons/shopping-bag.svg';
import { useMoney } from '@/shared/queries/config';
import { useAppSelector } from '@/shared/redux/store';
import { counted } from '@/shared/utils/words';
import { FloatingBar } from '@/view/elements';

/** The way to the cart, as the `footer` of a `Screen`. Draws nothing while the cart is empty. */
export function CartBar() {
  const navigation = useNavigation();
  const money = useMoney();
  const lines = useAppSelector(({ cart }) => cart.lines);
  const itemCount = lines.reduce((sum, { quantity }) => sum + quantity, 0);
  if (itemCount === 0) return null;
  return (
    <FloatingBar
      icon={BagIcon}
      label="View cart"
      detail={counted(itemCount, 'item')}
      figure={money.format(totalOf(lines))}
      onPress={() => navigation.navigate('CartReview')}
    />
  );
}
