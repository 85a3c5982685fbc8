/** For a gateway with `cancel` or `isProcessing`. */
import assert from 'node:assert/strict';
import { askIfProcessing, askToCancel } from '../calls.ts';
import type { Checks } from './trial.ts';

export const WAITING: Checks = {
  async 'cancel, if present, makes an intent unpayable, and can be repeated'(trial) {
    const { gateway } = trial;
    if (gateway.cancel) {
      const payment = await trial.start();
      assert.equal(await askToCancel(gateway, payment.intentId), 'failed');
      assert.equal(await askToCancel(gateway, payment.intentId), 'failed');
      await trial.assertUnpayable(payment);
    }
  },

  async 'cancel, if present, says that a paid intent succeeded'(trial) {
    if (trial.gateway.cancel) {
      const paid = await trial.startAndPay();
      assert.equal(await askToCancel(trial.gateway, paid.intentId), 'succeeded');
      assert.equal(await trial.statusOf(paid), 'succeeded');
    }
  },

  async 'cancel, if present, tells the truth about a payment that is being processed'(trial) {
    const { gateway, rig } = trial;
    if (gateway.cancel && rig.startProcessing) {
      const payment = await trial.start();
      await rig.startProcessing(payment);
      assert.equal(await askToCancel(gateway, payment.intentId), await trial.statusOf(payment));
    }
  },

  async 'isProcessing, if present, is true only once the payer has done their part'(trial) {
    const { gateway, rig } = trial;
    if (gateway.isProcessing) {
      const payment = await trial.start();
      assert.equal(await askIfProcessing(gateway, payment.intentId), false);
      if (!rig.startProcessing) {
        return trial.warnOfNo('startProcessing');
      }
      await rig.startProcessing(payment);
      assert.equal(await trial.statusOf(payment), 'pending');
      assert.equal(await askIfProcessing(gateway, payment.intentId), true);
    }
  },
};
