/** A busy market, and a journal of all that its people were told had happened. */
import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  routes,
  type Order,
  type BankTransfer,
  type Role,
  type TopUp,
} from '@vendor-wallet/contract';
import { pick, type Phone } from './phones.ts';

const CONSUMERS = 12;
const MERCHANTS = 4;
export const DECLINED_MINOR = 1313;

const ORDER_PATHS = [
  [routes.acceptOrder, routes.readyOrder, routes.collectOrder],
  [routes.acceptOrder, routes.readyOrder, routes.collectOrder],
  [routes.rejectOrder],
  [routes.cancelOrder],
  [],
];

/** The latest answer about each record, by its idempotency key. */
const newJournal = () => ({
  topUps: new Map<string, TopUp>(),
  orders: new Map<string, Order & { consumerWalletId: string; vendorWalletId: string }>(),
  payouts: new Map<string, BankTransfer & { walletId: string }>(),
  debits: new Map<string, { walletId: string }>(),
});
export type Journal = ReturnType<typeof newJournal>;

async function join(call: Phone, role: Role) {
  await call(routes.chooseRole, { body: { role, displayName: role } });
  const wallet = await call(routes.getWallet, {});
  assert(wallet);
  return { call, walletId: wallet.id };
}
type Person = Awaited<ReturnType<typeof join>>;

async function startTrading(call: Phone) {
  const person = await join(call, 'merchant');
  const body = { name: 'Taco Truck', addressText: 'Austin', lat: 30.27, lng: -97.74 };
  const profile = await call(routes.createMerchant, { body });
  assert(profile);
  const params = { id: profile.id };
  const dish = await call(routes.addMenuItem, { params, body: { name: 'Tacos', priceMinor: 450 } });
  assert(dish);
  await call(routes.linkTestPayoutAccount, { body: { merchantId: profile.id } });
  return { ...person, merchantId: profile.id, menuItemId: dish.id };
}
type Merchant = Awaited<ReturnType<typeof startTrading>>;

async function topUp(journal: Journal, { call }: Person) {
  const key = randomUUID();
  const amountMinor = randomInt(20) === 0 ? DECLINED_MINOR : randomInt(2000, 4000);
  const started = await call(routes.startTopUp, { key, body: { amountMinor } });
  assert(started);
  journal.topUps.set(key, started);
}

async function buy(journal: Journal, consumer: Person, merchant: Merchant) {
  const key = randomUUID();
  const { merchantId, menuItemId } = merchant;
  const wallets = { consumerWalletId: consumer.walletId, vendorWalletId: merchant.walletId };
  const note = (order: Order | null) => order && journal.orders.set(key, { ...order, ...wallets });
  const body = { merchantId, lines: [{ menuItemId, quantity: randomInt(1, 4) }] };
  const placed = await consumer.call(routes.placeOrder, { key, body });
  if (placed) {
    note(placed);
    assert(placed.pickupCode);
    const input = { params: { id: placed.id }, body: { code: placed.pickupCode } };
    for (const move of pick(ORDER_PATHS) ?? []) {
      note(await (move.access === 'consumer' ? consumer : merchant).call(move, input));
    }
  }
}

async function payFees(journal: Journal, { call, walletId }: Merchant) {
  const key = randomUUID();
  if (await call(routes.payFees, { key })) {
    journal.debits.set(key, { walletId });
  }
}

async function keepTrading(journal: Journal, { call, walletId, merchantId }: Merchant) {
  await call(routes.updateMerchant, { params: { id: merchantId }, body: { isOpen: true } });
  const key = randomUUID();
  const payout = await call(routes.requestPayout, { key });
  if (payout) {
    journal.payouts.set(key, { ...payout, walletId });
  }
}

export async function startLoad(newPhone: () => Phone) {
  const journal = newJournal();
  const phones = (length: number) => Array.from({ length }, newPhone);
  const consumers = await Promise.all(phones(CONSUMERS).map(phone => join(phone, 'consumer')));
  const merchants = await Promise.all(phones(MERCHANTS).map(startTrading));
  // Sells nothing, and so owes a fee after every night.
  const debtor = await startTrading(newPhone());
  let stopping = false;

  async function repeat(pauseMs: number, act: () => Promise<unknown>) {
    while (!stopping) {
      await act();
      await sleep(randomInt(2 * pauseMs));
    }
  }

  function shop(consumer: Person) {
    const merchant = pick([...merchants, null]);
    return merchant ? buy(journal, consumer, merchant) : topUp(journal, consumer);
  }

  const running = Promise.all([
    ...consumers.map(consumer => repeat(20, () => shop(consumer))),
    ...merchants.map(merchant => repeat(400, () => keepTrading(journal, merchant))),
    ...[debtor, ...merchants].map(merchant => repeat(400, () => payFees(journal, merchant))),
    repeat(3000, () => debtor.call(routes.moveClock, { body: { advanceSeconds: 86_400 } })),
  ]);
  return {
    /** Lets every request get its answer. */
    async finish(): Promise<Journal> {
      stopping = true;
      await running;
      return journal;
    },
  };
}
