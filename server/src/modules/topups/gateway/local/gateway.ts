/** The sandbox's card provider. Like a real one, it reaches the wallet only by its webhook. */
import type { GatewaySwitches } from '@vendor-wallet/contract';
import { transact, type Context } from '../../../../platform/context.ts';
import { publicPath } from '../../../../platform/http/page.ts';
import { runToEnd } from '../../../../platform/jobs/index.ts';
import type { PaymentGateway } from '../types.ts';
import { checkoutPath } from './checkout-page.ts';
import {
  cancelIntent,
  createIntent,
  isProcessing,
  releaseHeldIntents,
  selectIntent,
  selectSwitches,
  statusOf,
} from './intents.ts';
import { refundIntent } from './refunds.ts';
import { openWebhookSender } from './webhooks.ts';

export function openLocalGateway(ctx: Context, webhookUrl: () => string) {
  const webhooks = openWebhookSender(ctx, webhookUrl);
  const readIntent = (id: string) => selectIntent(ctx, id).executeTakeFirstOrThrow();

  const gateway: PaymentGateway = {
    async createTopUp(amountMinor, { returnUrl }) {
      const { id, hasPage } = await transact(ctx, tx => createIntent(tx, amountMinor, returnUrl));
      const path = publicPath(ctx.settings, checkoutPath(id));
      return { intentId: id, checkoutUrl: hasPage ? new URL(path, returnUrl).href : undefined };
    },
    status: async id => statusOf(ctx, await readIntent(id)),
    async isProcessing(id) {
      const intent = await readIntent(id);
      return intent.state === 'held' || isProcessing(ctx, intent);
    },
    cancel: id => transact(ctx, tx => cancelIntent(tx, id)),
    async refund(id, amountMinor, { refundId }) {
      const outcome = await transact(ctx, tx => refundIntent(tx, id, amountMinor, refundId));
      await webhooks.sendNow(id);
      return outcome;
    },
  };

  const readSwitches = () => selectSwitches(ctx).executeTakeFirstOrThrow();

  /** A release answers once the webhooks of what was held have been sent. */
  async function setSwitches(changes: Partial<GatewaySwitches>): Promise<GatewaySwitches> {
    const releases = changes.hold === false;
    const switches = await transact(ctx, async tx => {
      const changed = await tx.db
        .updateTable('localGateway')
        .set({ onlyRow: true, ...changes })
        .returning(['hold', 'checkout'])
        .executeTakeFirstOrThrow();
      if (releases) {
        await releaseHeldIntents(tx);
      }
      return changed;
    });
    if (releases) {
      await runToEnd(ctx, webhooks.redeliver);
    }
    return switches;
  }

  return { gateway, webhooks, readSwitches, setSwitches };
}
