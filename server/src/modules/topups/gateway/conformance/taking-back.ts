/** For a gateway with `refund`, or one that reports reversals. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { askToRefund } from '../calls.ts';
import { openTrial, type Checks, type Payment, type Trial } from './trial.ts';

const MAX_REFUND_ID_LENGTH = 64;

/** Small enough to be taken from a payment four times. */
const partOf = ({ amountMinor }: Payment) => Math.floor(amountMinor / 4);

const refund = ({ gateway }: Trial, paid: Payment, amountMinor: number, refundId: string) =>
  askToRefund(gateway, paid.intentId, amountMinor, { refundId });

async function assertRefunded({ rig, warnOfNo }: Trial, paid: Payment, totalMinor: number) {
  return rig.refundedMinor
    ? assert.equal(await rig.refundedMinor(paid), totalMinor)
    : warnOfNo('refundedMinor');
}

/** After a refund of our own and one on the dashboard, as far as module and rig can make them. */
const reportsTotal = (takeBack: 'refundOnDashboard' | 'dispute') => async (trial: Trial) => {
  const { rig, gateway, read, eventFor } = trial;
  if (!rig[takeBack]) {
    return;
  }
  const paid = await trial.startAndPay();
  const partMinor = partOf(paid);
  const ours = gateway.refund && (await refund(trial, paid, partMinor, randomUUID()));
  const earlier = await rig.refundOnDashboard?.(paid, partMinor);
  const events = await read(await rig[takeBack](paid, partMinor));
  const amountMinor = partMinor * (1 + [ours, earlier].filter(Boolean).length);
  assert.deepEqual(
    events.filter(({ status }) => status !== 'succeeded'),
    [eventFor({ ...paid, amountMinor }, 'reversed')],
  );
  assert.deepEqual(
    (await read(paid.webhook)).filter(({ status }) => status !== 'reversed'),
    [eventFor(paid, 'succeeded')],
    'The webhook of the payment itself must still report it, in case it comes this late.',
  );
};

export const TAKING_BACK: Checks = {
  async 'refund, if present, sends once for each refundId, also from another process'(trial) {
    if (!trial.gateway.refund) {
      return;
    }
    const paid = await trial.startAndPay();
    const stem = randomUUID().padEnd(MAX_REFUND_ID_LENGTH - 1, '0');
    let totalMinor = 0;
    // Nothing is left when the second is repeated, and that must not make it a refusal.
    for (const [place, amountMinor] of [partOf(paid), paid.amountMinor - partOf(paid)].entries()) {
      totalMinor += amountMinor;
      for (const caller of [trial, trial, await openTrial(trial.rig)]) {
        assert.equal(await refund(caller, paid, amountMinor, stem + place), 'sent');
        await assertRefunded(trial, paid, totalMinor);
      }
    }
  },

  async 'refund, if present, never says that it sent more than is left'(trial) {
    if (trial.gateway.refund) {
      const paid = await trial.startAndPay();
      await refund(trial, paid, partOf(paid), randomUUID());
      const tooMuch = refund(trial, paid, paid.amountMinor, randomUUID());
      assert.notEqual(await tooMuch.catch(() => null), 'sent');
      await assertRefunded(trial, paid, partOf(paid));
    }
  },

  'a dashboard refund, if the rig makes one, is reported with all taken back so far':
    reportsTotal('refundOnDashboard'),

  'a dispute, if the rig makes one, is reported with all taken back so far':
    reportsTotal('dispute'),
};
