import { formatMoney, type Currency } from '@vendor-wallet/contract';
import type { NotNull } from 'kysely';
import { MINUTE_MS } from '../../platform/clock.ts';
import { rowJob } from '../../platform/jobs/index.ts';
import { openCase } from '../cases/index.ts';
import type { PaymentEvent } from './gateway/types.ts';

const BATCH_SIZE = 10;

export function describeCharge(
  { intentId, amountMinor, currency }: Omit<PaymentEvent, 'status'>,
  ours: Currency,
): string {
  const amount =
    currency === ours.code
      ? formatMoney(amountMinor, ours)
      : `${amountMinor} minor units of ${currency}`;
  return `The gateway reports a charge of ${amount} for intent ${intentId}.`;
}

/** A success that merely beat our own record has found it by now. Any other is nobody's money. */
export const flagUnmatchedPayments = rowJob({
  name: 'flag-unmatched-payments',
  everyMs: MINUTE_MS,
  batchesAtOnce: 1,
  idColumn: 'seq',
  due: ({ db, clock }) =>
    db
      .selectFrom('paymentEvents')
      .select(['seq as id', 'intentId', 'amountMinor', 'currency'])
      .where('checkAt', '<=', clock.now())
      .limit(BATCH_SIZE)
      .$narrowType<{ intentId: NotNull; amountMinor: NotNull; currency: NotNull }>(),
  async handle(tx, events) {
    for (const { id, ...charge } of events) {
      const match = tx.db.selectFrom('topUps').where('gatewayIntentId', '=', charge.intentId);
      if (!(await match.select('id').executeTakeFirst())) {
        await openCase(tx, {
          occasion: `intent:${charge.intentId}:unmatched`,
          kind: 'stranded_payment',
          summary: `${describeCharge(charge, tx.settings.currency)} No top-up has that intent. Refund it at the gateway.`,
        });
      }
      const checked = tx.db.updateTable('paymentEvents').set({ checkAt: null });
      await checked.where('seq', '=', id).execute();
    }
  },
});
