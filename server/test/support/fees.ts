import { routes } from '@vendor-wallet/contract';
import { operate } from '../../src/modules/operator/index.ts';

/** Noon on Wednesday 10 June in Austin, far from any change of the clocks. */
export const WEDNESDAY_NOON = '2026-06-10T17:00:00.000Z';

export const feesOf = merchant => merchant.call(routes.listFees);

/** A merchant's fees as `[date, status]`, oldest first. */
export async function nightsOf(merchant) {
  const { items } = await feesOf(merchant);
  return items.map(fee => [fee.date, fee.paidLate ? 'late' : fee.status]).reverse();
}

/** Moves the clock to the merchant's next 00:05, as often as asked. */
export async function passNights(market, merchant, count = 1) {
  for (let night = 0; night < count; night++) {
    await market.advanceTo((await feesOf(merchant)).nextChargeAt);
  }
}

export const changeProfile = (merchant, body) =>
  merchant.call(routes.updateMerchant, { params: { id: merchant.profile.id }, body });

export const linkAccount = merchant =>
  merchant.call(routes.linkTestPayoutAccount, { body: { merchantId: merchant.profile.id } });

/** Whether a customer who stands at the merchant finds it. */
export async function isListed(consumer, { profile: { id, lat, lng } }) {
  const { items } = await consumer.call(routes.searchMerchants, { query: { lat, lng, radius: 1 } });
  return items.some(merchant => merchant.id === id);
}

/** Moves the clock to 18:00 before the merchant's next fee. */
export async function untilEvening(market, merchant, secondsEarly = 0) {
  const chargeMs = Date.parse((await feesOf(merchant)).nextChargeAt);
  await market.advanceTo(new Date(chargeMs - ((6 * 60 + 5) * 60 + secondsEarly) * 1000));
}

/** An operator's command, run inside the market's own process and so by its clock. */
export async function runCommand({ ctx }, command, input = {}) {
  const request = { command, reason: 'Agreed by phone', by: 'back-office', ...input };
  return (await operate(ctx, request, () => {})).report;
}
