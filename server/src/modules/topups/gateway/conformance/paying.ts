/** What every gateway must do. */
import assert from 'node:assert/strict';
import { openTrial, type Checks } from './trial.ts';

export const PAYING: Checks = {
  async 'each top-up, least or greatest, gets an intent of its own'({ range, start }) {
    const amounts = [range.minMinor, range.minMinor, range.maxMinor];
    const payments = await Promise.all(amounts.map(start));
    assert.equal(new Set(payments.map(({ intentId }) => intentId)).size, amounts.length);
  },

  async 'an intent is pending until it is paid'({ start, statusOf }) {
    assert.equal(await statusOf(await start()), 'pending');
  },

  async 'a payment is reported with its intent, amount and currency'(trial) {
    const paid = await trial.startAndPay();
    assert.deepEqual(await trial.read(paid.webhook), [trial.eventFor(paid, 'succeeded')]);
    assert.equal(await trial.statusOf(paid), 'succeeded');
  },

  async 'a decline is either ignored, or reported and final'(trial) {
    const { rig, read, eventFor, statusOf } = trial;
    const payment = await trial.start(rig.declineMinor);
    const webhook = await rig.finishCheckout(payment, 'failed');
    const events = webhook ? await read(webhook) : [];
    if (events.length > 0) {
      assert.deepEqual(events, [eventFor(payment, 'failed')]);
      assert.equal(await statusOf(payment), 'failed', 'It was reported failed, and has not ended.');
      return trial.assertUnpayable(payment);
    }
    assert.equal(await statusOf(payment), 'pending', 'It has ended, and that was not reported.');
    // No card can pay an amount that is always declined.
    if (rig.declineMinor === undefined) {
      const second = await rig.finishCheckout(payment, 'succeeded');
      assert.deepEqual(second && (await read(second)), [eventFor(payment, 'succeeded')]);
    }
  },

  async 'a webhook that is sent again reads the same'({ startAndPay, read }) {
    const { webhook } = await startAndPay();
    assert.deepEqual(await read(webhook), await read(webhook));
  },

  async 'a forged or rewritten webhook never ends an unpaid intent'({ start, startAndPay, read }) {
    const { webhook, intentId } = await startAndPay();
    const unpaid = await start();
    const body = Buffer.from(webhook.body.toString().replaceAll(intentId, unpaid.intentId));
    for (const headers of [webhook.headers, {}]) {
      const events = await read({ headers, body }).catch(() => []);
      assert.deepEqual(
        events.filter(event => event.intentId === unpaid.intentId),
        [],
      );
    }
  },

  async 'an unknown intent is never called paid'({ statusOf }) {
    assert.notEqual(await statusOf({ intentId: 'no-such-intent' }).catch(() => null), 'succeeded');
  },

  async 'another process knows the same intents'({ rig, startAndPay }) {
    const paid = await startAndPay();
    const other = await openTrial(rig);
    assert.equal(await other.statusOf(paid), 'succeeded');
    assert.deepEqual(await other.read(paid.webhook), [other.eventFor(paid, 'succeeded')]);
  },
};
