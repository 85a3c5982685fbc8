import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { outcomesOf } from '../../../test/support/market.ts';
import { refundMarket, refusal } from '../../../test/support/order-refunds.ts';

const { market, run, trade } = refundMarket();
const TWENTY_MINUTES = 20 * 60;

async function waitingOrder() {
  const waiting = await trade('ready');
  await market.advance(TWENTY_MINUTES);
  return waiting;
}

test('after 20 minutes ready it is a note that both see, and the code still collects', async () => {
  const { noShow, ready, read, collect, balances, openCases } = await trade('accepted');
  await market.advance(TWENTY_MINUTES);
  await expect(noShow()).rejects.toMatchObject(refusal('invalid_state', 'is accepted'));
  await ready();
  await market.advance(TWENTY_MINUTES - 1);
  await expect(noShow()).rejects.toMatchObject(refusal('invalid_state', 'in 1 minute.'));
  await market.advance(1);

  const noted = await noShow();
  expect(await noShow()).toEqual(noted);
  expect(await read()).toMatchObject({ status: 'ready', noShowAt: expect.any(String) });
  await collect();
  expect([await balances(), await openCases()]).toEqual([[0, 1350], []]);
});

test('moving the pickup ends it, and gives the customer 20 minutes anew', async () => {
  const { noShow, movePickup, openCases } = await waitingOrder();
  await noShow();
  const cases = await openCases();
  expect(await movePickup()).toMatchObject({ noShowAt: null });
  await expect(noShow()).rejects.toMatchObject(refusal('invalid_state', 'in 20 minutes'));
  await market.advance(TWENTY_MINUTES);
  await noShow();
  expect(await openCases()).toEqual(cases);
});

const STEPS = {
  noShow: ({ noShow }) => noShow(),
  report: ({ report, merchant }) => report(merchant, 'Nobody came'),
  hours: () => market.advance(12 * 3600),
};

test.each([
  [['noShow', 'report', 'hours'], ({ collect }) => collect()],
  [['report', 'hours', 'noShow'], ({ operate }) => operate('collect')],
  [['hours', 'report', 'noShow'], ({ operate }) => operate('refund')],
  [
    ['report', 'noShow', 'hours'],
    ({ ask }) => ask().then(() => run('refund', { requested: true })),
  ],
])('%j make one case, which closes only with the order', async (steps, end) => {
  const waiting = await waitingOrder();
  for (const step of steps) await STEPS[step](waiting);
  const [{ summary }, ...others] = await waiting.openCases();
  expect(others).toEqual([]);
  for (const words of ['did not come', 'Nobody came', '12 hours']) expect(summary).toContain(words);
  await expect(waiting.resolveLatest()).rejects.toThrow('still holds money');

  await end(waiting);
  await STEPS.report(waiting);
  expect(await waiting.openCases()).toEqual([]);
});

test('a report that was resolved leaves the 12 hours to open a case', async () => {
  const waiting = await waitingOrder();
  await STEPS.report(waiting);
  await waiting.resolveLatest();
  await STEPS.hours();
  expect(await waiting.openCases()).toMatchObject([{ kind: 'order_overdue' }]);
});

test('a report alone stays open when the order is collected', async () => {
  const waiting = await waitingOrder();
  await waiting.report(waiting.merchant, 'The customer threatened me');
  await waiting.collect();
  expect(await waiting.openCases()).toMatchObject([{ kind: 'order_problem' }]);
});

test('a merchant’s words in the shared case are erased with their account', async () => {
  const waiting = await waitingOrder();
  await waiting.noShow();
  await STEPS.report(waiting);
  await waiting.operate('refund');
  await waiting.merchant.call(routes.deleteMe);
  expect(JSON.stringify(await waiting.operate('order'))).not.toContain('Nobody came');
});

test.runIf(onPostgres)(
  'racing a report and the pickup, it leaves no case of its own behind',
  async () => {
    for (let round = 0; round < 6; round++) {
      const { noShow, collect, report, merchant, openCases } = await waitingOrder();
      await Promise.all([report(merchant, 'Nobody came'), ...(round % 2 ? [noShow()] : [])]);
      expect(await openCases()).toHaveLength(1);
      const [noted, collected] = await outcomesOf([noShow(), collect()]);
      expect(collected).toBe('ok');
      const isReportAlone = round % 2 === 0 && noted !== 'ok';
      expect(await openCases()).toMatchObject(isReportAlone ? [{ kind: 'order_problem' }] : []);
    }
  },
);
