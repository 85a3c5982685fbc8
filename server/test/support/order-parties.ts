/** An order between new people. `by` makes a function that calls a route on it as one of them. */
export async function orderWithParties(market, until) {
  const consumer = await market.consumer({ balanceMinor: 5000 });
  const merchant = await market.merchant();
  const order = await market.order(consumer, merchant, { until });
  const by = (person, route) => body => person.call(route, { params: { id: order.id }, body });
  return { consumer, merchant, order, by };
}
