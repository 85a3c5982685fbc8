import { randomUUID } from 'node:crypto';
import { delimiter } from 'node:path';
import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, vi } from 'vitest';
import { findPostgresBin } from '../../../scripts/lib/programs.ts';
import { audit, operate, restore } from '../../src/modules/operator/index.ts';
import { readSettings } from '../../src/platform/settings.ts';
import { newDatabaseEnv } from './cli.ts';
import { changeProfile, linkAccount, passNights, WEDNESDAY_NOON } from './fees.ts';
import { startMarket } from './market.ts';
import { newFile } from './operator.ts';

/** A person on a restored market, which has forgotten any sign-in since its backup. */
export const again = (market, { email, user, profile, menu }) => ({
  email,
  user,
  profile,
  menu,
  call: async (...request) => (await market.signIn(email)).call(...request),
});

/** A market for one test, which can be backed up and restored. Its books must end clean. */
export async function restorableMarket({ env, at = WEDNESDAY_NOON } = {}) {
  vi.stubEnv('PATH', [findPostgresBin(), process.env.PATH].filter(Boolean).join(delimiter));
  const market = await startMarket({ at, env });
  onTestFinished(async () => {
    const { faults } = await audit(market.ctx).finally(market.close);
    expect(faults).toEqual([]);
  });

  async function run(command, options) {
    const request = { command, reason: randomUUID(), by: 'back-office', ...options };
    return (await operate(market.ctx, request, () => undefined)).report;
  }

  /** Collects an order of this many tens, from a new customer. */
  async function sell(merchant, tens) {
    const consumer = await market.consumer({ balanceMinor: tens * 1000 });
    await market.order(consumer, merchant, { until: 'collected', quantity: tens });
  }

  return {
    ...market,
    run,
    sell,
    recover: (files, options) => run('recover', { files, ...options }),

    /** A merchant with a linked account, who has earned this many tens. */
    async earner(tens, details) {
      const menu = [{ name: 'Platter', priceMinor: 1000 }];
      const merchant = await market.merchant({ menu, ...details });
      await linkAccount(merchant);
      if (tens > 0) await sell(merchant, tens);
      return merchant;
    },

    /** Exports what waits, and confirms it. Gives the file. */
    async settle(options) {
      const file = newFile('bank');
      await run('bank export', { file, ...options });
      const [{ id }] = (await run('bank list')).batches;
      await run('bank confirm', { subject: String(id) });
      return file;
    },

    /** Gives a function that restores the backup elsewhere, and serves it at this market's time. */
    async backUp() {
      const file = newFile('backup');
      await run('backup', { file });
      return async () => {
        const elsewhere = { ...env, ...(await newDatabaseEnv()) };
        await restore(readSettings('sandbox', elsewhere), file);
        const restored = await restorableMarket({ env: elsewhere, at });
        await restored.advanceTo(market.ctx.clock.now().toISOString());
        return restored;
      };
    },

    /** A total of the audit, such as `losses`. */
    async totalOf(name) {
      const { accounts } = await audit(market.ctx);
      return accounts.find(({ account }) => account === name)?.balanceMinor ?? 0;
    },
  };
}

export const payOut = (merchant, body = {}) => merchant.call(routes.requestPayout, { body });

export const payoutsOf = async merchant =>
  (await merchant.call(routes.listPayouts)).items.map(p => [p.amountMinor, p.status]).reverse();

export const casesOf = async market =>
  (await market.run('cases')).cases.map(({ summary }) => summary);

/** A stall that pays one night from its balance, pays out, and pays two more by automatic debit. */
export async function afterTwoDebits() {
  const before = await restorableMarket();
  const stall = await before.earner(2);
  await changeProfile(stall, { autoDebit: true });
  const restoreIt = await before.backUp();
  await passNights(before, stall);
  await before.sell(stall, 1);
  await payOut(stall);
  await passNights(before, stall, 2);
  const files = [await before.settle()];
  const { items: debits } = await stall.call(routes.listFeeDebits);
  const market = await restoreIt();
  return { market, merchant: again(market, stall), files, debits };
}
