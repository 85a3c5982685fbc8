import { useIsFocused } from '@react-navigation/native';
import { lineKeyOf, NOTE_MAX_LENGTH } from '@vendor-wallet/contract';
import BagIcon from 'lucide-static/icons/shopping-bag.svg';
import MerchantIcon from 'lucide-static/icons/store.svg';
import WalletIcon from 'lucide-static/icons/wallet.svg';
import type { ScreenProps } from '@/navigation/types';
import { useMoney } from '@/shared/queries/config';
import { noteTyped, type CartMerchant } from '@/shared/redux/cart';
import { useAppDispatch, useAppSelector } from '@/shared/redux/store';
import { IconRow, Notice, RowGroup, Screen, Text, TextField } from '@/view/elements';
import { useCheckout } from '@/view/features/Cart';
import { onItsWayMinorOf } from '@/view/features/TopUp';
import { OutsideHoursWarning } from '@/view/features/Trading';
import { EarlierOrder } from './EarlierOrder';
import { LineRow } from './LineRow';
import { noteFault } from './obstacles';
import { PayFooter } from './PayFooter';
import { PickupCard } from './PickupCard';
import { useCartReview } from './useCartReview';

export function CartReviewScreen({ navigation }: ScreenProps<'CartReview'>) {
  const merchant = useAppSelector(({ cart }) => (cart.lines.length > 0 ? cart.merchant : null));
  const isFocused = useIsFocused();
  if (merchant) {
    const openMenu = () => navigation.popTo('MerchantPage', { merchantId: merchant.id });
    return <FilledCart merchant={merchant} onOpenMenu={openMenu} />;
  }
  // Paying empties the cart while it is still sliding away.
  if (!isFocused) return <Screen title="Cart" />;
  return (
    <Screen title="Cart">
      <EarlierOrder />
      <Notice
        icon={BagIcon}
        title="Your cart is empty"
        message="Add dishes from a vendor’s menu, then pay here."
        action={{
          label: 'Find food',
          onPress: () => navigation.popTo('ConsumerTabs', { screen: 'Discover' }),
        }}
      />
    </Screen>
  );
}

function FilledCart({ merchant, onOpenMenu }: { merchant: CartMerchant; onOpenMenu: () => void }) {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const { isPaying } = useCheckout();
  const review = useCartReview(merchant.id);
  const { lines, note, wallet } = review;
  return (
    <Screen title="Cart" footer={<PayFooter review={review} />}>
      <EarlierOrder />
      {review.merchant && (
        <>
          <OutsideHoursWarning merchant={review.merchant} />
          <PickupCard merchant={review.merchant} movedFrom={review.movedFrom} />
        </>
      )}
      <RowGroup>
        <IconRow
          icon={MerchantIcon}
          title={(review.merchant ?? merchant).name}
          detail="Add more from the menu"
          disabled={isPaying}
          onPress={onOpenMenu}
        />
        {lines.map(line => (
          <LineRow key={lineKeyOf(line)} line={line} locked={isPaying} />
        ))}
      </RowGroup>
      <TextField
        label="Note for the vendor"
        placeholder="Optional, such as “no onions”"
        multiline
        countTo={NOTE_MAX_LENGTH}
        value={note}
        error={noteFault(note)}
        readOnly={isPaying}
        onChangeText={typed => dispatch(noteTyped(typed))}
      />
      {wallet && (
        <RowGroup>
          <IconRow
            icon={WalletIcon}
            tone="info"
            title="Wallet balance"
            detail={onItsWayMinorOf(wallet) > 0 ? 'A top-up is on its way' : undefined}
            trailing={<Text variant="strong">{money.format(wallet.balanceMinor)}</Text>}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
