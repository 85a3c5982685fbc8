import type { OrderStatus } from '@vendor-wallet/contract';
import { changesBetween, newsOf } from '@/view/features/Order/news';
import { orderThrough, USD } from './samples';

test.each<[OrderStatus[], string[]]>([
  [[], ['merchant']],
  [['accepted'], ['consumer']],
  [['accepted', 'ready'], ['consumer']],
  [['accepted', 'ready', 'collected'], []],
  [['rejected'], ['consumer']],
  [['cancelled'], ['merchant']],
  [['expired'], ['consumer', 'merchant']],
  [
    ['accepted', 'rejected'],
    ['consumer', 'merchant'],
  ],
])('placed and then %j is news to %j', (statuses, told) => {
  const roles = ['consumer', 'merchant'] as const;
  expect(roles.filter(role => newsOf(orderThrough(statuses), role, USD))).toEqual(told);
});

test('a notice names the other side, and says where a refund went', () => {
  expect(newsOf(orderThrough(['cancelled'], { refundedMinor: 900 }), 'merchant', USD)).toEqual({
    id: 'order',
    title: 'Order cancelled: B42',
    body: 'Test Customer · $9.00 was refunded to the customer.',
  });
});

test('arriving, moving on and ending are changes, and a wrong code is not', () => {
  const [kept, moving, ending, arriving] = ['a', 'b', 'c', 'd'];
  const at = (id: string, statuses: OrderStatus[], attemptsLeft = 5) => ({
    [id]: orderThrough(statuses, { id, attemptsLeft }),
  });
  const { moved, endedIds } = changesBetween(
    { ...at(kept, ['accepted', 'ready']), ...at(moving, []), ...at(ending, []) },
    { ...at(kept, ['accepted', 'ready'], 4), ...at(moving, ['accepted']), ...at(arriving, []) },
  );
  expect(moved.map(({ id }) => id)).toEqual([moving, arriving]);
  expect(endedIds).toEqual([ending]);
});
