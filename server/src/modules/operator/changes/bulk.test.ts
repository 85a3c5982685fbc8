import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../../test/support/databases.ts';
import { refundMarket } from '../../../../test/support/order-refunds.ts';
import { transact } from '../../../platform/context.ts';
import { openCase } from '../../cases/index.ts';
import { lockOrder } from '../../orders/index.ts';

const ACCOUNT = { holder: 'Test Vendor', account: '110000000 12345678' };
const idsOf = trades => trades.map(({ order }) => ({ id: order.id }));

describe('refund --requested', () => {
  const { market, run, trade } = refundMarket();
  const refundAll = input => run('refund', { requested: true, ...input });

  test('takes either an order or the flag, and no amount', async () => {
    await expect(run('refund')).rejects.toThrow('either an order or --requested');
    await expect(refundAll({ subject: 'x' })).rejects.toThrow('either an order or --requested');
    await expect(refundAll({ amount: '4' })).rejects.toThrow('for one order');
    await expect(refundAll({ reason: '' })).rejects.toThrow('reason');
  });

  test('foresees the shortfall, grants each request once, and leaves complaints open', async () => {
    const paidOut = await trade('collected');
    const { merchant } = paidOut;
    await run('payout', { subject: merchant.email, ...ACCOUNT });
    const [covered, unmade] = [await trade('collected', { merchant }), await trade('ready')];
    await paidOut.ask({ amountMinor: 1000 });
    await covered.ask({ amountMinor: 450 });
    await covered.report(covered.consumer, 'Cold');
    const early = await refundAll({ preview: true });
    await unmade.ask();
    await expect(refundAll({ agreedTo: early.summary })).rejects.toThrow('figures moved');

    const preview = await refundAll({ preview: true });
    expect(preview).toMatchObject({
      summary: 'Refund $28.00 of 3 orders, as asked. The platform bears a shortfall of $1.00.',
      orders: idsOf([paidOut, covered, unmade]),
    });
    expect(await covered.balances()).toEqual([0, 1350]);
    expect(await refundAll({ agreedTo: preview.summary })).toEqual({ ...preview, outcome: 'done' });
    expect(await refundAll({ reason: 'Again' })).toMatchObject({ outcome: 'unchanged' });

    expect(await covered.balances()).toEqual([450, 0]);
    expect(await covered.openCases()).toMatchObject([{ kind: 'order_problem' }]);
    expect(await unmade.read()).toMatchObject({ status: 'rejected', refundedMinor: 1350 });
    const { trail } = await run('trail');
    expect(trail.filter(({ command }) => command === 'refund')).toHaveLength(3);
  });

  test('an order that fails is named, undone whole, and stops no other', async () => {
    const [bad, good] = [await trade('ready'), await trade('ready')];
    await Promise.all([bad.ask(), good.ask()]);
    await sql`alter table order_changes add constraint broken
      check (order_id <> ${sql.lit(bad.order.id)}) not valid`.execute(market.db);
    expect(await refundAll()).toMatchObject({
      outcome: 'incomplete',
      summary: 'Refund $13.50 of 1 order, as asked. An error left 1 order unchanged.',
      orders: idsOf([good]),
      skipped: [],
      failed: [{ id: bad.order.id, why: expect.stringContaining('broken') }],
    });
    expect(await bad.balances()).toEqual([0, 0]);

    await sql`alter table order_changes drop constraint broken`.execute(market.db);
    expect(await refundAll()).toMatchObject({ outcome: 'done', orders: idsOf([bad]) });
  });
});

describe('collect --overdue', () => {
  const { market, run, trade } = refundMarket();
  const collectAll = input => run('collect', { overdue: true, ...input });

  test.runIf(onPostgres)('looks again under the lock, and sees a complaint just made', async () => {
    const late = await trade('ready');
    await market.advance(12 * 3600);
    let collecting;
    await transact(market.ctx, async tx => {
      const { id: orderId, consumerId: userId } = await lockOrder(tx, 'operator', late.order.id);
      collecting = collectAll();
      const waiting = sql`select from pg_stat_activity
        where wait_event_type = 'Lock' and datname = current_database()`;
      await expect
        .poll(async () => (await waiting.execute(market.db)).rows, { timeout: 30_000, interval: 5 })
        .not.toEqual([]);
      await openCase(tx, {
        occasion: 'late',
        kind: 'order_problem',
        summary: 'No',
        orderId,
        userId,
      });
    });
    expect((await collecting).skipped).toMatchObject([
      { why: expect.stringContaining('complaint') },
    ]);
    await late.operate('refund');
  });

  test('collects what is safe, once, and says what it skipped and why', async () => {
    const trades = [];
    for (let count = 0; count < 5; count++) trades.push(await trade('ready'));
    const [plain, noShow, asked, disputed, restored] = trades;
    await plain.takeOneOff();
    await market.advance(3600);
    const recent = await trade('ready');
    await noShow.noShow();
    await noShow.report(noShow.merchant, 'Nobody came');
    await asked.ask();
    await disputed.report(disputed.consumer, 'The truck had left');
    const doubt = { occasion: 'doubt', kind: 'recovery', summary: 'Look first' };
    await openCase(market.ctx, { ...doubt, orderId: restored.order.id });
    await market.advance(11 * 3600);

    const preview = await collectAll({ preview: true });
    expect(preview).toMatchObject({
      summary: 'Mark 2 orders collected, and pay $22.50 to their merchants. Skip 3 orders.',
      orders: idsOf([plain, noShow]),
      skipped: ['refund waits', 'complaint open', 'restore'].map(words => ({
        why: expect.stringContaining(words),
      })),
    });
    expect(await plain.balances()).toEqual([450, 0]);
    expect(await collectAll()).toEqual({ ...preview, outcome: 'done' });
    expect(await collectAll()).toMatchObject({ outcome: 'unchanged', skipped: preview.skipped });

    expect([await plain.balances(), await noShow.openCases()]).toEqual([[450, 900], []]);
    expect((await recent.read()).status).toBe('ready');
    expect((await run('trail')).trail).toContainEqual(
      expect.objectContaining({ command: 'collect', subject: `order ${noShow.order.id}` }),
    );
  });

  test('says when it would pay for food that was never marked ready', async () => {
    await trade('accepted');
    await market.advance(12 * 3600);
    const { summary } = await collectAll({ preview: true });
    expect(summary).toContain('That includes 1 order never marked ready.');
  });
});
