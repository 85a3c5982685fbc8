import type { MenuItem, MerchantWithMenu } from '@vendor-wallet/contract';
import DishIcon from 'lucide-static/icons/utensils.svg';
import { useCallback } from 'react';
import { LongList, Notice } from '@/view/elements';
import { AddToCart, useNoOrders } from '@/view/features/Cart';
import { DishRow } from '@/view/features/Dish';
import { ReportStall } from './ReportStall';
import { Storefront } from './Storefront';

interface Props {
  merchant: MerchantWithMenu;
  onRefresh: () => Promise<unknown>;
}

export function MenuList({ merchant, onRefresh }: Props) {
  const noOrders = useNoOrders(merchant);
  const takesOrders = !noOrders;
  const renderDish = useCallback(
    (item: MenuItem) => (
      <DishRow item={item}>
        {takesOrders && item.available && <AddToCart merchant={merchant} item={item} />}
      </DishRow>
    ),
    [merchant, takesOrders],
  );
  return (
    <LongList
      items={merchant.menu}
      renderItem={renderDish}
      hero={<Storefront merchant={merchant} noOrders={noOrders} />}
      empty={
        <Notice
          icon={DishIcon}
          title="No menu yet"
          message="This vendor has not added any dishes. Look again later."
        />
      }
      footer={<ReportStall merchant={merchant} />}
      onRefresh={onRefresh}
    />
  );
}
