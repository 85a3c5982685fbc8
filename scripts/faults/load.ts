/** A busy market. */
import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { routes } from '@vendor-wallet/contract';
import {
  join,
  payFees,
  payOut,
  reopen,
  startTrading,
  topUp,
  type Merchant,
  type Person,
} from './actions.ts';
import { newJournal, PRICE_MINOR, type Journal } from './journal.ts';
import { openCalendar, settleNight } from './nights.ts';
import { buy, ORDER_PATHS, SALE } from './orders.ts';
import { pick, type Phone } from './phones.ts';
import { until } from './until.ts';

const CONSUMERS = 12;
const SELLERS = 4;
/** So many cost more than the smallest payout. */
const MAX_QUANTITY = 3;

export async function startLoad(newPhone: () => Phone) {
  const phones = (length: number) => Array.from({ length }, newPhone);
  const { startNextDay } = await openCalendar(newPhone());
  // So that no night falls during the set-up.
  await startNextDay();
  const consumers = await Promise.all(phones(CONSUMERS).map(phone => join(phone, 'consumer')));
  const sellers = await Promise.all(phones(SELLERS).map(startTrading));
  // Sells nothing, and so pays every fee by debit.
  const debtor = await startTrading(newPhone());
  const payingStalls = [debtor, ...sellers];
  const journal = newJournal(payingStalls, [await startTrading(newPhone())]);
  let stopping = false;

  async function repeat(pauseMs: number, act: () => Promise<unknown>) {
    while (!stopping) {
      await act();
      await sleep(randomInt(2 * pauseMs));
    }
  }

  function shop(consumer: Person) {
    const seller = pick([...sellers, null]);
    return seller
      ? buy(journal, consumer, seller, randomInt(1, MAX_QUANTITY + 1), pick(ORDER_PATHS) ?? [])
      : topUp(journal, consumer);
  }

  async function sell(seller: Merchant) {
    await reopen(seller);
    await until('a last sale is made', () => {
      const consumer = pick(consumers);
      return consumer && buy(journal, consumer, seller, MAX_QUANTITY, SALE);
    });
  }

  /** So that the platform bears none of the requests that still wait. */
  async function coverRepayments(seller: Merchant) {
    const sold = [...journal.orders.values()].filter(({ to }) => to.walletId === seller.walletId);
    const repaidMinor = sold.reduce((sum, order) => sum + order.repaidMinor, 0);
    for (let minor = 0; minor < repaidMinor; minor += MAX_QUANTITY * PRICE_MINOR) {
      await sell(seller);
    }
  }

  async function emptyWallet(seller: Merchant) {
    await sell(seller);
    assert(await payOut(journal, seller), 'The last payout was refused.');
  }

  const night = async () => settleNight(journal, await startNextDay(), payingStalls);
  const running = Promise.all([
    ...consumers.map(consumer => repeat(20, () => shop(consumer))),
    ...sellers.map(seller => repeat(400, () => reopen(seller).then(() => payOut(journal, seller)))),
    ...payingStalls.map(stall => repeat(400, () => payFees(journal, stall))),
    repeat(1000, night),
  ]);
  return {
    isPaused: async () => (await debtor.call(routes.getPayoutSetup, {}))?.paused,
    /**
     * Lets every request get its answer, passes nights until all is at rest, has the refunds that
     * wait granted, and pays every stall out.
     */
    async finish(
      isAtRest: () => Promise<boolean>,
      grantRefunds: () => Promise<void>,
    ): Promise<Journal> {
      stopping = true;
      await running;
      await until('every top-up and order has ended', () => night().then(isAtRest));
      await Promise.all(sellers.map(coverRepayments));
      await grantRefunds();
      await Promise.all(sellers.map(emptyWallet));
      return journal;
    },
  };
}
