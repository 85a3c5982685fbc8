import { isOnWorkingList, type Order } from '@vendor-wallet/contract';
import BellIcon from 'lucide-static/icons/bell-ring.svg';
import PotIcon from 'lucide-static/icons/cooking-pot.svg';
import BagIcon from 'lucide-static/icons/shopping-bag.svg';

const STAGES = [
  {
    status: 'placed',
    name: 'New',
    empty: {
      icon: BellIcon,
      title: 'No new orders',
      message: 'A new order rings until you answer it.',
    },
  },
  {
    status: 'accepted',
    name: 'Preparing',
    empty: {
      icon: PotIcon,
      title: 'Nothing to prepare',
      message: 'Orders that you accept come here.',
    },
  },
  {
    status: 'ready',
    name: 'Ready',
    empty: {
      icon: BagIcon,
      title: 'Nothing to hand over',
      message: 'Orders that you mark ready wait here for their code.',
    },
  },
] as const;

export const groupByStage = (orders: Order[]) =>
  STAGES.map(stage => {
    const all = orders.filter(({ status }) => status === stage.status);
    return {
      ...stage,
      orders: all.filter(isOnWorkingList),
      setAside: all.filter(order => !isOnWorkingList(order)),
    };
  });

export type Stage = ReturnType<typeof groupByStage>[number];
