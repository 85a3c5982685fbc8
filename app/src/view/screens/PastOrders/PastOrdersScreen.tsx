import { SEARCH_MAX_LENGTH, type Order } from '@vendor-wallet/contract';
import ReceiptIcon from 'lucide-static/icons/receipt-text.svg';
import SearchIcon from 'lucide-static/icons/search.svg';
import { useState } from 'react';
import type { ScreenProps } from '@/navigation/types';
import { useFoundOrders } from '@/shared/queries/pastOrders';
import { useThrottled } from '@/shared/utils/useThrottled';
import { FilterPills, Notice, PagedList, Screen, TextField } from '@/view/elements';
import { PastOrderCard } from './PastOrderCard';

const FILTERS = [
  { value: false, label: 'All' },
  { value: true, label: 'Missed' },
];

const cardOf = (order: Order) => <PastOrderCard order={order} />;

export function PastOrdersScreen({ route }: ScreenProps<'PastOrders'>) {
  const [typed, setTyped] = useState('');
  const [onlyMissed, setOnlyMissed] = useState(route.params?.onlyMissed ?? false);
  const text = useThrottled(typed.trim());
  const query = useFoundOrders({ text, onlyMissed });

  const header = (
    <>
      <TextField
        label="Order number or name"
        placeholder="Such as B42, or Ana"
        icon={SearchIcon}
        value={typed}
        onChangeText={setTyped}
        maxLength={SEARCH_MAX_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <FilterPills label="Show" options={FILTERS} value={onlyMissed} onChange={setOnlyMissed} />
    </>
  );

  const kind = onlyMissed ? 'missed' : 'past';
  const empty = text ? (
    <Notice
      icon={SearchIcon}
      title={`No ${kind} order matches`}
      message="Check the number or the name. Unfinished orders are on the Dashboard."
    />
  ) : (
    <Notice
      icon={ReceiptIcon}
      title={`No ${kind} orders`}
      message={`An order is listed here once it has ${onlyMissed ? 'expired unanswered' : 'ended'}.`}
    />
  );

  return (
    <Screen title="Past orders" scroll={false}>
      <PagedList query={query} header={header} renderItem={cardOf} empty={empty} />
    </Screen>
  );
}
