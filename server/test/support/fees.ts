import { routes } from '@vendor-wallet/contract';

/** Noon on Wednesday 10 June in Austin, far from any change of the clocks. */
export const WEDNESDAY_NOON = '2026-06-10T17:00:00.000Z';

export const feesOf = vendor => vendor.call(routes.listFees);

/** A merchant's fees as `[date, status]`, oldest first. */
export async function nightsOf(vendor) {
  const { items } = await feesOf(vendor);
  return items.map(fee => [fee.date, fee.paidLate ? 'late' : fee.status]).reverse();
}

/** Moves the clock to the merchant's next 00:05, as often as asked. */
export async function passNights(market, vendor, count = 1) {
  for (let night = 0; night < count; night++) {
    await market.advanceTo((await feesOf(vendor)).nextChargeAt);
  }
}

export const changeStall = (vendor, body) =>
  vendor.call(routes.updateMerchant, { params: { id: vendor.stall.id }, body });

export const linkAccount = vendor =>
  vendor.call(routes.linkTestPayoutAccount, { body: { merchantId: vendor.stall.id } });

/** Whether a customer who stands at the stall finds it. */
export async function isListed(buyer, { stall: { id, lat, lng } }) {
  const { items } = await buyer.call(routes.searchMerchants, { query: { lat, lng, radius: 1 } });
  return items.some(merchant => merchant.id === id);
}
