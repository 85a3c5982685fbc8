import type { Tx } from '../../../../platform/context.ts';
import { selectIntent } from './intents.ts';
import { queueWebhook } from './webhooks.ts';

/**
 * Only a charge that this gateway made has a limit. Any other was reported by someone who plays the
 * provider with webhooks of their own, and may be of any amount.
 */
export async function refundIntent(
  tx: Tx,
  intentId: string,
  amountMinor: number,
  id: string,
): Promise<'sent' | 'refused'> {
  const intent = await selectIntent(tx, intentId).forNoKeyUpdate().executeTakeFirst();
  const refunds = tx.db.selectFrom('localRefunds').selectAll().where('intentId', '=', intentId);
  const earlier = await refunds.execute();
  if (earlier.some(refund => refund.id === id)) {
    return 'sent';
  }
  const totalMinor = earlier.reduce((sum, refund) => sum + refund.amountMinor, amountMinor);
  if (!intent || (intent.state === 'paid' && totalMinor > intent.amountMinor)) {
    return 'refused';
  }
  await tx.db.insertInto('localRefunds').values({ intentId, id, amountMinor }).execute();
  await queueWebhook(tx, { intentId, status: 'reversed', amountMinor: totalMinor });
  return 'sent';
}
