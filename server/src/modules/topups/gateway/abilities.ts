/** The operator's commands do not load the gateway, so each server notes what it can do. */
import type { Context } from '../../../platform/context.ts';
import type { PaymentGateway } from './types.ts';

export async function noteAbilities({ db }: Context, gateway: PaymentGateway): Promise<void> {
  const hasRefund = gateway.refund !== undefined;
  const noted = db.updateTable('gatewayAbilities').set({ canRefund: hasRefund });
  await noted.where('canRefund', '<>', hasRefund).execute();
}

export const canRefund = async ({ db }: Context): Promise<boolean> =>
  (await db.selectFrom('gatewayAbilities').selectAll().executeTakeFirstOrThrow()).canRefund;
