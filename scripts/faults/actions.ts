/** What the market's people do. Each action that is acknowledged goes into the journal. */
import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { routes, type Role } from '@vendor-wallet/contract';
import { DECLINED_MINOR, FEE_MINOR, PRICE_MINOR, type Journal } from './journal.ts';
import type { Phone } from './phones.ts';

export const AUSTIN = { lat: 30.27, lng: -97.74, zone: 'America/Chicago' };

export async function join(call: Phone, role: Role) {
  await call(routes.chooseRole, { body: { role, displayName: role } });
  const wallet = await call(routes.getWallet, {});
  assert(wallet);
  return { call, walletId: wallet.id, declinedInNight: -1 };
}
export type Person = Awaited<ReturnType<typeof join>>;

export async function startTrading(call: Phone) {
  const { walletId } = await join(call, 'merchant');
  const body = { name: 'Taco Truck', addressText: 'Austin', lat: AUSTIN.lat, lng: AUSTIN.lng };
  const profile = await call(routes.createMerchant, { body });
  assert(profile);
  const params = { id: profile.id };
  const tacos = { name: 'Tacos', priceMinor: PRICE_MINOR };
  const dish = await call(routes.addMenuItem, { params, body: tacos });
  assert(dish);
  await call(routes.linkTestPayoutAccount, { body: { merchantId: profile.id } });
  return { call, walletId, merchantId: profile.id, menuItemId: dish.id };
}
export type Merchant = Awaited<ReturnType<typeof startTrading>>;

/** At most one a day is declined, since many would lock the wallet. */
export async function topUp({ topUps, nights }: Journal, person: Person): Promise<void> {
  const key = randomUUID();
  const isDeclined = person.declinedInNight < nights.length && randomInt(20) === 0;
  if (isDeclined) {
    person.declinedInNight = nights.length;
  }
  const amountMinor = isDeclined ? DECLINED_MINOR : randomInt(2000, 4000);
  const started = await person.call(routes.startTopUp, { key, body: { amountMinor } });
  assert(started);
  topUps.set(key, { id: started.id, walletId: person.walletId, amountMinor });
}

/** A stall closes by itself when orders go unanswered. */
export const reopen = ({ call, merchantId }: Merchant) =>
  call(routes.updateMerchant, { params: { id: merchantId }, body: { isOpen: true } });

export async function payFees({ debits }: Journal, { call, walletId }: Merchant): Promise<void> {
  const key = randomUUID();
  if (await call(routes.payFees, { key })) {
    debits.set(key, { walletId, amountMinor: FEE_MINOR });
  }
}

/** Gives whether there was a payout. */
export async function payOut({ payouts }: Journal, { call, walletId }: Merchant): Promise<boolean> {
  const key = randomUUID();
  const payout = await call(routes.requestPayout, { key });
  if (payout) {
    payouts.set(key, { id: payout.id, walletId, amountMinor: payout.amountMinor });
  }
  return Boolean(payout);
}
