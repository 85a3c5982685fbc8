import { routes } from '@vendor-wallet/contract';

export const MENU = [
  { name: 'Tacos', priceMinor: 450 },
  { name: 'Horchata', priceMinor: 300 },
];

/** Three tacos and a horchata, 16.50 in all, paid from a wallet of 20.00. */
export async function mixedOrder(market, until = 'accepted', people = {}) {
  const consumer = people.consumer ?? (await market.consumer({ balanceMinor: 2000 }));
  const merchant = people.merchant ?? (await market.merchant({ menu: MENU }));
  const lines = merchant.menu.map(({ id }, n) => ({ menuItemId: id, quantity: [3, 1][n] }));
  const order = await consumer.call(routes.placeOrder, {
    body: { merchantId: merchant.profile.id, lines },
  });
  const params = { id: order.id };
  const moves = [routes.acceptOrder, routes.readyOrder];
  for (const move of moves.slice(0, ['placed', 'accepted', 'ready'].indexOf(until))) {
    await merchant.call(move, { params });
  }
  const [tacos, horchata] = order.lines.map(({ id }) => (quantity, more) => ({
    lineId: id,
    quantity,
    ...more,
  }));
  return {
    consumer,
    merchant,
    order,
    params,
    tacos,
    horchata,
    remove: (wanted, { key, ...more } = {}) =>
      merchant.call(routes.removeItems, { params, key, body: { lines: wanted, ...more } }),
    collect: () => merchant.call(routes.collectOrder, { params, body: { code: order.pickupCode } }),
    read: () => consumer.call(routes.getOrder, { params }),
  };
}
