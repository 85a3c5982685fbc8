import { useNavigation } from '@react-navigation/native';
import BagIcon from 'lucide-static/icons/shopping-bag.svg';
import { useMoney } from '@/shared/queries/config';
import { useMerchant } from '@/shared/queries/merchant';
import { useAppSelector } from '@/shared/redux/store';
import { counted } from '@/shared/utils/words';
import { FloatingBar } from '@/view/elements';
import { reviewCart, type ReviewedLine } from './reviewCart';

const countOf = (lines: ReviewedLine[]) => lines.reduce((sum, { quantity }) => sum + quantity, 0);

/** The way to the cart, as the `footer` of a `Screen`. Draws nothing while the cart is empty. */
export function CartBar() {
  const merchant = useAppSelector(({ cart }) => (cart.lines.length > 0 ? cart.merchant : null));
  return merchant && <FilledBar merchantId={merchant.id} />;
}

function FilledBar({ merchantId }: { merchantId: string }) {
  const navigation = useNavigation();
  const money = useMoney();
  const added = useAppSelector(({ cart }) => cart.lines);
  const menu = useMerchant(merchantId, { pollsSeldom: true }).data?.menu;
  const { lines, totalMinor } = reviewCart(added, menu);
  const items = counted(countOf(lines), 'item');
  const soldOutCount = countOf(lines.filter(line => line.isSoldOut));
  return (
    <FloatingBar
      icon={BagIcon}
      label="View cart"
      detail={soldOutCount > 0 ? `${items}, ${soldOutCount} sold out` : items}
      figure={money.format(totalMinor)}
      onPress={() => navigation.navigate('CartReview')}
    />
  );
}
